import { entryPageSchema, type EntryPage, type PageQuery } from '@hayloft/contract/entries';
import type { ApiClient } from './ApiClient';

export function fetchTeamFolderPage(api: ApiClient, query: PageQuery): Promise<EntryPage> {
  return api.request(entryPageSchema, { path: '/team-folders', query });
}
