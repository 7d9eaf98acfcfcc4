import type { DeviceSession } from '@hayloft/contract/account';
import type { Pool } from 'pg';
import type { TestPhone } from './TestPhone';
import { requireSuccess, type TestUser } from './TestUser';
import { waitUntil } from './waitUntil';

/** Returns the sessions of `user` apart from that of its own HTTP client. */
export async function listPhoneSessions(user: TestUser): Promise<DeviceSession[]> {
  const { sessions } = requireSuccess(
    await user.http.get<{ sessions: DeviceSession[] }>('/sessions'),
  );
  return sessions.filter((session) => !session.isCurrent);
}

/** Does what "Remove device" does on another device. */
export async function removePhone(user: TestUser): Promise<void> {
  for (const { id } of await listPhoneSessions(user))
    requireSuccess(await user.http.delete(`/sessions/${id}`));
}

/** Ends the session while the app is closed, and launches the app online, which gets a 401. */
export async function expireSession(phone: TestPhone, pool: Pool): Promise<void> {
  const tokenHash = await phone.platform.hashText(phone.session.token);
  await phone.terminateApp();
  await pool.query("update sessions set status = 'ended' where token_hash = $1", [tokenHash]);
  phone.reconnectNetwork();
  await phone.relaunchApp();
  await phone.authState.session?.notificationInbox.refreshInbox();
  await waitUntil(() => !phone.platform.secureStorage.items.has('v1.sessionToken'));
}
