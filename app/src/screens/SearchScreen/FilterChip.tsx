import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { ChoiceChips, type ChoiceProps } from '@/components/ChoiceChips';
import { Sheet } from '@/components/Sheet';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { useCloseOverlay, useOpenOverlay } from '@/hooks/useOverlays';

/** A `value` of undefined means that the filter is off. */
interface FilterProps<Value> extends ChoiceProps<Value | undefined> {
  title: string;
}

export function FilterChip<Value>(props: FilterProps<Value>): ReactElement {
  const { title, options, value } = props;
  const openOverlay = useOpenOverlay();
  return (
    <Chip
      hasChevron
      role="button"
      label={options.find((option) => option.value === value)?.label ?? title}
      isSelected={value !== undefined}
      maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      onPress={() => openOverlay(<FilterSheet {...props} />)}
    />
  );
}

function FilterSheet<Value>({ title, options, value, onChange }: FilterProps<Value>): ReactElement {
  const closeOverlay = useCloseOverlay();

  function selectValue(selectedValue: Value | undefined): void {
    closeOverlay();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title}>
      <ChoiceChips
        title="Show only"
        options={[{ value: undefined, label: `Any ${title.toLowerCase()}` }, ...options]}
        value={value}
        onChange={selectValue}
      />
    </Sheet>
  );
}
