import type { DeviceSession } from '@hayloft/contract/account';
import type { Database } from '../database/connection';
import { RequestError } from '../errors';
import { publishEvent } from '../events/publish';
import {
  findSession,
  listSessions,
  markSessionRemoved,
  markSessionsEnded,
  type SessionRow,
} from './sessionRepository';

const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 60 * 60_000;

export function isActiveSession(session: SessionRow): boolean {
  const idleMs = Date.now() - session.last_used_at.getTime();
  return session.status === 'active' && idleMs <= SESSION_IDLE_TIMEOUT_MS;
}

export async function listDevices(
  database: Database,
  userId: string,
  currentSessionId?: string,
): Promise<DeviceSession[]> {
  const sessions = await listSessions(database, userId);
  return sessions.map((session) => ({
    id: session.id,
    deviceName: session.device_name,
    createdAt: session.created_at.toISOString(),
    lastUsedAt: session.last_used_at.toISOString(),
    isCurrent: session.id === currentSessionId,
    isSignedIn: isActiveSession(session),
  }));
}

/** The device's next request gets `device_removed`, on which the app erases its copies. */
export async function removeDevice(
  database: Database,
  userId: string,
  sessionId: string,
): Promise<void> {
  if (!(await markSessionRemoved(database, userId, sessionId))) {
    throw new RequestError('not_found', 'This device is not signed in to the account');
  }
  await publishEvent(database, { type: 'sessions_ended', userId });
}

export async function isDeviceRemoved(database: Database, tokenHash: string): Promise<boolean> {
  return (await findSession(database, 'token_hash', tokenHash))?.status === 'removed';
}

/** Invalidates the tokens, sockets and signed URLs of every session but `exemptSessionId`. */
export async function endSessions(
  database: Database,
  userId: string,
  exemptSessionId: string | null = null,
): Promise<void> {
  await markSessionsEnded(database, userId, exemptSessionId);
  await publishEvent(database, { type: 'sessions_ended', userId });
}
