import { FILE_KINDS, type FileKind } from '@hayloft/contract/fileTypes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { FILE_KIND_APPEARANCES } from '@/constants/fileKinds';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { useLabels } from '@/hooks/labels/useLabels';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Period } from '@/services/search/periods';
import { FilterChip } from './FilterChip';
import { PeriodSheet } from './PeriodSheet';
import { createStyles } from './styles';

const TYPE_OPTIONS = FILE_KINDS.map((kind) => ({
  value: kind,
  label: kind === 'other' ? 'Other' : FILE_KIND_APPEARANCES[kind].title,
}));

export interface FilterValues {
  type?: FileKind;
  labelId?: string;
  period?: Period;
}

interface FilterBarProps {
  filters: FilterValues;
  onChange(changes: FilterValues): void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const openOverlay = useOpenOverlay();
  const labelOptions = useLabels().map(({ id, name }) => ({ value: id, label: name }));

  return (
    <View style={styles.filterBar}>
      <FilterChip
        title="Type"
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      {(labelOptions.length > 0 || filters.labelId !== undefined) && (
        <FilterChip
          title="Label"
          options={labelOptions}
          value={filters.labelId}
          onChange={(labelId) => onChange({ labelId })}
        />
      )}
      <Chip
        hasChevron
        role="button"
        label={filters.period?.title ?? 'Modified'}
        isSelected={filters.period !== undefined}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        onPress={() =>
          openOverlay(
            <PeriodSheet period={filters.period} onChange={(period) => onChange({ period })} />,
          )
        }
      />
    </View>
  );
}
