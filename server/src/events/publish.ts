import { splitIntoChunks } from '@hayloft/contract/arrays';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

export const EVENT_CHANNEL = 'hayloft_events';

/** Keeps an event's JSON under PostgreSQL's limit of 8,000 bytes. */
const MAX_IDS_PER_EVENT = 200;

export type ServerEvent =
  | { type: 'folders_changed' | 'notifications_added'; ids: string[] }
  /** `ids` holds the affected users. */
  | { type: 'shares_changed' | 'notifications_changed'; ids: string[] }
  | { type: 'comments_changed'; fileId: string }
  /** At least one session of `userId` has ended, so its sockets must be checked again. */
  | { type: 'sessions_ended'; userId: string };

/** Runs at most one statement. Inside a transaction, the event is delivered on commit. */
export async function publishEvent(database: Database, event: ServerEvent): Promise<void> {
  const payloads = splitEvent(event).map((part) => JSON.stringify(part));
  if (payloads.length === 0) return;
  await sql`
    select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${payloads}::text[]) payload
  `.execute(database);
}

function splitEvent(event: ServerEvent): ServerEvent[] {
  if (!('ids' in event)) return [event];
  return splitIntoChunks(event.ids, MAX_IDS_PER_EVENT).map((ids) => ({ type: event.type, ids }));
}
