import { sql } from 'kysely';
import type { Database } from '../database/connection';

/**
 * Increments and returns the task's checkpoint. One that is behind `knownCheckpoint` is returned
 * unchanged, so that repeating the request cannot hide a restore.
 */
export async function incrementCheckpoint(
  database: Database,
  userId: string,
  taskId: string,
  knownCheckpoint: number,
): Promise<number> {
  const { rows } = await sql<{ checkpoint: number }>`
    insert into sync_checkpoints as stored
    values (${userId}, ${taskId}, case when ${knownCheckpoint}::bigint = 0 then 1 else 0 end)
    on conflict (user_id, task_id) do update
    set checkpoint = stored.checkpoint + case when stored.checkpoint >= ${knownCheckpoint} then 1 else 0 end
    returning checkpoint
  `.execute(database);
  return rows[0]?.checkpoint ?? 0;
}
