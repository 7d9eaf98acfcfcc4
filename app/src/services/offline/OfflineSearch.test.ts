import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';
import { createFolderSource } from '../entries/listSources';

const server = await setUpTestServer();
let user, phone, folder, file;

beforeEach(async () => {
  user = await createTestUser(server);
  folder = await user.createFolder('Work');
  file = await user.createFile('Résumé.bin', { parentId: folder.id });
  phone = await createSignedInPhone(user);
  await openFolder(user.rootFolderId);
  await openFolder(folder.id);
});

async function openFolder(folderId) {
  await phone.session.listLoader.revalidateList(createFolderSource(folderId, DEFAULT_SORT_ORDER));
  await phone.session.catalog.flushCache();
}

function searchPage(query, page = { limit: 100 }) {
  return phone.session.offlineSearch.searchEntries({ query }, page);
}

async function searchIds(query) {
  return (await searchPage(query)).entries.map((entry) => entry.id);
}

it('finds a file of a folder that is cached and not in memory', async () => {
  phone.disconnectNetwork();
  await phone.relaunchApp();

  expect(await searchPage('resume')).toMatchObject({
    entries: [file],
    folders: [{ name: 'Work' }],
  });
});

it('returns a folder once, although two listings hold it', async () => {
  expect(await searchIds('work')).toEqual([folder.id]);
});

it('matches the new name of a pending rename, and not the old one', async () => {
  phone.disconnectNetwork();

  await phone.session.entryCommands.renameEntry(file, 'Letter.bin');

  expect(await searchIds('letter')).toEqual([file.id]);
  expect(await searchIds('resume')).toEqual([]);
});

it('finds a folder whose creation is pending', async () => {
  phone.disconnectNetwork();

  const { id } = await phone.session.entryCommands.createFolder(folder, 'Drafts');

  expect(await searchIds('drafts')).toEqual([id]);
});

it('omits the files of a folder whose deletion is pending', async () => {
  phone.disconnectNetwork();

  await phone.session.entryCommands.trashEntries([folder]);

  expect(await searchIds('resume')).toEqual([]);
});

it('omits the files of a folder that this phone deleted', async () => {
  await phone.session.entryCommands.trashEntries([folder]);
  await phone.session.writeQueue.sendWrites();

  expect(await searchIds('resume')).toEqual([]);
});

it('omits the files of a folder that a newer listing no longer has', async () => {
  await user.trashEntry(folder.id);

  await openFolder(user.rootFolderId);

  expect(await searchIds('resume')).toEqual([]);
});

it('pages the matches from newest to oldest', async () => {
  for (const year of [2021, 2023, 2022])
    await user.createFile(`tax ${year}`, { modifiedAt: `${year}-01-01T00:00:00Z` });
  await openFolder(user.rootFolderId);

  const firstPage = await searchPage('tax', { limit: 2 });
  const secondPage = await searchPage('tax', { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.entries).toMatchObject([{ name: 'tax 2023' }, { name: 'tax 2022' }]);
  expect(secondPage).toMatchObject({ entries: [{ name: 'tax 2021' }], nextCursor: null });
});

it('cancels a search when the next one starts', async () => {
  const [first, second] = await Promise.allSettled([searchIds('r'), searchIds('re')]);

  expect(first).toMatchObject({ reason: { code: 'cancelled' } });
  expect(second).toMatchObject({ value: [file.id] });
});
