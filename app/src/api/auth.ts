import {
  loginResponseSchema,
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
