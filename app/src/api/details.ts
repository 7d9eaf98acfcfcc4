import { entryDetailsSchema, type EntryDetails } from '@hayloft/contract/details';
import type { ApiClient } from './ApiClient';

export function fetchEntryDetails(api: ApiClient, entryId: string): Promise<EntryDetails> {
  return api.request(entryDetailsSchema, { path: `/files/${entryId}/details` });
}
