import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import { createTestLabel, listTestLabels } from '@hayloft/dev/testing/organization';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, expect, it } from 'vitest';
import { createFolderSource } from '../entries/listSources';
import { getVisibleEntries } from '../entries/visibleEntries';
import { getEntryLabels, getVisibleLabels } from './visibleLabels';

const server = await setUpTestServer();
const NEW_LABEL = { name: 'Travel', color: '#4BAE6C' };
let user, phone, file, label, rootSource;

beforeEach(async () => {
  user = await createTestUser(server);
  file = await user.createFile('lease.bin');
  label = await createTestLabel(user, 'Home', [file]);
  phone = await createSignedInPhone(user);
  rootSource = createFolderSource(user.rootFolderId, DEFAULT_SORT_ORDER);
  await phone.session.listLoader.revalidateList(rootSource);
  await phone.session.labelCatalog.refreshLabels();
});

/** Returns the names on the chips of the file's row. */
async function getChipNames() {
  const { catalog, labelCatalog, writeQueue } = phone.session;
  await catalog.loadCachedListing(rootSource.key);
  const operations = writeQueue.getOperations();
  const [entry] = getVisibleEntries(
    catalog.getListing(rootSource.key),
    operations,
    DEFAULT_SORT_ORDER,
  );
  const labels = getVisibleLabels(labelCatalog.store.getState().labels, operations);
  return getEntryLabels(entry, labels).map(({ name }) => name);
}

async function addNewLabel() {
  const { labelCommands } = phone.session;
  await labelCommands.setLabel(await labelCommands.createLabel(NEW_LABEL), [file], true);
}

function waitForEmptyQueue() {
  return waitUntil(() => phone.session.writeQueue.getOperations().length === 0);
}

it('shows a label that was added offline after a relaunch', async () => {
  phone.disconnectNetwork();
  await addNewLabel();

  await phone.relaunchApp();

  expect(await getChipNames()).toEqual(['Home', 'Travel']);
});

it('sends a label that was added offline when the connection returns', async () => {
  phone.disconnectNetwork();
  await addNewLabel();

  phone.reconnectNetwork();
  await waitForEmptyQueue();

  expect(await listTestLabels(user)).toMatchObject([label, { ...NEW_LABEL, entryCount: 1 }]);
});

it('hides a deleted label before the server confirms the deletion', async () => {
  phone.disconnectNetwork();

  await phone.session.labelCommands.deleteLabel(label);

  expect(await getChipNames()).toEqual([]);
});

it('keeps a deleted label out of a listing that was cached before the deletion', async () => {
  await phone.relaunchApp();
  await phone.session.labelCommands.deleteLabel(label);
  await waitForEmptyQueue();

  phone.disconnectNetwork();
  await phone.relaunchApp();

  expect(await getChipNames()).toEqual([]);
});

it('deletes a label that another device has already deleted', async () => {
  await user.http.delete(`/labels/${label.id}`);

  await phone.session.labelCommands.deleteLabel(label);
  await waitForEmptyQueue();

  expect(await getChipNames()).toEqual([]);
});

it('removes the chip of a label that the server refuses', async () => {
  await createTestLabel(user, NEW_LABEL.name);

  await addNewLabel();
  await waitForEmptyQueue();

  expect(await getChipNames()).toEqual(['Home']);
});

it.each([
  [' ', 'Enter a name'],
  ['a'.repeat(33), 'A label name can have at most 32 characters'],
  ['HOME', 'You already have a label named “HOME”'],
])('refuses the name %j before it is queued', async (name, expectedMessage) => {
  await expect(phone.session.labelCommands.createLabel({ ...NEW_LABEL, name })).rejects.toThrow(
    expectedMessage,
  );
});

it("lists a label's files offline, also from a folder that was never opened", async () => {
  const { entrySearch, listLoader } = phone.session;
  const nestedFile = await user.createFile('ticket.bin', {
    parentId: (await user.createFolder('Trips')).id,
  });
  const { id: labelId } = await createTestLabel(user, 'Travel', [nestedFile]);
  await listLoader.revalidateList(entrySearch.createLabelSource(labelId, true));
  phone.disconnectNetwork();

  const listing = await listLoader.revalidateList(entrySearch.createLabelSource(labelId, false));

  expect(listing.entries).toMatchObject([{ name: 'ticket.bin' }]);
});
