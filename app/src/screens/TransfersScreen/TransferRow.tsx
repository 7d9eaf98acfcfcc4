import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { TransferProgress } from '@/components/TransferProgress';
import type { Transfer } from '@/database/transferRepository';
import { useFileExport } from '@/hooks/transfers/useFileExport';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { formatSize } from '@/utils/formatting';
import { FailureCard } from './FailureCard';

const STATUS_COLORS = { pending: 'accentText', done: 'success' } as const;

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

  const removeTransfer = (): Promise<void> =>
    userTransfers.removeTransfer(transfer).catch(showError);
  const retryTransfer = (): Promise<void> => userTransfers.retryTransfer(transfer).catch(showError);

  if (status === 'failed') {
    return (
      <FailureCard
        title={name}
        statusText={`${isUpload ? 'Not uploaded' : 'Not downloaded'} · ${formatSize(request.sizeBytes)}`}
        errorMessage={transfer.error}
        actions={[
          { label: 'Discard', accessibilityLabel: `Discard ${name}`, onPress: removeTransfer },
          { label: 'Retry', accessibilityLabel: `Retry ${name}`, onPress: retryTransfer },
        ]}
      />
    );
  }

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
      {status === 'pending' && (
        <IconButton icon="close" iconSize={20} label={`Cancel ${name}`} onPress={removeTransfer} />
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
    </CardRow>
  );
});
