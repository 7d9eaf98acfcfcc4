import { enableLivePush } from '@hayloft/dev/testing/livePush';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
let user, phone;

beforeEach(async () => {
  user = await createTestUser(server);
  phone = await createTestPhone(server.url);
  enableLivePush(phone.platform);
  await phone.signIn(user);
});

function updateRegistration({ grantsPermission }) {
  phone.platform.systemNotifications.grantsPermission = grantsPermission;
  return phone.session.pushRegistration.updateRegistration();
}

async function listServerTokens() {
  const { rows } = await server.context.pool.query(
    `select push_token from push_subscriptions
     join sessions on sessions.id = session_id where user_id = $1`,
    [user.id],
  );
  return rows.map((row) => row.push_token);
}

describe('Account.pushToken', () => {
  it('is the token that the server receives', async () => {
    await updateRegistration({ grantsPermission: true });

    expect(await listServerTokens()).toEqual([phone.session.account.pushToken]);
  });

  it('stays the same when the phone registers again after a relaunch', async () => {
    await updateRegistration({ grantsPermission: true });
    const [firstToken] = await listServerTokens();
    await phone.relaunchApp();

    await updateRegistration({ grantsPermission: true });

    expect(phone.session.account.pushToken).toBe(firstToken);
  });

  it('is removed on both sides when the permission is withdrawn', async () => {
    await updateRegistration({ grantsPermission: true });

    await updateRegistration({ grantsPermission: false });

    expect(phone.session.account.pushToken).toBeUndefined();
    expect(await listServerTokens()).toEqual([]);
  });

  it('is read from a sign-in that version 1.0.0 stored', async () => {
    const { serverId } = phone.session.account;
    phone.platform.keyValueStorage.items.set(`v1/${serverId}_${user.id}/push/token`, '"stored"');

    await phone.relaunchApp();

    expect(phone.session.account.pushToken).toBe('stored');
  });
});

describe('after the permission was refused', () => {
  beforeEach(() => updateRegistration({ grantsPermission: false }));

  it('does not prompt again', async () => {
    await updateRegistration({ grantsPermission: false });

    expect(phone.platform.systemNotifications.promptCount).toBe(1);
  });

  it('registers once it is granted in Settings', async () => {
    await updateRegistration({ grantsPermission: true });

    expect(phone.session.pushRegistration.store.getState().status).toBe('registered');
  });
});
