import { readFixture } from '@hayloft/dev/testing/fixtures';
import { convertFile, transcribeFile } from '@hayloft/dev/testing/jobs';
import { createShortRecording } from '@hayloft/dev/testing/recordings';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser, requireSuccess } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import fc from 'fast-check';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { isContentIndexed } from './repository';

const server = await setUpTestServer();
const { database, pool } = server.context;
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function searchNames(query, searchingUser = user) {
  const { entries } = requireSuccess(
    await searchingUser.http.get('/search', { params: { query } }),
  );
  return entries.map((entry) => entry.name);
}

async function waitUntilIndexed(file) {
  await waitUntil(() => isContentIndexed(database, file.storageKey), 50_000);
  return file;
}

async function createIndexedFile(name, content) {
  return waitUntilIndexed(await user.createFile(name, { content }));
}

it.each([
  ['sample.docx', 'lazy revenue'],
  ['sample.xlsx', '00123'],
])('finds %s by “%s”', async (name, query) => {
  await createIndexedFile(name, readFixture(`formats/${name}`));

  expect(await searchNames(query)).toEqual([name]);
});

it('finds a document that was uploaded while a program was missing', async () => {
  const { missingPrograms } = server.context;
  const reinstallPrograms = () => void Object.assign(server.context, { missingPrograms });
  onTestFinished(reinstallPrograms);
  server.context.missingPrograms = ['pdftotext'];
  await user.createFile('a.pdf', { content: readFixture('preview/lease.pdf') });
  const delayedJobIds = 'select id from graphile_worker.jobs where run_at > now()';
  await waitUntil(async () => (await pool.query(delayedJobIds)).rowCount > 0, 15_000);

  reinstallPrograms();
  await pool.query(`select graphile_worker.reschedule_jobs(array(${delayedJobIds}), now())`);

  await expect.poll(() => searchNames('lease'), { timeout: 30_000 }).toEqual(['a.pdf']);
});

it('finds a CSV file and the sheet that was converted from it', async () => {
  const file = await createIndexedFile('orders.csv', 'Item,Price\nWalnut shelf,12.50');
  const { resultFileId } = await convertFile(user, file.id);
  await waitUntilIndexed(await user.getEntry(resultFileId));

  expect(await searchNames('walnut 12.50')).toEqual(['orders.hsheet', 'orders.csv']);
});

it('finds a recording by what was said', async () => {
  const file = await user.createFile('memo.wav', { content: createShortRecording() });
  await transcribeFile(user, file.id);

  expect(await searchNames('kitchen renovation')).toEqual(['memo.wav']);
});

it.each([
  ['CREME brulee', true],
  ['electric', true],
  ['example.org', true],
  ['京都', true],
  ['electrician plumber', false],
  ['都東', false],
])('matches “%s”: %s', async (query, isMatch) => {
  await createIndexedFile('notes.txt', 'Crème brûlée for the electrician@example.org 東京都に行く');

  expect(await searchNames(query)).toEqual(isMatch ? ['notes.txt'] : []);
});

it('ranks a name match before a newer content match', async () => {
  await user.createFile('boiler.bin');
  await createIndexedFile('notes.txt', 'boiler');

  expect(await searchNames('boiler')).toEqual(['boiler.bin', 'notes.txt']);
});

it("does not find another user's text", async () => {
  await createIndexedFile('notes.txt', 'boiler');

  expect(await searchNames('boiler', await createTestUser(server))).toEqual([]);
});

it('searches the current version only', async () => {
  const file = await createIndexedFile('notes.txt', 'boiler');

  await waitUntilIndexed(await user.replaceContent(file, 'garden'));

  expect([await searchNames('boiler'), await searchNames('garden')]).toEqual([[], ['notes.txt']]);
});

it('indexes the start of a text with more different words than the limit', async () => {
  const words = Array.from({ length: 150_000 }, (_, index) => `word${index}`);

  await createIndexedFile('log.txt', words.join(' '));

  expect(await searchNames('word99999')).toEqual(['log.txt']);
});

it('deletes the words and the transcript of a purged file', async () => {
  const file = await createIndexedFile('notes.txt', 'boiler');
  await pool.query(
    `insert into transcription_jobs (entry_id, revision, duration_seconds, status, text) values ($1, $2, 1, 'done', 'boiler')`,
    [file.id, file.revision],
  );
  await user.trashEntry(file.id);

  requireSuccess(await user.http.post('/trash/purge', { fileIds: [file.id] }));

  await waitUntil(async () => !(await isContentIndexed(database, file.storageKey)));
  const { rows } = await pool.query('select from transcription_jobs where entry_id = $1', [
    file.id,
  ]);
  expect(rows).toEqual([]);
});

it('takes any query as text', async () => {
  const unit = fc.oneof(
    fc.constantFrom(..."'\\:*&|!()<>、 "),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (query) => {
      expect(await searchNames(query)).toEqual([]);
    }),
    { seed: 1, numRuns: 50 },
  );
});
