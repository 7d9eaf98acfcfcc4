import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSyncedPair } from '@hayloft/dev/testing/TestSyncTask';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { describe, expect, it } from 'vitest';

const NOTES = { 'notes.txt': 'original' };

const server = await setUpTestServer();
const user = await createTestUser(server);

describe('a name that is composed on the server and decomposed on the phone', () => {
  const path = 'Café/Crème.txt';
  const localFiles = { [path.normalize('NFD')]: 'recipe' };
  const remoteFiles = { [path.normalize('NFC')]: 'recipe' };

  it('stays one file on each side', async () => {
    const { local, remote } = await createSyncedPair(user, { localFiles, remoteFiles });

    expect([local.readFiles(), await remote.readFiles()]).toEqual([localFiles, remoteFiles]);
  });

  it('leaves no work for a second run', async () => {
    const { phone } = await createSyncedPair(user, { localFiles, remoteFiles });

    await phone.session.folderSync.triggers.runAllTasks();

    expect(phone.proxy.requests.map((request) => request.path)).toEqual(['/files/lookup']);
  });
});

it.each(['local', 'remote'])(
  'repeats a %s change of case on storage that ignores case',
  async (side) => {
    const pair = await createSyncedPair(user, { localFiles: { 'foo.txt': 'intact' } });
    await pair[side].moveEntry('foo.txt', 'FOO.txt');

    await pair.local.runSync();

    expect(pair.local.readFiles()).toEqual({ 'FOO.txt': 'intact' });
    expect(await pair.remote.readFiles()).toEqual({ 'FOO.txt': 'intact' });
  },
);

it.each(['10:30.txt', 'why?.txt'])(
  'reports %s with the reason, and syncs the rest',
  async (path) => {
    const { local, remote } = await createSyncedPair(user, {
      localFiles: { [path]: 'text', ...NOTES },
    });

    expect((await local.getIssues()).skippedFiles).toEqual([
      { path, reason: expect.stringContaining("A name can't contain") },
    ]);
    expect(await remote.readFiles()).toEqual(NOTES);
  },
);

it('reports a remote name of more than 255 bytes', async () => {
  const path = `${'語'.repeat(100)}.txt`;
  const { local } = await createSyncedPair(user, { remoteFiles: { [path]: 'text' } });

  expect((await local.getIssues()).skippedFiles).toEqual([
    { path, reason: 'The name is too long for this phone' },
  ]);
});

it('does not treat a file that iOS has offloaded to iCloud as deleted', async () => {
  const { local, remote } = await createSyncedPair(user, { localFiles: NOTES });
  local.deleteEntry('notes.txt');
  local.writeFiles({ '.notes.txt.icloud': 'placeholder' });

  await local.runSync();

  expect(await remote.readFiles()).toEqual(NOTES);
});
