import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Registering the same `pushToken` again keeps `created_at`. */
export async function upsertPushSubscription(
  database: Database,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  await database
    .insertInto('push_subscriptions')
    .values({ session_id: sessionId, push_token: pushToken })
    .onConflict((conflict) =>
      conflict
        .column('session_id')
        .doUpdateSet({ push_token: pushToken, created_at: sql`now()` })
        .where('push_subscriptions.push_token', '!=', pushToken),
    )
    .execute();
}

export async function deletePushSubscription(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('push_subscriptions').where('session_id', '=', sessionId).execute();
}

export function findPushSubscription(
  database: Database,
  sessionId: string,
): Promise<{ created_at: Date } | undefined> {
  return database
    .selectFrom('push_subscriptions')
    .select('created_at')
    .where('session_id', '=', sessionId)
    .executeTakeFirst();
}
