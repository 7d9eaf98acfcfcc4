import { existsSync } from 'node:fs';
import { listAllNames } from '@hayloft/dev/testing/organization';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { POLL_OPTIONS } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, describe, expect, it } from 'vitest';
import { purgeJob } from './jobs';

const server = await setUpTestServer();
const { pool, contentStore } = server.context;
let owner, folder, file;

beforeEach(async () => {
  owner = await createTestUser(server);
  folder = await owner.createFolder('Documents');
  file = await owner.createFile('notes.bin', { parentId: folder.id, content: 'first' });
});

const listTrash = (user) => listAllNames(user, '/trash', { limit: 1 });
const purgeEntry = (user, entry) => user.http.post('/trash/purge', { fileIds: [entry.id] });
const restoreEntry = (entry) => owner.http.post('/files/restore', { fileIds: [entry.id] });
const emptyTrash = (user, trashedUntil = new Date().toISOString()) =>
  user.http.post('/trash/empty', { trashedUntil });
const isStored = (entry) => existsSync(contentStore.getPath(entry.storageKey));
const runPurgeJob = () => purgeJob.run(server.context, {});

async function createEditor() {
  const editor = await createTestUser(server, 'Editor');
  await owner.grantRole(folder.id, editor, 'editor');
  return editor;
}

/** Moves the owner's deletions and replacements `dayCount` days into the past. */
async function backdateRecords(dayCount) {
  const values = [`${dayCount} days`, owner.id];
  await pool.query(
    'update entries set trashed_at = trashed_at - $1::interval where trashed_by = $2',
    values,
  );
  await pool.query(
    'update versions set superseded_at = superseded_at - $1::interval where created_by = $2',
    values,
  );
}

describe('listing', () => {
  it('lists a deleted folder without its contents, newest deletion first', async () => {
    await owner.trashEntry((await owner.createFile('other.bin')).id);
    await owner.trashEntry(folder.id);

    expect(await listTrash(owner)).toEqual(['Documents', 'other.bin']);
  });

  it("puts what an editor deletes into the owner's trash", async () => {
    await (await createEditor()).trashEntry(file.id);

    expect((await owner.http.get('/trash')).data.entries).toMatchObject([
      { id: file.id, trashedByName: 'Editor', parentName: 'Documents' },
    ]);
  });
});

describe('deleting forever', () => {
  it('makes a restore impossible', async () => {
    await owner.trashEntry(file.id);

    await purgeEntry(owner, file);

    expect((await restoreEntry(file)).status).toBe(404);
  });

  it('frees every version below a folder without waiting for the schedule', async () => {
    const newerFile = await owner.replaceContent(file, 'second');
    await owner.trashEntry(folder.id);

    await purgeEntry(owner, folder);

    await expect.poll(() => [file, newerFile].some(isStored), POLL_OPTIONS).toBe(false);
  });

  it('refuses an entry that is not in the trash', async () => {
    expect((await purgeEntry(owner, file)).status).toBe(400);
  });

  it('refuses the editor who deleted the entry', async () => {
    const editor = await createEditor();
    await editor.trashEntry(file.id);

    expect((await purgeEntry(editor, file)).status).toBe(403);
  });

  it('keeps a file restorable that was deleted separately from its folder', async () => {
    await owner.trashEntry(file.id);
    await owner.trashEntry(folder.id);
    await purgeEntry(owner, folder);
    await runPurgeJob();

    await restoreEntry(file);

    expect(String(await owner.downloadContent(file.id))).toBe('first');
  });

  it('keeps the bytes that a file in another root refers to', async () => {
    const editor = await createEditor();
    await editor.http.post('/files/move', {
      fileIds: [file.id],
      destinationId: editor.rootFolderId,
    });

    await emptyTrash(owner);
    await runPurgeJob();

    expect(String(await editor.downloadContent(file.id))).toBe('first');
  });
});

describe('emptying', () => {
  it('keeps what was deleted after the user listed the trash', async () => {
    await owner.trashEntry(file.id);
    const [{ trashedAt }] = (await owner.http.get('/trash')).data.entries;
    await owner.trashEntry(folder.id);

    await emptyTrash(owner, trashedAt);

    expect(await listTrash(owner)).toEqual(['Documents']);
  });

  it("does not affect another user's trash", async () => {
    const editor = await createEditor();
    await editor.trashEntry(file.id);

    await emptyTrash(editor);

    expect(await listTrash(owner)).toEqual(['notes.bin']);
  });
});

describe('retention', () => {
  it.each([
    [29, true],
    [31, false],
  ])('after %i days in the trash, a file is stored: %s', async (dayCount, expectedIsStored) => {
    await owner.trashEntry(folder.id);
    await backdateRecords(dayCount);

    await runPurgeJob();

    expect(isStored(file)).toBe(expectedIsStored);
  });

  it.each([
    [29, true],
    [31, false],
  ])(
    '%i days after its replacement, a version is stored: %s',
    async (dayCount, expectedIsStored) => {
      await owner.replaceContent(file, 'second');
      await backdateRecords(dayCount);

      await runPurgeJob();

      expect(isStored(file)).toBe(expectedIsStored);
    },
  );

  it('keeps the bytes of an expired version that was restored', async () => {
    const { revision: baseRevision } = await owner.replaceContent(file, 'second');
    await owner.http.post(`/files/${file.id}/versions/restore`, {
      revision: file.revision,
      baseRevision,
    });
    await backdateRecords(31);

    await runPurgeJob();

    expect(String(await owner.downloadContent(file.id))).toBe('first');
  });

  it('refuses to restore an expired version', async () => {
    const { revision: baseRevision } = await owner.replaceContent(file, 'second');
    await backdateRecords(31);
    await runPurgeJob();

    const response = await owner.http.post(`/files/${file.id}/versions/restore`, {
      revision: file.revision,
      baseRevision,
    });

    expect(response.status).toBe(404);
  });
});
