import type { DeviceSession } from '@hayloft/contract/account';
import { useCallback } from 'react';
import { fetchDevices, removeDevice } from '@/api/account';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface DeviceList extends RequestState<DeviceSession[]> {
  removeDevice(device: DeviceSession): Promise<void>;
}

/** Lists this phone first. */
export function useDevices(): DeviceList {
  const { api } = useSession();
  const { showToast } = useToast();
  const request = useRequest(
    useCallback(
      async () =>
        (await fetchDevices(api)).sort(
          (left, right) => Number(right.isCurrent) - Number(left.isCurrent),
        ),
      [api],
    ),
  );
  return {
    ...request,
    async removeDevice({ id, deviceName }) {
      await removeDevice(api, id);
      request.reloadData();
      showToast(`Removed “${deviceName}”`);
    },
  };
}
