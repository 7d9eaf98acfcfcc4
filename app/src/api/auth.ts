import {
  loginResponseSchema,
  removalStatusSchema,
  serverStatusSchema,
  type LoginRequest,
  type LoginResponse,
  type ServerStatus,
} from '@hayloft/contract/auth';
import { emptyResponseSchema } from '@hayloft/contract/entries';
import type { ApiClient } from './ApiClient';

export function fetchServerStatus(api: ApiClient): Promise<ServerStatus> {
  return api.request(serverStatusSchema, { path: '/status' });
}

export function requestToken(api: ApiClient, body: LoginRequest): Promise<LoginResponse> {
  return api.request(loginResponseSchema, { method: 'POST', path: '/auth/login', body });
}

export async function revokeToken(api: ApiClient): Promise<void> {
  await api.request(emptyResponseSchema, { method: 'POST', path: '/auth/logout', body: {} });
}

/** Returns true when the device whose token had the SHA-256 `tokenHash` was removed. */
export async function fetchRemovalStatus(api: ApiClient, tokenHash: string): Promise<boolean> {
  const { isRemoved } = await api.request(removalStatusSchema, {
    method: 'POST',
    path: '/auth/removal-status',
    body: { tokenHash },
  });
  return isRemoved;
}
