import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFolderSource } from './listSources';

const server = await setUpTestServer();
let user, file, phone, rootSource;

beforeEach(async () => {
  user = await createTestUser(server);
  file = await user.createFile('a.txt');
  phone = await createSignedInPhone(user);
  rootSource = createFolderSource(user.rootFolderId, DEFAULT_SORT_ORDER);
});

function getLoadedNames(source) {
  return phone.session.catalog.getListing(source.key).entries.map((entry) => entry.name);
}

it('loads only the first 100 entries when a folder is opened', async () => {
  await user.sendBatch(Array.from({ length: 50 }, (_, index) => ({ name: `b${index}.bin` })));
  await user.sendBatch(Array.from({ length: 50 }, (_, index) => ({ name: `c${index}.bin` })));

  await phone.session.listLoader.revalidateList(rootSource);

  expect(getLoadedNames(rootSource)).toHaveLength(100);
});

describe('with a first page that holds a part of the folder', () => {
  let pagedSource;

  beforeEach(async () => {
    await user.createFile('b.txt');
    await user.createFile('c.txt');
    pagedSource = {
      ...rootSource,
      fetchPage: (api, page) => rootSource.fetchPage(api, { ...page, limit: 1 }),
    };
  });

  it('appends the next page', async () => {
    await phone.session.listLoader.revalidateList(pagedSource);

    await phone.session.listLoader.loadNextPage(pagedSource);

    expect(getLoadedNames(rootSource)).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });

  it('sorts an entry that was added beyond the cursor after the next page', async () => {
    await phone.session.listLoader.revalidateList(pagedSource);
    await phone.session.catalog.applyChange({ updatedEntries: [await user.createFile('z.txt')] });

    await phone.session.listLoader.loadNextPage(pagedSource);

    expect(getLoadedNames(rootSource)).toEqual(['a.txt', 'b.txt', 'c.txt', 'z.txt']);
  });

  it('stores all pages when the folder is opened while they load', async () => {
    const { listLoader } = phone.session;

    await Promise.all([
      listLoader.loadAllPages(pagedSource),
      listLoader.revalidateList(pagedSource),
    ]);

    expect(getLoadedNames(rootSource)).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });
});

it('keeps a write that is confirmed while an older listing is in flight', async () => {
  async function fetchStalePage(api, page) {
    const listing = await rootSource.fetchPage(api, page);
    await phone.session.entryCommands.renameEntry(file, 'b.txt');
    await phone.session.writeQueue.sendWrites();
    return listing;
  }

  await phone.session.listLoader.revalidateList({ ...rootSource, fetchPage: fetchStalePage });

  expect(getLoadedNames(rootSource)).toEqual(['b.txt']);
});

it('lists a new folder as empty while its creation has not reached the server', async () => {
  const { entryCommands, listLoader } = phone.session;
  phone.proxy.setFaults(({ path }) => path === '/folders' && 'hang');
  const folder = await entryCommands.createFolder(await user.getEntry(user.rootFolderId), 'New');

  const listing = await listLoader.revalidateList(
    createFolderSource(folder.id, DEFAULT_SORT_ORDER),
  );

  expect(listing).toMatchObject({ folder: { name: 'New' }, entries: [] });
});

it('applies a confirmed move to a cached folder that is not in memory', async () => {
  const archive = await user.createFolder('Archive');
  const archiveSource = createFolderSource(archive.id, DEFAULT_SORT_ORDER);
  await phone.session.listLoader.revalidateList(archiveSource);
  await phone.relaunchApp();

  await phone.session.entryCommands.moveEntries([file], archive.id);
  await phone.session.writeQueue.sendWrites();
  phone.disconnectNetwork();
  await phone.relaunchApp();
  await phone.session.listLoader.revalidateList(archiveSource);

  expect(getLoadedNames(archiveSource)).toEqual(['a.txt']);
});
