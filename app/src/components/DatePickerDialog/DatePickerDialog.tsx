import { useState, type ReactElement } from 'react';
import { useDependencies } from '@/hooks/useDependencies';
import { useCloseOverlay } from '@/hooks/useOverlays';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { Dialog } from '../Dialog';

interface DatePickerDialogProps {
  title: string;
  initialDate: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives some time of the picked local day. */
  onPick(date: Date): void;
}

/** Open it with `useOpenOverlay`. */
export function DatePickerDialog({
  title,
  initialDate,
  onPick,
  ...dateRange
}: DatePickerDialogProps): ReactElement {
  const { isModal, Calendar } = useDependencies().platform.datePicker;
  const { scheme, colors } = useAppTheme();
  const closeOverlay = useCloseOverlay();
  const [date, setDate] = useState(initialDate);
  const confirmDate = useStableCallback((pickedDate: Date) => {
    closeOverlay();
    onPick(pickedDate);
  });

  const calendar = (
    <Calendar
      {...dateRange}
      value={date}
      scheme={scheme}
      accentColor={colors.accentText}
      onChange={isModal ? confirmDate : setDate}
      onDismiss={closeOverlay}
    />
  );
  if (isModal) return calendar;
  return (
    <Dialog title={title} action={{ label: 'Set date', onPress: () => confirmDate(date) }}>
      {calendar}
    </Dialog>
  );
}
