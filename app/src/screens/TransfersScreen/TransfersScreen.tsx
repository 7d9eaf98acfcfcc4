import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { StackHeader } from '@/components/Header';
import { ListHeading } from '@/components/ListHeading';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusMessage } from '@/components/StatusMessage';
import { useQueueItems, type QueueItem } from '@/hooks/transfers/useQueueItems';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { BackgroundTransferRow } from './BackgroundTransferRow';
import { TransferRow } from './TransferRow';
import { WriteRow } from './WriteRow';

export function TransfersScreen(): ReactElement {
  const { userTransfers } = useSession();
  const { showError } = useToast();
  const items = useQueueItems();
  const hasFinishedTransfers = items.some(
    (item) => item.type === 'transfer' && item.transfer.status === 'done',
  );

  return (
    <Screen>
      <StackHeader title="Transfers">
        {hasFinishedTransfers && (
          <Button
            variant="text"
            label="Clear finished"
            onPress={() => userTransfers.removeFinishedTransfers().catch(showError)}
          />
        )}
      </StackHeader>
      {items.length === 0 ? (
        <ScrollContent>
          <StatusMessage
            icon="swap-vertical"
            title="No transfers"
            message="Uploads, downloads and changes that wait for your server appear here."
          />
        </ScrollContent>
      ) : (
        <CardList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={renderQueueItem}
        />
      )}
    </Screen>
  );
}

function renderQueueItem({ item }: { item: QueueItem }): ReactElement {
  switch (item.type) {
    case 'heading':
      return <ListHeading title={item.key} />;
    case 'write':
      return <WriteRow write={item.write} description={item.description} />;
    case 'transfer':
      return <TransferRow transfer={item.transfer} />;
    case 'backgroundTransfer':
      return <BackgroundTransferRow transferId={item.key} />;
  }
}
