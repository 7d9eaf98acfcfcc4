import { postComment, shareEntry } from '@hayloft/dev/testing/sharing';
import type { TestUser } from '@hayloft/dev/testing/TestUser';
import { WebSocket } from 'ws';
import { SECRET, type Drive } from './createDrive';
import type { RouteTable } from './RouteCase';

const selectSheet = ({ sheet }: Drive) => ({ parameter: sheet.id });
const selectLinkedPhoto = ({ linkToken, photo }: Drive) => ({
  parameter: linkToken,
  query: { item: photo.id },
});

async function createShareId({ owner, photo, extraUser }: Drive) {
  return (await shareEntry(owner, photo.id, extraUser)).id;
}

function requestUpgrade({ serverUrl, token }: TestUser) {
  const socket = new WebSocket(`${serverUrl}/events`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return new Promise((resolve) => {
    socket.on('unexpected-response', (_request, response) =>
      resolve({ status: response.statusCode, data: '' }),
    );
    socket.once('message', (message) => {
      socket.close();
      resolve({ status: 101, data: String(message) });
    });
  });
}

export const SHARING_ROUTES: RouteTable = {
  'GET /shared/with-me': ['listedForInvitee', ({ folder }) => ({ expectedText: folder.id })],
  'GET /shared/by-me': ['listedForOwner', ({ folder }) => ({ expectedText: folder.id })],
  'GET /people': ['signedIn', () => ({ query: { query: 'user' } })],
  'GET /people/recent': ['listedForOwner', () => ({ expectedText: 'commenter' })],
  'POST /files/:id/shares': [
    'owner',
    ({ photo, extraUser }) => ({
      parameter: photo.id,
      body: { inviteeId: extraUser.id, role: 'viewer' },
    }),
  ],
  'POST /shares': [
    'owner',
    ({ photo, extraUser }) => ({
      body: { fileIds: [photo.id], inviteeIds: [extraUser.id], role: 'viewer' },
    }),
  ],
  'POST /shares/lookup': ['owner', ({ photo }) => ({ body: { fileIds: [photo.id] } })],
  'PATCH /shares': [
    'owner',
    async (drive) => ({ body: { shareIds: [await createShareId(drive)], role: 'editor' } }),
  ],
  'DELETE /shares/:id': ['owner', async (drive) => ({ parameter: await createShareId(drive) })],

  'GET /files/:id/link': ['owner', selectSheet],
  'PUT /files/:id/link': ['owner', ({ sheet }) => ({ parameter: sheet.id, body: {} })],
  'DELETE /files/:id/link': ['owner', selectSheet],
  'GET /s/:token': ['public', selectLinkedPhoto],
  'POST /s/:token': [
    'public',
    ({ linkToken }) => ({ parameter: linkToken, body: { password: '' } }),
  ],
  'GET /s/:token/content': ['public', selectLinkedPhoto],
  'GET /s/:token/thumbnail': ['public', selectLinkedPhoto],

  'GET /files/:id/comments': ['viewer', selectSheet],
  'POST /files/:id/comments': [
    'commenter',
    ({ sheet }) => ({ parameter: sheet.id, body: { body: 'Hi' } }),
  ],
  'DELETE /comments/:id': [
    'owner',
    async ({ owner, sheet }) => ({
      parameter: (await postComment(owner, sheet.id, 'By the owner')).id,
    }),
  ],

  'GET /notifications': ['listedForInvitee', () => ({ expectedText: `"commentBody":"${SECRET}"` })],
  'POST /notifications/read': ['signedIn', () => ({ body: {} })],
  'PUT /push/token': ['signedIn', () => ({ body: { pushToken: 'token' } })],
  'GET /push/backlog': [
    'listedForInvitee',
    async ({ owner, sheet }, caller) => {
      await caller.http.put('/push/token', { pushToken: 'token' });
      return { expectedText: (await postComment(owner, sheet.id, 'Pushed')).body };
    },
  ],
  'GET /events': ['signedIn', () => ({ sendRequest: requestUpgrade, expectedText: 'ready' })],
};
