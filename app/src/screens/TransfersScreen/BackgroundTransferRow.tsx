import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CardRow } from '@/components/CardRow';
import { IconTile } from '@/components/IconTile';
import { TransferProgress } from '@/components/TransferProgress';
import { useSession } from '@/hooks/useSession';

/** A running transfer of offline files, sync or photo backup. */
export function BackgroundTransferRow({ transferId }: { transferId: string }): ReactElement | null {
  const transfer = useStore(useSession().transferQueue.progressStore, (state) => state[transferId]);
  if (!transfer) return null;
  const icon = transfer.direction === 'upload' ? 'arrow-up' : 'arrow-down';
  return (
    <CardRow leading={<IconTile size={48} name={icon} color="accentText" />} title={transfer.name}>
      <TransferProgress transferId={transferId} name={transfer.name} />
    </CardRow>
  );
}
