import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { CalendarProps, DatePicker } from '../datePicker';

const isModal = Platform.OS === 'android';

function Calendar({ scheme, onChange, ...pickerProps }: CalendarProps): ReactElement {
  // On Android, a new callback resets the open dialog to `value`.
  const reportDate = useCallback((_event: unknown, date: Date) => onChange(date), [onChange]);
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      // The inline calendar of iOS is wider than a dialog.
      display={isModal ? 'default' : 'compact'}
      themeVariant={scheme}
      onValueChange={reportDate}
    />
  );
}

export const datePicker: DatePicker = { isModal, Calendar };
