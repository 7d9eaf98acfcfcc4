import { randomUUID } from 'node:crypto';
import { createTestLabel } from '@hayloft/dev/testing/organization';
import { SECRET, type Drive } from './createDrive';
import type { RouteTable } from './RouteCase';

async function prepareTrashedFile({ owner, addFile }: Drive) {
  const { id } = await addFile();
  await owner.trashEntry(id);
  return { body: { fileIds: [id] } };
}

async function createLabelId(user) {
  return (await createTestLabel(user, randomUUID().slice(0, 8))).id;
}

export const ENTRY_ROUTES: RouteTable = {
  'GET /folders/:id/entries': ['viewer', ({ folder }) => ({ parameter: folder.id })],
  'GET /files/:id': ['viewer', ({ sheet }) => ({ parameter: sheet.id })],
  'GET /files/:id/details': ['viewer', ({ sheet }) => ({ parameter: sheet.id })],
  'POST /folders': [
    'editor',
    ({ folder }) => ({ body: { id: randomUUID(), parentId: folder.id, name: randomUUID() } }),
  ],
  'POST /folders/get-or-create': [
    'editor',
    ({ folder }) => ({ body: { parentId: folder.id, name: 'Synced' } }),
  ],
  'PATCH /files/:id': [
    'editor',
    async ({ addFile }) => ({ parameter: (await addFile()).id, body: { name: randomUUID() } }),
  ],
  'POST /files/move': [
    'editor',
    async ({ owner, folder, addFile }) => {
      const destination = await owner.createFolder(randomUUID(), folder.id);
      return { body: { fileIds: [(await addFile()).id], destinationId: destination.id } };
    },
  ],
  'POST /files/:id/relocate': [
    'editor',
    async ({ folder, addFile }) => ({
      parameter: (await addFile()).id,
      body: { parentId: folder.id, name: randomUUID() },
    }),
  ],

  'POST /files/lookup': [
    'listedForViewer',
    ({ sheet }) => ({ body: { fileIds: [sheet.id] }, expectedText: sheet.id }),
  ],
  'POST /revisions/lookup': [
    'listedForViewer',
    ({ sheet }) => ({ body: { revisions: [sheet.revision] }, expectedText: 'current' }),
  ],
  'POST /sync-tasks/:id/checkpoint': [
    'signedIn',
    ({ folder }) => ({ parameter: folder.id, body: { checkpoint: 0 } }),
  ],
  'POST /hashes/lookup': [
    'listedForViewer',
    ({ photo, folder }) => ({
      body: { hashes: [photo.sha256], folderId: folder.id },
      expectedText: photo.sha256,
    }),
  ],
  'GET /search': [
    'listedForViewer',
    ({ sheet }) => ({ query: { query: sheet.name }, expectedText: sheet.id }),
  ],
  'GET /team-folders': ['listedForViewer', ({ teamFolderId }) => ({ expectedText: teamFolderId })],
  'POST /recent/openings': ['signedIn', () => ({ body: { openings: [] } })],
  'GET /recent': [
    'listedForViewer',
    async ({ sheet }, caller) => {
      await caller.http.post('/recent/openings', {
        openings: [{ fileId: sheet.id, openedAt: new Date() }],
      });
      return { expectedText: sheet.id };
    },
  ],

  'POST /files/trash': [
    'editor',
    async ({ addFile }) => ({ body: { fileIds: [(await addFile()).id] } }),
  ],
  'POST /files/:id/trash-if-unchanged': [
    'editor',
    async ({ addFile }) => {
      const { id, revision } = await addFile();
      return { parameter: id, body: { version: revision } };
    },
  ],
  'GET /trash': [
    'listedForOwner',
    async (drive) => {
      await prepareTrashedFile(drive);
      return { expectedText: SECRET };
    },
  ],
  'POST /files/restore': ['private', prepareTrashedFile],
  'POST /trash/purge': ['owner', prepareTrashedFile],
  'POST /trash/empty': ['signedIn', () => ({ body: { trashedUntil: new Date() } })],

  'GET /labels': [
    'listedForOwner',
    async ({ owner }) => ({ expectedText: await createLabelId(owner) }),
  ],
  'POST /labels': [
    'signedIn',
    () => ({ body: { id: randomUUID(), name: 'New', color: '#E5534B' } }),
  ],
  'PATCH /labels/:id': [
    'private',
    async ({ owner }) => ({ parameter: await createLabelId(owner), body: { name: 'Renamed' } }),
  ],
  'DELETE /labels/:id': [
    'private',
    async ({ owner }) => ({ parameter: await createLabelId(owner) }),
  ],
  'PATCH /labels/:id/files': [
    'viewer',
    async ({ sheet }, caller) => ({
      parameter: await createLabelId(caller),
      body: { fileIds: [sheet.id], isLabelled: true },
    }),
  ],
};
