import { useStore } from 'zustand';
import { formatSize } from '@/utils/formatting';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

/** Subscribes to one transfer, so that progress re-renders only the component that shows it. */
export function useTransferProgress(transferId: string): { fraction: number; text: string } {
  const progress = useStore(useSession().transferQueue.progressStore, (state) => state[transferId]);
  const isOnline = useIsOnline();
  if (!progress) return { fraction: 0, text: isOnline ? 'Waiting' : 'Waiting for a connection' };

  const { transferredBytes, sizeBytes } = progress;
  return {
    fraction: sizeBytes === 0 ? 0 : transferredBytes / sizeBytes,
    text: `${formatSize(transferredBytes)} of ${formatSize(sizeBytes)}`,
  };
}
