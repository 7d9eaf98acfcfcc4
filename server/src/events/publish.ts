import { sql } from 'kysely';
import type { Database } from '../database/connection';

export const EVENT_CHANNEL = 'hayloft_events';

export type ServerEvent =
  /** At least one session of `userId` has ended, so its sockets must be checked again. */
  { type: 'sessions_ended'; userId: string };

/** Inside a transaction, the event is delivered on commit. Its JSON must stay under 8,000 bytes. */
export async function publishEvent(database: Database, event: ServerEvent): Promise<void> {
  await sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(database);
}
