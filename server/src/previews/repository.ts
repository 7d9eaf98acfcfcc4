import { matchAnyId, type Database } from '../database/connection';
import type { RenderInput } from './renditionCache';

export async function getSigningSecret(database: Database): Promise<string> {
  const { secret } = await database
    .selectFrom('url_signing_key')
    .select('secret')
    .executeTakeFirstOrThrow();
  return secret;
}

/** Returns the current content of the files in `fileIds` that have not been deleted. */
export function listRenderInputs(database: Database, fileIds: string[]): Promise<RenderInput[]> {
  return database
    .selectFrom('entries')
    .select(['storage_key as storageKey', 'name', 'mime', 'size_bytes as sizeBytes'])
    .where(matchAnyId('id', fileIds))
    .where('storage_key', 'is not', null)
    .where('trashed_at', 'is', null)
    .where('purged_at', 'is', null)
    .$narrowType<{ storageKey: string }>()
    .execute();
}
