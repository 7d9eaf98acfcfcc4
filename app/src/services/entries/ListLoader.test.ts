import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { putLink } from '@hayloft/dev/testing/sharing';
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

async function addHundredFiles() {
  await user.sendBatch(Array.from({ length: 50 }, (_, index) => ({ name: `b${index}.bin` })));
  await user.sendBatch(Array.from({ length: 50 }, (_, index) => ({ name: `c${index}.bin` })));
}

it('loads only the first 100 entries when a folder is opened', async () => {
  await addHundredFiles();

  await phone.session.listLoader.revalidateList(rootSource);

  expect(getLoadedNames(rootSource)).toHaveLength(100);
});

describe('returning to a folder of several loaded pages', () => {
  beforeEach(async () => {
    await addHundredFiles();
    await phone.session.listLoader.loadAllPages(rootSource);
  });

  const returnToFolder = () => phone.session.listLoader.revalidateIfChanged(rootSource);

  it('requests one entry when nothing has changed', async () => {
    phone.proxy.requests.length = 0;

    await returnToFolder();

    const listingRequests = phone.proxy.requests.filter(({ path }) => path.includes('/entries'));
    expect(listingRequests).toMatchObject([{ path: expect.stringContaining('limit=1&') }]);
  });

  it('shows a file that another device added to the last page', async () => {
    await user.createFile('z.txt');

    await returnToFolder();

    expect(getLoadedNames(rootSource).at(-1)).toBe('z.txt');
  });

  it('shows that file after another list has updated the folder itself', async () => {
    await user.createFile('z.txt');
    const folder = await user.getEntry(user.rootFolderId);
    await phone.session.catalog.applyChange({ updatedEntries: [folder] });

    await returnToFolder();

    expect(getLoadedNames(rootSource).at(-1)).toBe('z.txt');
  });

  it('shows a link that another device turned on, once five minutes have passed', async () => {
    await putLink(user, file.id);
    phone.platform.clock.advanceTime(5 * 60_000 + 1);

    await returnToFolder();

    expect(phone.session.catalog.getEntry(file.id).isShared).toBe(true);
  });

  it('ends in an order that was chosen during the return', async () => {
    const source = createFolderSource(user.rootFolderId, { sortField: 'name', sortDir: 'desc' });
    await user.createFile('z.txt');

    await Promise.all([returnToFolder(), phone.session.listLoader.revalidateIfChanged(source)]);

    expect(getLoadedNames(source).at(-1)).toBe('a.txt');
  });

  it('clears the error of the previous visit', async () => {
    phone.proxy.setFaults(() => 'reset');
    await returnToFolder();
    phone.proxy.clearFaults();

    await returnToFolder();

    expect(phone.session.listLoader.statusStore.getState()[rootSource.key].error).toBeNull();
  });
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
