import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { ErrorText } from '@/components/ErrorText';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { TransferProgress } from '@/components/TransferProgress';
import type { Transfer } from '@/database/transferRepository';
import { useFileExport } from '@/hooks/transfers/useFileExport';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { formatSize } from '@/utils/formatting';

const STATUS_COLORS = { pending: 'accentText', done: 'success', failed: 'danger' } as const;

export const TransferRow = memo(function TransferRow({
  transfer,
}: {
  transfer: Transfer;
}): ReactElement {
  const { userTransfers } = useSession();
  const { showError } = useToast();
  const exportFile = useFileExport();
  const { request, status } = transfer;
  const { name } = request;
  const isUpload = request.direction === 'upload';
  const downloadedFile =
    !isUpload && status === 'done'
      ? { uri: userTransfers.getDownloadUri(transfer), mime: request.mime }
      : undefined;

  const buttons = (
    <>
      {downloadedFile && (
        <IconButton
          icon="save-outline"
          iconSize={20}
          label={`Save ${name}`}
          onPress={() => exportFile(downloadedFile, 'save')}
        />
      )}
      {status === 'failed' && (
        <IconButton
          icon="refresh"
          iconSize={20}
          label={`Retry ${name}`}
          onPress={() => userTransfers.retryTransfer(transfer).catch(showError)}
        />
      )}
      {status !== 'done' && (
        <IconButton
          icon="close"
          iconSize={20}
          label={`Cancel ${name}`}
          onPress={() => userTransfers.removeTransfer(transfer).catch(showError)}
        />
      )}
    </>
  );

  return (
    <CardRow
      leading={
        <IconTile
          size={48}
          name={isUpload ? 'arrow-up' : 'arrow-down'}
          color={STATUS_COLORS[status]}
        />
      }
      title={name}
      trailing={buttons}
      pressProps={downloadedFile && { onPress: () => exportFile(downloadedFile, 'open') }}
    >
      {status === 'pending' && <TransferProgress transferId={transfer.id} name={name} />}
      {status === 'done' && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
        >{`${isUpload ? 'Uploaded' : 'Downloaded'} · ${formatSize(request.sizeBytes)}`}</AppText>
      )}
      <ErrorText message={transfer.error} />
    </CardRow>
  );
});
