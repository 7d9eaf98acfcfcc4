import { hash, randomBytes } from 'node:crypto';
import type { LoginRequest, LoginResponse, ServerStatus } from '@hayloft/contract/auth';
import { SERVER_VERSION } from '@hayloft/contract/version';
import type { Database } from '../database/connection';
import { RequestError } from '../errors';
import { publishEvent } from '../events/publish';
import type { PasswordAttemptLimiter } from './PasswordAttemptLimiter';
import { verifyPassword } from './passwords';
import {
  deleteSession,
  findSessionById,
  findSessionByTokenHash,
  findUserByUsername,
  getServerId,
  insertSession,
  updateSessionLastUsed,
  type SessionRow,
} from './repository';
import { toUserProfile } from './userService';

const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 60 * 60_000;
const LAST_USED_RESOLUTION_MS = 5 * 60_000;

export interface Session {
  id: string;
  userId: string;
}

export async function getServerStatus(database: Database): Promise<ServerStatus> {
  return { serverId: await getServerId(database), serverVersion: SERVER_VERSION };
}

export async function signIn(
  database: Database,
  limiter: PasswordAttemptLimiter,
  { username, password, deviceName }: LoginRequest,
  clientAddress: string,
): Promise<LoginResponse> {
  const user = await findUserByUsername(database, username);
  const isValid = await limiter.runAttempt(username, clientAddress, () =>
    verifyPassword(user?.password_hash, password),
  );
  if (!user || !isValid)
    throw new RequestError('invalid_credentials', 'Wrong username or password');

  const token = randomBytes(32).toString('base64url');
  await insertSession(database, {
    user_id: user.id,
    token_hash: hash('sha256', token),
    device_name: deviceName,
  });
  return { token, serverVersion: SERVER_VERSION, account: toUserProfile(user) };
}

export async function signOut(database: Database, session: Session): Promise<void> {
  await deleteSession(database, session.id);
  await publishEvent(database, { type: 'sessions_ended', userId: session.userId });
}

export async function authenticateToken(
  database: Database,
  token: string | undefined,
): Promise<Session> {
  const session = token ? await findSessionByTokenHash(database, hash('sha256', token)) : undefined;
  return requireActiveSession(database, session);
}

/** For credentials that name a session, such as a signed URL or an open socket. */
export async function authenticateSessionId(
  database: Database,
  sessionId: string,
): Promise<Session> {
  return requireActiveSession(database, await findSessionById(database, sessionId));
}

async function requireActiveSession(
  database: Database,
  session: SessionRow | undefined,
): Promise<Session> {
  const idleMs = session ? Date.now() - session.last_used_at.getTime() : Infinity;
  if (!session || idleMs > SESSION_IDLE_TIMEOUT_MS) {
    throw new RequestError('unauthenticated', 'Your session has ended. Sign in again.');
  }
  if (idleMs > LAST_USED_RESOLUTION_MS) await updateSessionLastUsed(database, session.id);
  return { id: session.id, userId: session.user_id };
}
