import {
  emptyResponseSchema,
  entryPageSchema,
  type EntryPage,
  type PageQuery,
} from '@hayloft/contract/entries';
import {
  peopleSchema,
  recentInviteesSchema,
  shareDetailsSchema,
  type ChangeSharesRequest,
  type CreateSharesRequest,
  type Person,
  type RecentInvitee,
  type ShareDetail,
} from '@hayloft/contract/shares';
import type { ApiClient } from './ApiClient';

export function fetchSharedWithMe(api: ApiClient, query: PageQuery): Promise<EntryPage> {
  return api.request(entryPageSchema, { path: '/shared/with-me', query });
}

export function fetchSharedByMe(api: ApiClient, query: PageQuery): Promise<EntryPage> {
  return api.request(entryPageSchema, { path: '/shared/by-me', query });
}

export async function searchPeople(api: ApiClient, query: string): Promise<Person[]> {
  return (await api.request(peopleSchema, { path: '/people', query: { query } })).people;
}

export async function fetchRecentInvitees(api: ApiClient): Promise<RecentInvitee[]> {
  return (await api.request(recentInviteesSchema, { path: '/people/recent' })).invitees;
}

export async function fetchShares(api: ApiClient, fileIds: string[]): Promise<ShareDetail[]> {
  const { shares } = await api.request(shareDetailsSchema, {
    method: 'POST',
    path: '/shares/lookup',
    body: { fileIds },
  });
  return shares;
}

export async function createShares(api: ApiClient, body: CreateSharesRequest): Promise<void> {
  await api.request(emptyResponseSchema, { method: 'POST', path: '/shares', body });
}

export async function changeShares(api: ApiClient, body: ChangeSharesRequest): Promise<void> {
  await api.request(emptyResponseSchema, { method: 'PATCH', path: '/shares', body });
}
