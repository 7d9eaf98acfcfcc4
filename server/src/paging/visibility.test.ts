import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { matchAnyId } from '../database/connection';
import { listAccessible } from '../entries/access';
import { insertFolder, updateEntries } from '../entries/repository';
import { matchVisibleEntries } from './visibilityRepository';

const server = await setUpTestServer();
const { database } = server.context;

const arbitraryTree = fc.array(
  fc.record({
    parentIndex: fc.nat(),
    isShared: fc.boolean(),
    isTrashed: fc.constantFrom(false, false, true),
  }),
);

it('selects the same entries in SQL as listAccessible does', async () => {
  const [user, otherUser] = await Promise.all([createTestUser(server), createTestUser(server)]);

  async function insertTree(nodes) {
    const entryIds = [user.rootFolderId, otherUser.rootFolderId];
    for (const { parentIndex, isShared, isTrashed } of nodes) {
      const id = randomUUID();
      await insertFolder(database, {
        id,
        name: id,
        parentId: entryIds[parentIndex % entryIds.length],
      });
      if (isShared) await otherUser.grantRole(id, user, 'viewer');
      if (isTrashed) await updateEntries(database, [id], { trashed_at: new Date() });
      entryIds.push(id);
    }
    return entryIds.sort();
  }

  await fc.assert(
    fc.asyncProperty(arbitraryTree, async (nodes) => {
      const entryIds = await insertTree(nodes);

      const rows = await database
        .selectFrom('entries')
        .select('id')
        .where(matchAnyId('id', entryIds))
        .where(matchVisibleEntries(user.id))
        .orderBy('id')
        .execute();

      const accesses = await listAccessible(database, user.id, entryIds);
      expect(rows).toEqual(accesses.map(({ entry }) => ({ id: entry.id })));
    }),
    { numRuns: 30 },
  );
});
