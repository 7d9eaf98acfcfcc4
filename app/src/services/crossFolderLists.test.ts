import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import { listAllNames } from '@hayloft/dev/testing/organization';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFolderSource, getFolderListKey } from './entries/listSources';

const server = await setUpTestServer();
let user, phone, folder, file;

beforeEach(async () => {
  user = await createTestUser(server);
  folder = await user.createFolder('Taxes');
  file = await user.createFile('receipt.bin', { parentId: folder.id });
  await user.createFile('return.bin', { parentId: folder.id });
  phone = await createSignedInPhone(user);
});

function getListedNames(source) {
  return phone.session.catalog.getListing(source.key).entries.map((entry) => entry.name);
}

function getRecentNames() {
  return phone.session.recentFiles.getFiles().map((entry) => entry.name);
}

describe('search', () => {
  const createSource = (query) => phone.session.entrySearch.createSearchSource({ query }, true);

  it('keeps the results of a query when the reply to an earlier one arrives late', async () => {
    const { listLoader } = phone.session;
    const [earlierSource, laterSource] = [createSource('re'), createSource('receipt')];
    async function fetchDelayedPage(api, page) {
      const listing = await earlierSource.fetchPage(api, page);
      await listLoader.revalidateList(laterSource);
      return listing;
    }

    await listLoader.revalidateList({ ...earlierSource, fetchPage: fetchDelayedPage });

    expect(getListedNames(laterSource)).toEqual(['receipt.bin']);
  });

  describe('after ten later queries', () => {
    beforeEach(async () => {
      const laterQueries = ['return', ...Array.from({ length: 9 }, (_, index) => `absent${index}`)];
      for (const query of ['re', ...laterQueries])
        await phone.session.listLoader.revalidateList(createSource(query));
    });

    it('evicts the results of the first query from memory', () => {
      const { catalog } = phone.session;

      expect(catalog.getListing(createSource('re').key)).toBeNull();
      expect(catalog.getEntry(file.id)).toBeUndefined();
    });

    it('keeps a result that a later query also has', () => {
      expect(getListedNames(createSource('return'))).toEqual(['return.bin']);
    });
  });

  it.each(['receipt', 'taxes'])(
    'does not treat the results for %s as a folder listing',
    async (query) => {
      await phone.session.listLoader.revalidateList(createSource(query));

      expect(phone.session.catalog.getListing(getFolderListKey(folder.id))).toBeNull();
    },
  );
});

describe('Recent', () => {
  async function openFileOffline(source) {
    const { listLoader, recentFiles } = phone.session;
    await listLoader.revalidateList(source);
    phone.disconnectNetwork();
    await recentFiles.recordOpening(file.id);
    await phone.relaunchApp();
  }

  it('lists a file first that was opened offline', async () => {
    await openFileOffline(phone.session.recentFiles.source);
    const { listLoader, recentFiles } = phone.session;

    await listLoader.revalidateList(recentFiles.source);

    expect(getRecentNames()).toEqual(['receipt.bin', 'return.bin']);
  });

  it('lists a file that was opened offline from a cached folder', async () => {
    await openFileOffline(createFolderSource(folder.id, DEFAULT_SORT_ORDER));
    const { listLoader, recentFiles } = phone.session;

    await listLoader.revalidateList(recentFiles.source);

    expect(getRecentNames()).toEqual(['receipt.bin']);
  });

  it('reports an offline opening when the connection returns', async () => {
    await openFileOffline(phone.session.recentFiles.source);

    phone.reconnectNetwork();

    await expect
      .poll(() => listAllNames(user, '/recent'), { timeout: 20_000 })
      .toEqual(['receipt.bin', 'return.bin']);
  });
});

describe('trash', () => {
  it('lists a deletion that was still queued', async () => {
    const { entryCommands, trashCatalog } = phone.session;
    await entryCommands.trashEntries([file]);

    await trashCatalog.refreshEntries();

    expect(trashCatalog.store.getState().entries).toMatchObject([{ name: 'receipt.bin' }]);
  });

  it('does not bring a trashed file back into Recent', async () => {
    const { entryCommands, listLoader, recentFiles, trashCatalog } = phone.session;
    await listLoader.revalidateList(recentFiles.source);
    await entryCommands.trashEntries([file]);

    await trashCatalog.refreshEntries();

    expect(getRecentNames()).toEqual(['return.bin']);
  });

  it('refuses to empty the trash while a restore has not reached the server', async () => {
    const { entryCommands, trashCatalog } = phone.session;
    await user.trashEntry(file.id);
    const serverError = { status: 500, body: { code: 'internal_error', message: 'Failed' } };
    phone.proxy.setFaults(({ path }) => path === '/files/restore' && serverError);
    await entryCommands.restoreEntries([file]);

    await expect(trashCatalog.emptyTrash(new Date().toISOString())).rejects.toThrow(
      'still being restored',
    );
  });
});
