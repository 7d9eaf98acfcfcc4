import { emptyResponseSchema, type PageQuery } from '@hayloft/contract/entries';
import { recentPageSchema, type Opening, type RecentPage } from '@hayloft/contract/recent';
import type { ApiClient } from './ApiClient';

export function fetchRecentPage(api: ApiClient, query: PageQuery): Promise<RecentPage> {
  return api.request(recentPageSchema, { path: '/recent', query });
}

export async function reportOpenings(api: ApiClient, openings: Opening[]): Promise<void> {
  await api.request(emptyResponseSchema, {
    method: 'POST',
    path: '/recent/openings',
    body: { openings },
  });
}
