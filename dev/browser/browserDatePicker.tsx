import type { DatePicker } from '@/platform/datePicker';
import { formatDay, pickDay } from '../fakes/fakeDatePicker';

export const browserDatePicker: DatePicker = {
  isModal: false,
  Calendar: (props) => (
    <input
      type="date"
      aria-label="Date"
      defaultValue={formatDay(props.value)}
      min={props.minimumDate && formatDay(props.minimumDate)}
      max={props.maximumDate && formatDay(props.maximumDate)}
      onChange={(event) => pickDay(props, event.target.value)}
      style={{ colorScheme: props.scheme, font: '16px Inter_400Regular', padding: 12 }}
    />
  ),
};
