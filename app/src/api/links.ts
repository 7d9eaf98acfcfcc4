import { emptyResponseSchema } from '@hayloft/contract/entries';
import {
  linkLookupSchema,
  linkSchema,
  type Link,
  type LinkSettings,
} from '@hayloft/contract/links';
import type { ApiClient } from './ApiClient';

export async function fetchLink(api: ApiClient, fileId: string): Promise<Link | null> {
  return (await api.request(linkLookupSchema, { path: `/files/${fileId}/link` })).link;
}

export function saveLink(api: ApiClient, fileId: string, body: LinkSettings): Promise<Link> {
  return api.request(linkSchema, { method: 'PUT', path: `/files/${fileId}/link`, body });
}

export async function deleteLink(api: ApiClient, fileId: string): Promise<void> {
  await api.request(emptyResponseSchema, { method: 'DELETE', path: `/files/${fileId}/link` });
}
