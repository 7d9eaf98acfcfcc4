import type { ReactElement } from 'react';
import type { ConversionItem } from '@/services/jobs/ConversionBatch';
import { formatCount } from '@/utils/formatting';
import { AppText } from '../AppText';
import { ConversionRow } from './ConversionRow';

export function ConversionList({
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
