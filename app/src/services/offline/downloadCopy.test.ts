import { randomBytes } from 'node:crypto';
import { MIB } from '@hayloft/contract/limits';
import { makeAvailableOffline, readOfflineText } from '@hayloft/dev/testing/offlineCopies';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, describe, expect, it } from 'vitest';
import { getEntryStatus } from './offlineStatus';

const server = await setUpTestServer();
let user, phone;

beforeEach(async () => {
  user = await createTestUser(server);
  phone = await createSignedInPhone(user);
});

const isPreviewRequest = ({ path }) => path.includes('/offline-preview');

async function readPreview(file) {
  const { previewPath } = phone.session.offlineIndex.getCopy(file.id);
  return previewPath && phone.platform.fileSystem.readText(previewPath);
}

it('stores the rendered preview with a spreadsheet', async () => {
  const file = await user.createFile('prices.csv', { content: 'Item,Price\nTea,2' });

  await makeAvailableOffline(phone, file);

  expect(await readPreview(file)).toContain('<td>Tea</td>');
});

it('stores a damaged document without a preview', async () => {
  const file = await user.createFile('damaged.pdf', { content: 'not a PDF' });

  await makeAvailableOffline(phone, file);

  expect(getEntryStatus(phone.session, file.id).state).toBe('available');
  expect(await readPreview(file)).toBeNull();
});

it('needs free space only for the rest of an interrupted download', async () => {
  const file = await user.createFile('video.bin', { content: randomBytes(33 * MIB) });
  const isSecondRange = ({ headers }) => headers.range?.startsWith(`bytes=${32 * MIB}-`);
  phone.platform.fileSystem.capacityBytes = 240 * MIB;
  phone.proxy.setFaults((request) => isSecondRange(request) && 'hang');
  await phone.session.offlineFiles.pinEntries([file]);
  await waitUntil(() => phone.proxy.requests.some(isSecondRange));
  phone.proxy.clearFaults();

  await phone.relaunchApp();
  await phone.session.offlineFiles.updateCopies();

  expect(getEntryStatus(phone.session, file.id).state).toBe('available');
});

it("keeps the old version until the new version's preview has arrived", async () => {
  const file = await user.createFile('notes.txt', { content: 'first version' });
  await makeAvailableOffline(phone, file);
  phone.proxy.requests.length = 0;
  phone.proxy.setFaults((request) => isPreviewRequest(request) && 'hang');

  await user.replaceContent(file, 'second version');
  await phone.session.offlineFiles.refreshCopies();
  await waitUntil(() => phone.proxy.requests.some(isPreviewRequest));

  expect(await readPreview(file)).toContain('first version');
});

describe('when the server cannot render previews', () => {
  let file;

  beforeEach(async () => {
    file = await user.createFile('notes.txt', { content: 'first version' });
    const body = { code: 'unavailable', message: 'No renderer' };
    phone.proxy.setFaults((request) => isPreviewRequest(request) && { status: 503, body });
    await makeAvailableOffline(phone, file);
  });

  it('stores the file itself', async () => {
    expect(await readOfflineText(phone, file)).toBe('first version');
  });

  it('adds the preview at a later launch', async () => {
    phone.proxy.clearFaults();

    await phone.relaunchApp();
    await phone.session.offlineFiles.updateCopies();

    expect(await readPreview(file)).toContain('first version');
  });
});
