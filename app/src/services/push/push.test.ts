import { HEARTBEAT_INTERVAL_MS } from '@hayloft/contract/events';
import { createTestEntry } from '@hayloft/dev/testing/createTestEntry';
import { enableLivePush } from '@hayloft/dev/testing/livePush';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSharedSheet, listNotifications, postComment } from '@hayloft/dev/testing/sharing';
import { createTestPhone } from '@hayloft/dev/testing/TestPhone';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, describe, expect, it } from 'vitest';
import { getBackoffDelayMs } from '@/utils/async';
import { getFolderListKey } from '../entries/listSources';

const server = await setUpTestServer();
let owner, invitee, sheet, phone, systemNotifications;

beforeEach(async () => {
  ({ owner, invitee, sheet } = await createSharedSheet(server));
  phone = await createTestPhone(server.url);
  systemNotifications = phone.platform.systemNotifications;
  enableLivePush(phone.platform);
  await phone.signIn(owner);
  await reopenSocket();
});

function waitForSocketEvent(type) {
  return new Promise((resolve) =>
    phone.session.eventSocket.subscribe((event) => event.type === type && resolve(event)),
  );
}

function reopenSocket() {
  phone.platform.lifecycle.setState('active');
  return waitForSocketEvent('ready');
}

function setSocketFault(fault) {
  phone.proxy.setFaults(({ path }) => path === '/events' && fault);
}

/** Waits for the alert about the comment `lastBody`, and returns the comments of all alerts. */
async function waitForAlerts(lastBody) {
  const listBodies = () =>
    systemNotifications.history.map(({ body }) => body.replace('Ivan commented: ', ''));
  await waitUntil(() => listBodies().includes(lastBody));
  return listBodies();
}

describe('when registered', () => {
  beforeEach(() => phone.session.pushRegistration.updateRegistration());

  it('shows each event once across an outage', async () => {
    await postComment(invitee, sheet.id, 'Before');
    await waitForAlerts('Before');
    phone.disconnectNetwork();
    await postComment(invitee, sheet.id, 'During');

    phone.reconnectNetwork();

    expect(await waitForAlerts('During')).toEqual(['Before', 'During']);
  });

  it('does not repeat an event after a relaunch', async () => {
    await postComment(invitee, sheet.id, 'Before');
    await waitForAlerts('Before');
    await phone.terminateApp();
    await postComment(invitee, sheet.id, 'During');

    await phone.relaunchApp();

    expect(await waitForAlerts('During')).toEqual(['Before', 'During']);
  });

  it.each([
    ['server', { status: 500, body: { code: 'internal_error', message: 'Failed' } }],
    ['proxy', { status: 502, body: '<h1>Bad Gateway</h1>' }],
  ])('requests the backlog again after an error of the %s', async (_source, fault) => {
    await phone.terminateApp();
    await postComment(invitee, sheet.id, 'During');
    const faults = [fault];
    phone.proxy.setFaults(({ path }) => path === '/push/backlog' && faults.pop());

    await phone.relaunchApp();

    expect(await waitForAlerts('During')).toEqual(['During']);
  });

  it('reconnects after the idle timeout', async () => {
    setSocketFault('hang');
    await postComment(invitee, sheet.id, 'Lost');
    phone.proxy.clearFaults();

    phone.platform.clock.advanceTime(3 * HEARTBEAT_INTERVAL_MS);
    phone.platform.clock.advanceTime(getBackoffDelayMs(1));

    expect(await waitForAlerts('Lost')).toEqual(['Lost']);
  });

  it('shows an event from the background task, without a socket', async () => {
    setSocketFault('reset');
    await postComment(invitee, sheet.id, 'Hi');

    await phone.session.backgroundWork.runJobs(new AbortController().signal);

    expect(systemNotifications.history).toMatchObject([
      { title: 'Budget', body: 'Ivan commented: Hi' },
    ]);
  });

  it('names no file, person or comment while a passcode is set', async () => {
    await phone.session.passcodeLock.setPasscode('1234');

    await postComment(invitee, sheet.id, 'Salary');

    const notification = await waitUntil(() => systemNotifications.history[0]);
    expect(JSON.stringify(notification)).not.toMatch(/Budget|Ivan|Salary/);
  });

  it('removes the system notification once it is read on another device', async () => {
    await postComment(invitee, sheet.id, 'Hi');
    await waitForAlerts('Hi');

    await owner.http.post('/notifications/read', {});

    await expect.poll(() => systemNotifications.listShownIds(), { timeout: 20_000 }).toEqual([]);
  });
});

it('does not alert about events from before the registration', async () => {
  setSocketFault('reset');
  await postComment(invitee, sheet.id, 'Old');
  await phone.session.pushRegistration.updateRegistration();
  await postComment(invitee, sheet.id, 'New');
  phone.proxy.clearFaults();

  await reopenSocket();

  expect(await waitForAlerts('New')).toEqual(['New']);
});

it('doubles the delay between connection attempts', () => {
  const { platform } = phone;
  const attemptSeconds = [];
  let elapsedSeconds = 0;
  let failSocket;
  platform.openWebSocket = () => {
    attemptSeconds.push(elapsedSeconds);
    return {
      addEventListener: (type, listener) => type === 'error' && (failSocket = listener),
      close() {},
    };
  };

  platform.lifecycle.setState('active');
  while (elapsedSeconds < 10) {
    failSocket();
    elapsedSeconds += 1;
    platform.clock.advanceTime(1000);
  }

  expect(attemptSeconds).toEqual([0, 1, 3, 7]);
});

it('reports a folder that another device has changed', async () => {
  const folder = await owner.createFolder('Trip');
  const changedIds = [];
  phone.session.remoteChanges.subscribe((folderIds) => changedIds.push(...folderIds));

  await owner.createFolder('Tickets', folder.id);

  await expect.poll(() => changedIds, { timeout: 20_000 }).toContain(folder.id);
});

it('reports a burst of changes to a large folder at its start and at its end', () => {
  const { catalog, eventSocket, remoteChanges } = phone.session;
  const entries = Array.from({ length: 1000 }, (_, index) => createTestEntry(`${index}.jpg`));
  catalog.setListing(getFolderListKey('large'), { entries, nextCursor: null });
  const changedIds = [];
  remoteChanges.subscribe((folderIds) => changedIds.push(...folderIds));

  for (let index = 0; index < 10; index++)
    eventSocket.emitEvent({ type: 'folders_changed', folderIds: ['large'] });
  phone.platform.clock.advanceTime(2000);

  expect(changedIds).toEqual(['large', 'large']);
});

it('returns to sign-in as soon as the server ends the session', async () => {
  // A request that is still running would get the 401 without the socket.
  await phone.session.backgroundWork.runJobs(new AbortController().signal);
  await phone.session.notificationInbox.refreshInbox();

  await owner.http.post('/auth/logout', {}, { headers: phone.session.api.getAuthHeaders() });

  const expiry = await waitUntil(() => phone.authState.expiry);
  expect(expiry.message).toBe('Your session has ended. Sign in again.');
});

it('sends a read mark that was set offline, after a relaunch', async () => {
  await postComment(invitee, sheet.id, 'Hi');
  const [notification] = await listNotifications(owner);
  phone.disconnectNetwork();
  await phone.session.notificationInbox.markRead([notification.id]);
  await phone.relaunchApp();

  phone.reconnectNetwork();

  await expect
    .poll(() => listNotifications(owner), { timeout: 20_000 })
    .toMatchObject([{ read: true }]);
});
