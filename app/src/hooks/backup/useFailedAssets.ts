import { useCallback, useEffect } from 'react';
import { listFailedAssets, type FailedAsset } from '@/database/backupAssetRepository';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

/** The list is reloaded after every failure, so its size must not grow with the library. */
const MAX_LISTED_ASSETS = 500;

/** Loads the newest failed assets, and again when their number changes. */
export function useFailedAssets(): RequestState<FailedAsset[]> {
  const { database, photoBackup } = useSession();
  const request = useRequest(
    useCallback(() => listFailedAssets(database, MAX_LISTED_ASSETS), [database]),
  );
  const { reloadData } = request;
  useEffect(
    () =>
      photoBackup.stateStore.subscribe((state, previousState) => {
        if (state.counts.failed !== previousState.counts.failed) reloadData();
      }),
    [photoBackup, reloadData],
  );
  return request;
}
