import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SESSION_ENDED_CLOSE_CODE } from '@hayloft/contract/events';
import { openTestSocket } from '@hayloft/dev/testing/livePush';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSharedSheet, postComment } from '@hayloft/dev/testing/sharing';
import { createTestUser, signInTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { EVENT_CHANNEL, publishEvent } from './publish';

const server = await setUpTestServer();
const { database } = server.context;

function waitForEvent({ events }, type, index = 0) {
  return waitUntil(() => events.filter((event) => event.type === type)[index]);
}

function terminateListenerConnection() {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${EVENT_CHANNEL}
  `.execute(database);
}

it('names only the changed folders that the user can see', async () => {
  const { owner, invitee, sheet } = await createSharedSheet(server);
  const folder = await owner.createFolder('Shared');
  await owner.grantRole(folder.id, invitee, 'viewer');
  const client = await openTestSocket(invitee);

  await owner.http.post('/files/move', { fileIds: [sheet.id], destinationId: folder.id });

  expect((await waitForEvent(client, 'folders_changed')).folderIds).toEqual([folder.id]);
});

it('sends nothing about a comment to a user without access', async () => {
  const { owner, invitee, sheet, shareId } = await createSharedSheet(server);
  await database.deleteFrom('shares').where('id', '=', shareId).execute();
  const [ownerClient, inviteeClient] = await Promise.all([owner, invitee].map(openTestSocket));

  await postComment(owner, sheet.id, 'Secret');

  await waitForEvent(ownerClient, 'comments_changed');
  // Events arrive in order, so this one would follow any event about the comment.
  await invitee.http.post('/notifications/read', {});
  await waitForEvent(inviteeClient, 'notifications_changed');
  expect(inviteeClient.events).toEqual([{ type: 'ready' }, { type: 'notifications_changed' }]);
});

it('delivers a change of more folders than one NOTIFY payload holds', async () => {
  const user = await createTestUser(server);
  const client = await openTestSocket(user);
  const ids = [...Array.from({ length: 1000 }, () => randomUUID()), user.rootFolderId];

  await publishEvent(database, { type: 'folders_changed', ids });

  expect((await waitForEvent(client, 'folders_changed')).folderIds).toEqual([user.rootFolderId]);
});

it('closes only the socket of the session that signs out', async () => {
  const user = await createTestUser(server);
  const otherClient = await openTestSocket(await signInTestUser(server.url, user.username));
  const closing = once((await openTestSocket(user)).socket, 'close');

  await user.http.post('/auth/logout', {});

  expect((await closing)[0]).toBe(SESSION_ENDED_CLOSE_CODE);
  expect(otherClient.socket.readyState).toBe(WebSocket.OPEN);
});

it('delivers events after the ready event that follows a lost database connection', async () => {
  const { owner, invitee, sheet } = await createSharedSheet(server);
  const client = await openTestSocket(owner);
  await terminateListenerConnection();
  await waitForEvent(client, 'ready', 1);

  await postComment(invitee, sheet.id, 'Still there?');

  const { notification } = await waitForEvent(client, 'notification_added');
  expect(notification.commentBody).toBe('Still there?');
});

it('closes the socket of a session that ended while the server was not listening', async () => {
  const user = await createTestUser(server);
  const closing = once((await openTestSocket(user)).socket, 'close');
  await database.deleteFrom('sessions').where('user_id', '=', user.id).execute();

  await terminateListenerConnection();

  expect((await closing)[0]).toBe(SESSION_ENDED_CLOSE_CODE);
});
