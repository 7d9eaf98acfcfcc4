import { compareEntries } from '@hayloft/contract/sorting';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

async function listAllPages(user, params) {
  const { data } = await user.http.get(`/folders/${user.rootFolderId}/entries`, { params });
  return data.nextCursor
    ? [...data.entries, ...(await listAllPages(user, { ...params, cursor: data.nextCursor }))]
    : data.entries;
}

it('lists folders before files', async () => {
  const user = await createTestUser(server);
  await user.createFile('Ant.txt');
  await user.createFolder('Zoo');

  expect(await user.listNames()).toEqual(['Zoo', 'Ant.txt']);
});

it('lists names in natural order', async () => {
  const user = await createTestUser(server);
  for (const name of ['page10.txt', 'Page2.txt', 'Äpfel.txt']) await user.createFile(name);

  expect(await user.listNames()).toEqual(['Äpfel.txt', 'Page2.txt', 'page10.txt']);
});

it('returns every entry once and in the order of the app, for any sort order and page size', async () => {
  const user = await createTestUser(server);
  const fileArbitrary = fc.record({
    stem: fc.stringMatching(/^[abAé0-2_я]{1,4}$/),
    extension: fc.constantFrom('.txt', '.bin', '.zip'),
    content: fc.string({ maxLength: 3 }),
    day: fc.integer({ min: 1, max: 3 }),
  });
  const entries = [];
  for (const { stem, extension, content, day } of fc.sample(fileArbitrary, 30)) {
    entries.push(
      await user.createFile(stem + extension, { content, modifiedAt: `2026-01-0${day}T00:00:00Z` }),
    );
  }
  for (const name of ['f10', 'f9', 'F1']) entries.push(await user.createFolder(name));
  const orderArbitrary = fc.record({
    sortField: fc.constantFrom('name', 'modified', 'size', 'type'),
    sortDir: fc.constantFrom('asc', 'desc'),
  });

  await fc.assert(
    fc.asyncProperty(orderArbitrary, fc.integer({ min: 1, max: 35 }), async (order, limit) => {
      expect(await listAllPages(user, { ...order, limit })).toEqual(
        entries.toSorted((left, right) => compareEntries(left, right, order)),
      );
    }),
    { numRuns: 40 },
  );
});

it.each([
  ['limit=2001', 'limit: must be at most 2000'],
  ['cursor=invalid', 'cursor must be the nextCursor of a previous page'],
])('names the cause for the query %s', async (query, message) => {
  const user = await createTestUser(server);

  const response = await user.http.get(`/folders/${user.rootFolderId}/entries?${query}`);

  expect(response).toMatchObject({ status: 400, data: { message } });
});

it('forbids an HTTP cache to store a listing', async () => {
  const { http, rootFolderId } = await createTestUser(server);

  const { headers } = await http.get(`/folders/${rootFolderId}/entries`);

  expect(headers['cache-control']).toBe('no-store');
});
