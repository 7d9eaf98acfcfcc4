import { dropForeignKeys } from '@hayloft/dev/testing/dropForeignKeys';
import { makeAvailableOffline, readOfflineText } from '@hayloft/dev/testing/offlineCopies';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const { pool } = server.context;
await dropForeignKeys(pool);
let user, phone, folder, file;

beforeEach(async () => {
  user = await createTestUser(server);
  folder = await user.createFolder('a');
  file = await user.createFile('b.bin', { parentId: folder.id, content: 'first' });
  phone = await createSignedInPhone(user);
});

describe('after the server is restored from a backup', () => {
  it.each([
    ['the file', () => [file.id]],
    ['the whole folder', () => [file.id, folder.id]],
  ])(
    'keeps the copy, as unknown to the server, when the backup lacks %s',
    async (_description, listLostIds) => {
      await makeAvailableOffline(phone, folder);
      await pool.query('delete from versions where entry_id = $1', [file.id]);
      await pool.query('delete from entries where id = any($1)', [listLostIds()]);
      await pool.query('update entries set tree_version = gen_random_uuid() where id = $1', [
        folder.id,
      ]);

      await phone.session.offlineFiles.updateCopies();

      expect(await readOfflineText(phone, file)).toBe('first');
      expect(phone.session.offlineIndex.getRecord(file.id).isUnknownToServer).toBe(true);
    },
  );

  describe('that has an older version of the file', () => {
    beforeEach(async () => {
      const { revision } = await user.replaceContent(file, 'newer');
      await makeAvailableOffline(phone, folder);
      await pool.query(`
        delete from versions where revision = '${revision}';
        update versions set superseded_at = null where revision = '${file.revision}';
        update entries set tree_version = gen_random_uuid() where id = '${folder.id}';
        update entries
        set revision = '${file.revision}', sha256 = '${file.sha256}', storage_key = '${file.storageKey}'
        where id = '${file.id}'`);
      await phone.session.offlineFiles.updateCopies();
    });

    it('does not overwrite the newer copy', async () => {
      expect(await readOfflineText(phone, file)).toBe('newer');
    });

    it('keeps the newer copy when the user removes its offline folder', async () => {
      await phone.session.offlineFiles.unpinEntries([folder.id]);

      expect(await readOfflineText(phone, file)).toBe('newer');
    });

    it("downloads the server's version once the user discards the copy", async () => {
      await phone.session.offlineFiles.unpinEntries([file.id]);
      await phone.session.offlineFiles.updateCopies();

      expect(await readOfflineText(phone, file)).toBe('first');
    });
  });
});
