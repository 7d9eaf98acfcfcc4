import { useCallback, useEffect, useState } from 'react';
import { useSession } from './useSession';

export interface RequestState<Data> {
  /** Undefined until `fetchData` has succeeded. It keeps its value during a reload. */
  data: Data | undefined;
  error: unknown;
  isLoading: boolean;
  reloadData(): void;
}

interface Outcome<Data> {
  fetchData: unknown;
  reloadCount: number;
  data?: Data;
  error?: unknown;
}

/** Loads data that is not cached, on mount and on reconnecting. Memoize `fetchData`. */
export function useRequest<Data>(fetchData: () => Promise<Data>): RequestState<Data> {
  const { connection } = useSession();
  const [reloadCount, setReloadCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data>>();
  const reloadData = useCallback(() => setReloadCount((count) => count + 1), []);

  useEffect(() => connection.onReconnect(reloadData), [connection, reloadData]);

  useEffect(() => {
    let isCurrent = true;
    function saveResult(result: { data: Data } | { error: unknown }): void {
      if (!isCurrent) return;
      setOutcome((previous) => ({
        fetchData,
        reloadCount,
        data: previous?.fetchData === fetchData ? previous.data : undefined,
        ...result,
      }));
    }
    fetchData().then(
      (data) => saveResult({ data }),
      (error: unknown) => saveResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [fetchData, reloadCount]);

  const currentOutcome = outcome?.fetchData === fetchData ? outcome : undefined;
  const isLoading = currentOutcome?.reloadCount !== reloadCount;
  return {
    data: currentOutcome?.data,
    error: isLoading ? null : (currentOutcome?.error ?? null),
    isLoading,
    reloadData,
  };
}
