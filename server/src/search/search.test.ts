import { createEntryMatcher } from '@hayloft/contract/search';
import { createTestLabel, listAllNames } from '@hayloft/dev/testing/organization';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();

function searchNames(user, query) {
  return listAllNames(user, '/search', query);
}

describe('matching', () => {
  const names = [
    'Crème brûlée.md',
    'Tax return 2026.pdf',
    '東京の写真.jpg',
    'Отчёт.zip',
    '100%_a.zip',
  ];
  let user, files;

  beforeAll(async () => {
    user = await createTestUser(server);
    files = await Promise.all(
      names.map((name, index) =>
        user.createFile(name, { content: '', modifiedAt: `${2026 - index}-06-01T00:00:00Z` }),
      ),
    );
  });

  it.each([
    ['CREME', ['Crème brûlée.md']],
    ['2026 tax', ['Tax return 2026.pdf']],
    ['x', ['Tax return 2026.pdf']],
    ['京', ['東京の写真.jpg']],
    ['の写真', ['東京の写真.jpg']],
    ['ОТЧЕТ', ['Отчёт.zip']],
    ['%', ['100%_a.zip']],
    ['_', ['100%_a.zip']],
    ['\\', []],
    ['tax\0', ['Tax return 2026.pdf']],
    ['my files', []],
  ])('answers the query %j with %j', async (query, expectedNames) => {
    expect(await searchNames(user, { query })).toEqual(expectedNames);
  });

  it('filters by type', async () => {
    expect(await searchNames(user, { type: 'image' })).toEqual(['東京の写真.jpg']);
  });

  it('returns nothing for a type that no file has', async () => {
    expect(await searchNames(user, { type: 'presentation' })).toEqual([]);
  });

  it('filters by label', async () => {
    const label = await createTestLabel(user, 'Taxes', [files[1]]);

    expect(await searchNames(user, { labelId: label.id })).toEqual(['Tax return 2026.pdf']);
  });

  it('includes both ends of the modified range', async () => {
    const range = { modifiedFrom: files[2].modifiedAt, modifiedTo: files[1].modifiedAt };

    expect(await searchNames(user, range)).toEqual(names.slice(1, 3));
  });

  it('pages through the results, newest first', async () => {
    expect(await searchNames(user, { limit: 2 })).toEqual(names);
  });

  it('agrees with the matcher of the offline search', async () => {
    const fragment = fc
      .tuple(fc.constantFrom(...names), fc.nat(8), fc.nat(5))
      .map(([name, start, length]) => name.slice(start, start + length).toUpperCase());

    await fc.assert(
      fc.asyncProperty(fc.array(fragment, { maxLength: 2 }), async (fragments) => {
        const criteria = { query: fragments.join(' ') };
        const expectedNames = files.filter(createEntryMatcher(criteria)).map((file) => file.name);
        expect(await searchNames(user, criteria)).toEqual(expectedNames);
      }),
      { numRuns: 50 },
    );
  });

  it.each([
    ['a query of 256 characters', { query: 'a'.repeat(256) }],
    ['an unknown type', { type: 'unknown' }],
    ['an invalid date', { modifiedTo: 'soon' }],
    ['an invalid cursor', { cursor: 'x' }],
  ])('refuses %s', async (_description, params) => {
    expect((await user.http.get('/search', { params })).status).toBe(400);
  });
});

describe('visibility', () => {
  let owner, otherUser, folder, file;

  beforeEach(async () => {
    [owner, otherUser] = await Promise.all([createTestUser(server), createTestUser(server)]);
    folder = await owner.createFolder('Private');
    file = await owner.createFile('diary.bin', { parentId: folder.id });
  });

  it("finds nothing of another user's", async () => {
    expect(await searchNames(otherUser, {})).toEqual([]);
  });

  it('names the folder of a result', async () => {
    const { data } = await owner.http.get('/search?query=diary');

    expect(data.folders).toEqual([{ id: folder.id, name: 'Private' }]);
  });

  it('does not name the folder of a file that is shared on its own', async () => {
    await owner.grantRole(file.id, otherUser, 'viewer');

    const { data } = await otherUser.http.get('/search?query=diary');

    expect(data).toMatchObject({ entries: [{ id: file.id, parentId: null }], folders: [] });
  });

  it("does not filter shared files by their owner's label", async () => {
    await owner.grantRole(folder.id, otherUser, 'viewer');
    const label = await createTestLabel(owner, 'Secret', [file]);

    expect(await searchNames(otherUser, { labelId: label.id })).toEqual([]);
  });

  it('omits the contents of a trashed folder', async () => {
    await owner.trashEntry(folder.id);

    expect(await searchNames(owner, { query: 'diary' })).toEqual([]);
  });

  it('finds a file under its new name', async () => {
    await owner.http.patch(`/files/${file.id}`, { name: 'Journal.bin' });

    expect(await searchNames(owner, { query: 'journal' })).toEqual(['Journal.bin']);
  });

  it('finds own and shared files behind many newer matches that are hidden', async () => {
    await owner.grantRole(folder.id, otherUser, 'viewer');
    await owner.grantRole((await owner.createFile('diary shared.bin')).id, otherUser, 'viewer');
    const ownFolder = await otherUser.createFolder('Own');
    await otherUser.createFile('diary own.bin', { parentId: ownFolder.id });
    for (let index = 0; index < 10; index++) await owner.createFile(`diary ${index}.bin`);

    expect(await searchNames(otherUser, { query: 'diary', limit: 3 })).toEqual([
      'diary own.bin',
      'diary shared.bin',
      'diary.bin',
    ]);
  });
});
