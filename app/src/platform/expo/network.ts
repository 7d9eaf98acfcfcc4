import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import type { Network, NetworkType } from '../device';

/** Ignores `isInternetReachable`, because a server at home needs no internet access. */
function toNetworkType({ type, isConnected }: NetworkState): NetworkType {
  if (!isConnected) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

export const network: Network = {
  getType: async () => toNetworkType(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(toNetworkType(state)));
    return () => subscription.remove();
  },
};
