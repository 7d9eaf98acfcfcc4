import { waitFor } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { hayloftNetwork } from './hayloftNetwork';
import { network } from './network';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('./hayloftNetwork', () => ({ hayloftNetwork: { usesWifi: jest.fn() } }));

const IOS_VPN_STATE = { type: NetworkStateType.UNKNOWN, isConnected: true };

it.each([
  [{ type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: false }, 'wifi'],
  [{ type: NetworkStateType.ETHERNET, isConnected: true }, 'wifi'],
  [{ type: NetworkStateType.CELLULAR, isConnected: true }, 'cellular'],
  [{ type: NetworkStateType.VPN, isConnected: true }, 'cellular'],
  [{ type: NetworkStateType.NONE, isConnected: false }, 'none'],
])('reports %j as %s', async (state, expectedType) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  expect(await network.getType()).toBe(expectedType);
});

it.each(['wifi', 'cellular'])('reports a VPN over %s as that type', async (expectedType) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(IOS_VPN_STATE);
  jest.mocked(hayloftNetwork.usesWifi).mockResolvedValue(expectedType === 'wifi');
  expect(await network.getType()).toBe(expectedType);
});

it('reports changes in order when the first one needs a native call', async () => {
  jest.mocked(hayloftNetwork.usesWifi).mockResolvedValue(true);
  const types = [];
  network.subscribe((type) => types.push(type));
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;

  emitState(IOS_VPN_STATE);
  emitState({ type: NetworkStateType.CELLULAR, isConnected: true });

  await waitFor(() => expect(types).toEqual(['wifi', 'cellular']));
});
