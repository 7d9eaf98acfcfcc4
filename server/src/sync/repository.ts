import { matchAnyId, type Database } from '../database/connection';

export function listRevisionOwners(
  database: Database,
  revisions: string[],
): Promise<{ revision: string; entry_id: string }[]> {
  return database
    .selectFrom('versions')
    .select(['revision', 'entry_id'])
    .where(matchAnyId('revision', revisions))
    .execute();
}
