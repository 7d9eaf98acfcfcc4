import { useEffect, type ReactElement } from 'react';
import type { RemoteContent, Transfer } from '@/database/transferRepository';
import { useDownload } from '@/hooks/transfers/useDownload';
import { useFileExport, type ExportIntent } from '@/hooks/transfers/useFileExport';
import { useCloseOverlay } from '@/hooks/useOverlays';
import { useOverlaySubmit } from '@/hooks/useOverlaySubmit';
import { useSession } from '@/hooks/useSession';
import { AppText } from '../AppText';
import type { ButtonProps } from '../Button';
import { Dialog } from '../Dialog';
import { ErrorText } from '../ErrorText';
import { TransferProgress } from '../TransferProgress';

interface DownloadDialogProps {
  content: RemoteContent;
  intent: ExportIntent;
}

/** Downloads `content` and exports it. After Hide, the download finishes on the Transfers screen. */
export function DownloadDialog({ content, intent }: DownloadDialogProps): ReactElement | null {
  const { userTransfers } = useSession();
  const closeOverlay = useCloseOverlay();
  const exportFile = useFileExport();
  const transfer = useDownload(content);
  const cancellation = useOverlaySubmit((download: Transfer) =>
    userTransfers.removeTransfer(download),
  );

  useEffect(() => {
    if (transfer?.status !== 'done') return;
    closeOverlay();
    void exportFile({ uri: userTransfers.getDownloadUri(transfer), mime: content.mime }, intent);
  }, [transfer, userTransfers, content, intent, closeOverlay, exportFile]);

  if (!transfer || transfer.status === 'done') return null;
  const hasFailed = transfer.status === 'failed';
  const action: ButtonProps = hasFailed
    ? { label: 'Retry', onPress: () => userTransfers.retryTransfer(transfer) }
    : { label: 'Cancel', variant: 'destructive', onPress: () => cancellation.runAction(transfer) };

  return (
    <Dialog
      title={hasFailed ? 'Download failed' : 'Downloading'}
      dismissLabel={hasFailed ? 'Close' : 'Hide'}
      action={action}
    >
      <AppText numberOfLines={3}>{content.name}</AppText>
      {!hasFailed && <TransferProgress transferId={transfer.id} name={content.name} />}
      <ErrorText message={transfer.error ?? cancellation.errorMessage} />
    </Dialog>
  );
}
