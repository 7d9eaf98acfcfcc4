import type { ReactElement } from 'react';
import { ActionHeading } from '@/components/ActionHeading';
import type { ButtonProps } from '@/components/Button';
import { ListHeading } from '@/components/ListHeading';
import type { SectionTitle } from '@/hooks/transfers/useQueueItems';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

export function QueueHeading({ title }: { title: SectionTitle }): ReactElement {
  const { userTransfers } = useSession();
  const { showError } = useToast();

  async function retryFailedTransfers(): Promise<void> {
    const { transfers } = userTransfers.store.getState();
    const failedTransfers = transfers.filter((transfer) => transfer.status === 'failed');
    await Promise.all(failedTransfers.map((transfer) => userTransfers.retryTransfer(transfer)));
  }

  const actionsByTitle: Partial<Record<SectionTitle, ButtonProps>> = {
    Failed: { label: 'Retry all', onPress: () => retryFailedTransfers().catch(showError) },
    Finished: {
      label: 'Clear',
      accessibilityLabel: 'Clear finished',
      onPress: () => userTransfers.removeFinishedTransfers().catch(showError),
    },
  };
  const action = actionsByTitle[title];
  return action ? <ActionHeading title={title} action={action} /> : <ListHeading title={title} />;
}
