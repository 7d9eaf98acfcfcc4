import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { DatePickerDialog } from '@/components/DatePickerDialog';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { Sheet } from '@/components/Sheet';
import { useDependencies } from '@/hooks/useDependencies';
import { useCloseOverlay, useOpenOverlay } from '@/hooks/useOverlays';
import {
  createCustomPeriod,
  formatDay,
  listPresetPeriods,
  type Period,
} from '@/services/search/periods';

const ANY_TIME = 'Any time';
const RANGE_BOUNDS = [
  { key: 'modifiedFrom', label: 'From' },
  { key: 'modifiedTo', label: 'To' },
] as const;

interface PeriodSheetProps {
  period: Period | undefined;
  onChange(period: Period | undefined): void;
}

export function PeriodSheet({ period, onChange }: PeriodSheetProps): ReactElement {
  const nowMs = useDependencies().platform.clock.getTime();
  const openOverlay = useOpenOverlay();
  const closeOverlay = useCloseOverlay();
  const [range, setRange] = useState(period?.range ?? {});
  const presets = listPresetPeriods(nowMs);
  const titles = [ANY_TIME, ...presets.map((preset) => preset.title)];
  const customPeriod = createCustomPeriod(range);

  function selectPeriod(selectedPeriod: Period | undefined): void {
    closeOverlay();
    onChange(selectedPeriod);
  }

  function pickBound({ key, label }: (typeof RANGE_BOUNDS)[number]): void {
    openOverlay(
      <DatePickerDialog
        title={label}
        initialDate={new Date(range[key] ?? nowMs)}
        onPick={(date) => setRange({ ...range, [key]: date.toISOString() })}
      />,
    );
  }

  return (
    <Sheet title="Modified">
      <ChoiceChips
        title="Show only"
        options={titles.map((title) => ({ value: title, label: title }))}
        value={period?.title ?? ANY_TIME}
        onChange={(title) => selectPeriod(presets.find((preset) => preset.title === title))}
      />
      <SectionCard title="Custom range">
        {RANGE_BOUNDS.map((bound) => {
          const timestamp = range[bound.key];
          return (
            <OptionRow
              key={bound.key}
              hasChevron
              icon="calendar-outline"
              label={bound.label}
              description={timestamp ? formatDay(timestamp) : 'Not set'}
              onPress={() => pickBound(bound)}
            />
          );
        })}
      </SectionCard>
      <Button
        label="Use this range"
        isDisabled={!customPeriod}
        onPress={() => selectPeriod(customPeriod)}
      />
    </Sheet>
  );
}
