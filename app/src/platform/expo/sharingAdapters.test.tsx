import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import NativeWebSocketModule from 'react-native/Libraries/WebSocket/NativeWebSocketModule';
import NativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';
import { datePicker } from './datePicker';
import { shareDialog } from './shareDialog';
import { openWebSocket } from './webSocket';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

it('reports the picked date without its native event', () => {
  const pickedDates = [];
  const date = new Date(2027, 7, 16);
  render(<datePicker.Calendar value={new Date()} onChange={(value) => pickedDates.push(value)} />);
  DateTimePicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, date);
  expect(pickedDates).toEqual([date]);
});

it('shares a URL in the field that the system reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareDialog.shareUrl('https://drive.test/s/a');
  expect(share).toHaveBeenCalledWith({
    [Platform.OS === 'ios' ? 'url' : 'message']: 'https://drive.test/s/a',
  });
});

it("passes the headers through React Native's WebSocket to the native module", () => {
  globalThis.WebSocket = NativeWebSocket;
  const headers = { Authorization: 'Bearer token' };
  openWebSocket('wss://drive.test/events', headers);
  expect(NativeWebSocketModule.connect.mock.lastCall).toContainEqual({ headers });
});
