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
import { ConversionRow } from './ConversionRow';
import { styles } from './styles';

const MAX_ROW_COUNT = 4;
const MAX_FAILED_ROW_COUNT = 50;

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
    const failedItems = batch.store.getState().items.filter((item) => item.status === 'failed');
    if (failedItems.length === 0) {
      closeOverlay();
      showToast(`Converted ${describeItems(items)}`);
    } else if (!isOpen.current) {
      showToast(`Couldn't convert ${describeItems(failedItems)}`, {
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
  if (remainingItems.length > 0 && remainingItems.every((item) => item.status === 'failed')) {
    return (
      <Dialog
        title="Couldn't convert"
        dismissLabel="Close"
        action={{ label: 'Retry', onPress: convertFiles }}
      >
        <ConversionList items={remainingItems} maxRowCount={MAX_FAILED_ROW_COUNT} />
        {items.length > 1 && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {summary}
          </AppText>
        )}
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

function ConversionList({
  items,
  maxRowCount,
}: {
  items: ConversionItem[];
  maxRowCount: number;
}): ReactElement {
  return (
    <>
      {items.slice(0, maxRowCount).map((item) => (
        <ConversionRow key={item.source.id} item={item} />
      ))}
      {items.length > maxRowCount && (
        <AppText variant="label">{`and ${formatCount(items.length - maxRowCount, 'more file')}`}</AppText>
      )}
    </>
  );
}

function describeItems(items: ConversionItem[]): string {
  return describeEntries(items.map((item) => item.source));
}
