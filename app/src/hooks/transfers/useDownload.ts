import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { RemoteContent, Transfer } from '@/database/transferRepository';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Queues the download of `content`, and returns its transfer. It continues after unmounting. */
export function useDownload(content: RemoteContent): Transfer | undefined {
  const { userTransfers, offlineFiles } = useSession();
  const { showError } = useToast();
  const [transferId, setTransferId] = useState<string>();

  useEffect(() => {
    userTransfers
      .addDownload(offlineFiles.getAvailableContent(content))
      .then(setTransferId, showError);
  }, [userTransfers, offlineFiles, content, showError]);

  return useStore(userTransfers.store, (state) =>
    state.transfers.find((transfer) => transfer.id === transferId),
  );
}
