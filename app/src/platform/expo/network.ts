import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import pLimit from 'p-limit';
import { logError } from '@/utils/errors';
import type { Network, NetworkType } from '../device';
import { hayloftNetwork } from './hayloftNetwork';

/** Ignores `isInternetReachable`, because a server at home needs no internet access. */
async function resolveNetworkType({ type, isConnected }: NetworkState): Promise<NetworkType> {
  if (!isConnected) return 'none';
  if (type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET) return 'wifi';
  // On iOS, expo-network reports a VPN as UNKNOWN.
  const isVpnOverWifi = type === NetworkStateType.UNKNOWN && (await hayloftNetwork?.usesWifi());
  return isVpnOverWifi ? 'wifi' : 'cellular';
}

export const network: Network = {
  getType: async () => resolveNetworkType(await getNetworkStateAsync()),
  subscribe(listener) {
    const runInOrder = pLimit(1);
    const subscription = addNetworkStateListener((state) => {
      runInOrder(async () => listener(await resolveNetworkType(state))).catch(logError);
    });
    return () => subscription.remove();
  },
};
