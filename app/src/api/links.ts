import { emptyResponseSchema } from '@hayloft/contract/entries';
import {
  linkStatusSchema,
  linkSchema,
  type Link,
  type LinkSettings,
  type LinkStatus,
} from '@hayloft/contract/links';
import type { ApiClient } from './ApiClient';

export function fetchLinkStatus(api: ApiClient, fileId: string): Promise<LinkStatus> {
  return api.request(linkStatusSchema, { path: `/files/${fileId}/link` });
}

export function saveLink(api: ApiClient, fileId: string, body: LinkSettings): Promise<Link> {
  return api.request(linkSchema, { method: 'PUT', path: `/files/${fileId}/link`, body });
}

export async function deleteLink(api: ApiClient, fileId: string): Promise<void> {
  await api.request(emptyResponseSchema, { method: 'DELETE', path: `/files/${fileId}/link` });
}
