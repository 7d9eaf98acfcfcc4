import type { StorageUsage } from '@hayloft/contract/account';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { fetchStorageUsage } from '@/api/account';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

/** Loads the account's storage use, and again each time the screen gets the focus. */
export function useServerStorage(): RequestState<StorageUsage> {
  const { api } = useSession();
  const navigation = useNavigation();
  const request = useRequest(useCallback(() => fetchStorageUsage(api), [api]));
  const { reloadData } = request;
  useEffect(() => navigation.addListener('focus', reloadData), [navigation, reloadData]);
  return request;
}
