import type { DeviceSession } from '@hayloft/contract/account';
import { useCallback } from 'react';
import { fetchDevices, removeDevice } from '@/api/account';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface DeviceList extends RequestState<DeviceSession[]> {
  removeDevice(device: DeviceSession): Promise<void>;
}

export function useDevices(): DeviceList {
  const { api } = useSession();
  const { showToast } = useToast();
  const request = useRequest(useCallback(() => fetchDevices(api), [api]));
  return {
    ...request,
    async removeDevice({ id, deviceName }) {
      await removeDevice(api, id);
      request.reloadData();
      showToast(`Removed “${deviceName}”`);
    },
  };
}
