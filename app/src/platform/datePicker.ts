import type { ComponentType } from 'react';

/** Only the local calendar day of each date is meaningful. */
export interface CalendarProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  scheme: 'light' | 'dark';
  accentColor: string;
  onChange(date: Date): void;
  /** Called when the user cancels a modal calendar. */
  onDismiss(): void;
}

export interface DatePicker {
  /** True when `Calendar` opens as a system dialog, which calls `onChange` once, on confirmation. */
  isModal: boolean;
  Calendar: ComponentType<CalendarProps>;
}
