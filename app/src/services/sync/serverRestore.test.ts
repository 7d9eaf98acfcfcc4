import { dropForeignKeys } from '@hayloft/dev/testing/dropForeignKeys';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSyncedPair } from '@hayloft/dev/testing/TestSyncTask';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { expect, it } from 'vitest';

const NOTES = { 'notes.txt': 'original' };
const RESTORED_TABLES = ['entries', 'versions', 'sync_checkpoints'];

const server = await setUpTestServer();
await dropForeignKeys(server.context.pool);
const user = await createTestUser(server);

async function backUpServer() {
  for (const table of RESTORED_TABLES) {
    await server.context.pool.query(
      `drop table if exists ${table}_backup; create table ${table}_backup as table ${table}`,
    );
  }
}

async function restoreServer() {
  const { pool } = server.context;
  for (const table of RESTORED_TABLES) {
    const { rows } = await pool.query(
      `select column_name from information_schema.columns
       where table_name = $1 and is_generated = 'NEVER'`,
      [table],
    );
    const columns = rows.map((row) => row.column_name).join();
    await pool.query(
      `delete from ${table};
       insert into ${table} (${columns}) select ${columns} from ${table}_backup`,
    );
  }
}

async function syncAfterRestore(direction, newerFiles) {
  const pair = await createSyncedPair(user, { localFiles: NOTES, remoteFiles: NOTES, direction });
  await backUpServer();
  await (direction === 'download' ? pair.remote : pair.local).writeFiles(newerFiles);
  await pair.local.runSync();
  await restoreServer();
  await pair.local.runSync();
  return pair;
}

it.each(['two_way', 'download'])('deletes no local file in a %s task', async (direction) => {
  const { local } = await syncAfterRestore(direction, { 'new.txt': 'newer' });

  expect(local.readFiles()).toEqual({ ...NOTES, 'new.txt': 'newer' });
});

it.each(['two_way', 'download'])('overwrites no local file in a %s task', async (direction) => {
  const { local } = await syncAfterRestore(direction, { 'notes.txt': 'newer' });

  expect(Object.values(local.readFiles()).sort()).toEqual(['newer', 'original']);
});

it.each(['two_way', 'upload'])('uploads a lost file again in a %s task', async (direction) => {
  const { remote } = await syncAfterRestore(direction, { 'new.txt': 'newer' });

  expect(await remote.readFiles()).toEqual({ ...NOTES, 'new.txt': 'newer' });
});

it('keeps a local file that the backup has in the trash', async () => {
  const { local, remote } = await createSyncedPair(user, { localFiles: NOTES });
  const { id } = await remote.getEntry('notes.txt');
  await user.trashEntry(id);
  await backUpServer();
  await user.http.post('/files/restore', { fileIds: [id] });
  await local.runSync();
  await restoreServer();

  await local.runSync();

  expect(local.readFiles()).toEqual(NOTES);
});

it('follows deletions again after the run that detected the restore', async () => {
  const { local, remote } = await syncAfterRestore('two_way', { 'new.txt': 'newer' });
  await remote.deleteEntry('new.txt');

  await local.runSync();

  expect(local.readFiles()).toEqual(NOTES);
});
