import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser, requireSuccess } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

const OPERATION_FACTORIES = {
  createFolder: ({ id, folder, name }) => ({
    type: 'createFolder',
    folder: { ...folder, id, parentId: folder.id, name },
  }),
  rename: ({ entry, name }) => ({
    type: 'rename',
    entry,
    name: entry.isFolder ? name : `${name}.hdoc`,
  }),
  move: ({ entry, folder }) => ({ type: 'move', entries: [entry], destinationId: folder.id }),
  trash: ({ entry }) => ({ type: 'trash', entries: [entry] }),
  restore: ({ entry }) => ({ type: 'restore', entries: [entry] }),
  createLabel: ({ id, name }) => ({ type: 'createLabel', label: { id, name, color: '#112233' } }),
  updateLabel: ({ label, name }) => ({
    type: 'updateLabel',
    label: { ...label, name, color: '#445566' },
  }),
  deleteLabel: ({ label }) => ({ type: 'deleteLabel', label }),
  addLabel: ({ label, entry }) => ({ type: 'setLabel', label, entries: [entry], isLabelled: true }),
  removeLabel: ({ label, entry }) => ({
    type: 'setLabel',
    label,
    entries: [entry],
    isLabelled: false,
  }),
  addComment: ({ id, file, name }) => ({
    type: 'addComment',
    comment: { id, fileId: file.id, body: name },
    fileName: file.name,
  }),
};

const stepArbitrary = fc.record({
  factoryName: fc.constantFrom(...Object.keys(OPERATION_FACTORIES)),
  subjectIndex: fc.nat(11),
  targetIndex: fc.nat(11),
  // Few names, so that clashes and their refusals are common.
  name: fc.constantFrom('a', 'A', 'b', 'c', 'd'),
  interruption: fc.constantFrom('none', 'none', 'none', 'relaunch', 'lostReply'),
  deliveredReplyCount: fc.nat(3),
});

async function createDrive() {
  const user = await createTestUser(server);
  const label = { id: crypto.randomUUID(), name: 'First', color: '#000000' };
  return {
    user,
    root: await user.getEntry(user.rootFolderId),
    folders: [await user.createFolder('a'), await user.createFolder('b')],
    files: [await user.createFile('a.hdoc'), await user.createFile('b.hdoc')],
    labels: [requireSuccess(await user.http.post('/labels', label))],
    phone: await createSignedInPhone(user),
  };
}

function enqueueStep(
  { phone, root, folders, files, labels },
  { factoryName, subjectIndex, targetIndex, name },
) {
  const pickItem = (items, index) => items[index % items.length];
  const operation = OPERATION_FACTORIES[factoryName]({
    id: crypto.randomUUID(),
    name,
    entry: pickItem([...folders, ...files], subjectIndex),
    file: pickItem(files, subjectIndex),
    folder: pickItem([root, ...folders], targetIndex),
    label: pickItem(labels, targetIndex),
  });
  if (operation.type === 'createFolder') folders.push(operation.folder);
  if (operation.type === 'createLabel') labels.push(operation.label);
  return phone.session.writeQueue.enqueueWrite(operation);
}

/** Reconnects until the server has applied one write more than the phone got replies for. */
async function loseReply(phone, deliveredReplyCount) {
  let writeCount = 0;
  phone.reconnectNetwork();
  phone.proxy.setFaults(({ headers }) => {
    if (writeCount > deliveredReplyCount) return 'reset';
    if (headers['idempotency-key']) writeCount += 1;
    return writeCount > deliveredReplyCount && 'dropResponse';
  });
  await phone.session.connection.checkConnection();
  await phone.session.writeQueue.sendWrites();
  phone.disconnectNetwork();
}

function waitUntilSent(phone) {
  return waitUntil(() => phone.session.writeQueue.getOperations().length === 0);
}

/** Describes the account without ids and times, which differ between two accounts. */
async function describeOutcome({ user, phone }) {
  const fetchBody = async (path) => requireSuccess(await user.http.get(path));
  const { labels } = await fetchBody('/labels');
  async function describeEntry({ id, name, isFolder, labelIds }) {
    const labelNames = labels
      .filter((label) => labelIds.includes(label.id))
      .map((label) => label.name);
    const contents = isFolder
      ? await Promise.all((await user.listEntries(id)).map(describeEntry))
      : (await fetchBody(`/files/${id}/comments`)).comments.map((comment) => comment.body);
    return { name, labelNames, contents };
  }
  return {
    tree: await Promise.all((await user.listEntries()).map(describeEntry)),
    labels: labels.map(({ name, color }) => ({ name, color })),
    trash: (await fetchBody('/trash')).entries.map((entry) => entry.name).sort(),
    refusals: phone.session.writeQueue.store.getState().writes.map((write) => write.error),
  };
}

it('leaves the same server state offline, with relaunches and lost replies, as online', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const [offline, online] = await Promise.all([createDrive(), createDrive()]);
      offline.phone.disconnectNetwork();

      for (const step of steps) {
        await enqueueStep(offline, step);
        await enqueueStep(online, step);
        await online.phone.session.writeQueue.sendWrites();
        if (step.interruption === 'relaunch') await offline.phone.relaunchApp();
        if (step.interruption === 'lostReply')
          await loseReply(offline.phone, step.deliveredReplyCount);
      }
      offline.phone.reconnectNetwork();
      await waitUntilSent(offline.phone);

      expect(await describeOutcome(offline)).toEqual(await describeOutcome(online));
    }),
    { numRuns: 10 },
  );
}, 120_000);
