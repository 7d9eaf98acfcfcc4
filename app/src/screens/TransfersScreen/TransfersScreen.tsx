import type { ReactElement } from 'react';
import { CardList } from '@/components/CardList';
import { StackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusMessage } from '@/components/StatusMessage';
import { useQueueItems, type QueueItem } from '@/hooks/transfers/useQueueItems';
import { BackgroundTransferRow } from './BackgroundTransferRow';
import { QueueHeading } from './QueueHeading';
import { TransferRow } from './TransferRow';
import { WriteRow } from './WriteRow';

export function TransfersScreen(): ReactElement {
  const items = useQueueItems();

  return (
    <Screen>
      <StackHeader title="Transfers" />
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
      return <QueueHeading title={item.title} />;
    case 'write':
      return <WriteRow write={item.write} description={item.description} />;
    case 'transfer':
      return <TransferRow transfer={item.transfer} />;
    case 'backgroundTransfer':
      return <BackgroundTransferRow transferId={item.key} />;
  }
}
