import type { DatePicker } from '../datePicker';

export interface SharingPlatform {
  datePicker: DatePicker;
}
