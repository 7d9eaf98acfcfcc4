import { hash, randomBytes } from 'node:crypto';
import type { LoginRequest, LoginResponse, ServerStatus } from '@hayloft/contract/auth';
import { SERVER_VERSION } from '@hayloft/contract/version';
import type { Database } from '../database/connection';
import { RequestError } from '../errors';
import { publishEvent } from '../events/publish';
import type { PasswordAttemptLimiter } from './PasswordAttemptLimiter';
import { verifyPassword } from './passwords';
import { findUserByUsername, getServerId, lockUser } from './repository';
import {
  deleteSession,
  findSession,
  insertSession,
  updateSessionLastUsed,
  type SessionRow,
} from './sessionRepository';
import { isActiveSession } from './sessionService';
import { toUserProfile } from './userService';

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
  if (!user || !isValid) throw createCredentialsError();

  const token = randomBytes(32).toString('base64url');
  await database.transaction().execute(async (transaction) => {
    // The password can be reset, or the account disabled, while the hash is being verified.
    const currentUser = await lockUser(transaction, user.id);
    if (currentUser.password_hash !== user.password_hash) throw createCredentialsError();
    if (currentUser.disabled_at)
      throw new RequestError(
        'invalid_credentials',
        "This account is disabled. Ask the server's owner.",
      );
    await insertSession(transaction, {
      user_id: user.id,
      token_hash: hash('sha256', token),
      device_name: deviceName,
    });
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
  const session = token
    ? await findSession(database, 'token_hash', hash('sha256', token))
    : undefined;
  return requireActiveSession(database, session);
}

/** For credentials that name a session, such as a signed URL or an open socket. */
export async function authenticateSessionId(
  database: Database,
  sessionId: string,
): Promise<Session> {
  return requireActiveSession(database, await findSession(database, 'id', sessionId));
}

async function requireActiveSession(
  database: Database,
  session: SessionRow | undefined,
): Promise<Session> {
  if (session?.status === 'removed') {
    throw new RequestError('device_removed', 'This phone was removed from your account.');
  }
  if (!session || !isActiveSession(session)) {
    throw new RequestError('unauthenticated', 'Your session has ended. Sign in again.');
  }
  const idleMs = Date.now() - session.last_used_at.getTime();
  if (idleMs > LAST_USED_RESOLUTION_MS) await updateSessionLastUsed(database, session.id);
  return { id: session.id, userId: session.user_id };
}

function createCredentialsError(): RequestError {
  return new RequestError('invalid_credentials', 'Wrong username or password');
}
