import {
  sessionListSchema,
  storageUsageSchema,
  type ChangePasswordRequest,
  type DeviceSession,
  type StorageUsage,
} from '@hayloft/contract/account';
import { emptyResponseSchema } from '@hayloft/contract/entries';
import type { ApiClient } from './ApiClient';

export function fetchStorageUsage(api: ApiClient): Promise<StorageUsage> {
  return api.request(storageUsageSchema, { path: '/account/storage' });
}

export async function changePassword(api: ApiClient, body: ChangePasswordRequest): Promise<void> {
  await api.request(emptyResponseSchema, { method: 'POST', path: '/account/password', body });
}

export async function fetchDevices(api: ApiClient): Promise<DeviceSession[]> {
  return (await api.request(sessionListSchema, { path: '/sessions' })).sessions;
}

export async function removeDevice(api: ApiClient, sessionId: string): Promise<void> {
  await api.request(emptyResponseSchema, { method: 'DELETE', path: `/sessions/${sessionId}` });
}
