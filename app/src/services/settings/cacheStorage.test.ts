import { listCachedNames } from '@hayloft/dev/testing/offlineCopies';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { postComment } from '@hayloft/dev/testing/sharing';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';
import { cacheFolderListing } from '../offline/ancestorListings';
import { getRemoteContent } from '../transfers/remoteContent';
import { clearCache, getCacheBytes } from './cacheStorage';

const server = await setUpTestServer();
let user, phone;

beforeEach(async () => {
  user = await createTestUser(server);
  phone = await createSignedInPhone(user);
});

it('removes the listing of a folder that leads to no offline file', async () => {
  const folder = await user.createFolder('a');
  await cacheFolderListing(phone.session, folder.id);

  await clearCache(phone.session);

  expect(await listCachedNames(phone, folder.id)).toBeNull();
});

describe('with loaded comments', () => {
  let file;

  beforeEach(async () => {
    file = await user.createFile('a.hdoc');
    await postComment(user, file.id, 'Signed');
    await phone.session.commentCatalog.revalidateComments(file.id);
    phone.disconnectNetwork();
  });

  async function readCommentsAfterRelaunch() {
    await phone.relaunchApp();
    const { commentCatalog } = phone.session;
    await Promise.allSettled([commentCatalog.revalidateComments(file.id)]);
    return commentCatalog.store.getState()[file.id]?.comments;
  }

  it('keeps them for offline reading', async () => {
    expect(await readCommentsAfterRelaunch()).toMatchObject([{ body: 'Signed' }]);
  });

  it('removes them when the cache is cleared', async () => {
    await clearCache(phone.session);

    expect(await readCommentsAfterRelaunch()).toBeUndefined();
  });
});

describe('with a finished download', () => {
  beforeEach(async () => {
    const file = await user.createFile('a.bin', { content: '12345' });
    await phone.session.userTransfers.addDownload(getRemoteContent(file));
    await phone.session.userTransfers.waitUntilIdle();
  });

  it('counts it in the size of the cache', async () => {
    expect(await getCacheBytes(phone.session)).toBe(5);
  });

  it('frees its space when the cache is cleared', async () => {
    await clearCache(phone.session);

    const { downloads } = phone.session.directories;
    expect(await phone.platform.fileSystem.getDirectorySize(downloads)).toBe(0);
  });
});

it('deletes what the system file browser has downloaded', async () => {
  phone.platform.fileProvider.hasCopies = true;

  await clearCache(phone.session);

  expect(phone.platform.fileProvider.hasCopies).toBe(false);
});
