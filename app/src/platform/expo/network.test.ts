import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
}));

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
