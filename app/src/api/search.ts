import { searchPageSchema, type SearchPage, type SearchQuery } from '@hayloft/contract/search';
import type { ApiClient } from './ApiClient';

export function fetchSearchPage(api: ApiClient, query: SearchQuery): Promise<SearchPage> {
  return api.request(searchPageSchema, { path: '/search', query });
}
