import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { createElement } from 'react';
import type { CalendarProps, DatePicker } from '@/platform/datePicker';

export function formatDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Reports the day in `text`, such as "2027-08-16", if the calendar offers it. */
export function pickDay({ minimumDate, maximumDate, onChange }: CalendarProps, text: string): void {
  const date = parseISO(text);
  if (endOfDay(date) >= (minimumDate ?? date) && date <= (maximumDate ?? date)) onChange(date);
}

/** A text field labelled "Date". It names the host component, because Node cannot load React Native. */
export const fakeDatePicker: DatePicker = {
  isModal: false,
  Calendar: (props) =>
    createElement('TextInput', {
      'aria-label': 'Date',
      defaultValue: formatDay(props.value),
      onChangeText: (text: string) => pickDay(props, text),
    }),
};
