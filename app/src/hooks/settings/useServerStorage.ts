import type { StorageUsage } from '@hayloft/contract/account';
import { useCallback } from 'react';
import { fetchStorageUsage } from '@/api/account';
import { useRefocusListener } from '../useRefocusListener';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

/** Loads the account's storage use, and again each time the screen gets the focus. */
export function useServerStorage(): RequestState<StorageUsage> {
  const { api } = useSession();
  const request = useRequest(useCallback(() => fetchStorageUsage(api), [api]));
  useRefocusListener(request.reloadData);
  return request;
}
