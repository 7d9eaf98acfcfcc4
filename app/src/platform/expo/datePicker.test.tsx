import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

it('reports the picked date without its native event', () => {
  const pickedDates = [];
  const date = new Date(2027, 7, 16);
  render(<datePicker.Calendar value={new Date()} onChange={(value) => pickedDates.push(value)} />);
  DateTimePicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, date);
  expect(pickedDates).toEqual([date]);
});
