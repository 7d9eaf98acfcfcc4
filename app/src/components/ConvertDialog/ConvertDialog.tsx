import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useCloseOverlay, useOpenOverlay } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { ConversionBatch, ConversionItem } from '@/services/jobs/ConversionBatch';
import { describeEntries, formatCount } from '@/utils/formatting';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { ProgressBar } from '../ProgressBar';
import { ConversionList } from './ConversionList';
import { styles } from './styles';

const MAX_ROW_COUNT = 3;
const MAX_MESSAGE_ROW_COUNT = 50;

interface ConvertDialogProps {
  batch: ConversionBatch;
  /** The number of selected entries that cannot be converted. */
  skippedCount?: number;
}

/** After Hide, a toast reports the outcome. */
export function ConvertDialog({ batch, skippedCount = 0 }: ConvertDialogProps): ReactElement {
  const { lifetime } = useSession();
  const { showToast } = useToast();
  const openOverlay = useOpenOverlay();
  const closeOverlay = useCloseOverlay();
  const items = useStore(batch.store, (state) => state.items);
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  async function convertFiles(): Promise<void> {
    await batch.convertRemaining();
    if (lifetime.signal.aborted) return;
    const { items: endedItems } = batch.store.getState();
    if (!endedItems.some(hasMessage)) {
      closeOverlay();
      showToast(describeOutcome(endedItems));
    } else if (!isOpen.current) {
      showToast(describeOutcome(endedItems), {
        label: 'Details',
        onPress: () => openOverlay(<ConvertDialog batch={batch} />),
      });
    }
  }

  if (items.every((item) => item.status === 'idle')) {
    return (
      <Dialog
        title={items.length === 1 ? 'Convert file' : `Convert ${formatCount(items.length, 'file')}`}
        action={{ label: 'Convert', onPress: convertFiles }}
      >
        <ConversionList items={items} maxRowCount={MAX_ROW_COUNT} />
        <AppText variant="bodySmall" color="onSurfaceVariant">
          A new file is created next to the original, which stays as it is.
          {skippedCount > 0 && ` ${formatCount(skippedCount, 'other item')} can't be converted.`}
        </AppText>
      </Dialog>
    );
  }

  const remainingItems = items.filter((item) => item.status !== 'done');
  const summary = `${items.length - remainingItems.length} of ${items.length} converted`;
  if (remainingItems.every((item) => item.status === 'failed') && items.some(hasMessage)) {
    const hasFailures = remainingItems.length > 0;
    const singleFileTitle = hasFailures ? "Couldn't convert" : 'Converted';
    const itemsWithWarning = items.filter((item) => item.status === 'done' && hasMessage(item));
    return (
      <Dialog
        title={items.length === 1 ? singleFileTitle : summary}
        dismissLabel="Close"
        action={hasFailures ? { label: 'Retry', onPress: convertFiles } : undefined}
      >
        <ConversionList
          items={[...remainingItems, ...itemsWithWarning]}
          maxRowCount={MAX_MESSAGE_ROW_COUNT}
        />
      </Dialog>
    );
  }

  return (
    <Dialog title="Converting" dismissLabel="Hide">
      <ConversionList
        items={items.length > MAX_ROW_COUNT ? remainingItems : items}
        maxRowCount={MAX_ROW_COUNT}
      />
      {items.length > 1 && (
        <View style={styles.progress}>
          <ProgressBar
            label="Conversion progress"
            fraction={1 - remainingItems.length / items.length}
          />
          <AppText variant="bodySmall" color="onSurfaceVariant" aria-live="polite">
            {summary}
          </AppText>
        </View>
      )}
    </Dialog>
  );
}

function hasMessage({ error, warning }: ConversionItem): boolean {
  return error !== null || warning !== null;
}

function describeOutcome(items: ConversionItem[]): string {
  const failedItems = items.filter((item) => item.status === 'failed');
  return failedItems.length > 0
    ? `Couldn't convert ${describeEntries(failedItems.map((item) => item.source))}`
    : `Converted ${describeEntries(items.map((item) => item.source))}`;
}
