import { readFixture } from '@hayloft/dev/testing/fixtures';
import { convertFile, transcribeFile } from '@hayloft/dev/testing/jobs';
import { listAllNames } from '@hayloft/dev/testing/organization';
import { createShortRecording } from '@hayloft/dev/testing/recordings';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { uninstallPrograms } from '@hayloft/dev/testing/uninstallPrograms';
import { POLL_OPTIONS, waitUntil } from '@hayloft/dev/testing/waitUntil';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { JOB_QUEUES } from '../jobs/types';
import { isContentIndexed } from './repository';

const server = await setUpTestServer({ jobQueues: [...JOB_QUEUES] });
const { database, pool } = server.context;
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function searchNames(query, parameters = {}) {
  return listAllNames(user, '/search', { query, ...parameters });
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
  ['sample.csv', 'müller 00123'],
])('finds %s by “%s”', async (name, query) => {
  await createIndexedFile(name, readFixture(`formats/${name}`));

  expect(await searchNames(query)).toEqual([name]);
});

it('finds a document that was uploaded while a program was missing', async () => {
  const delayedJobsQuery = 'select id from graphile_worker.jobs where run_at > now()';
  const reinstallPrograms = uninstallPrograms(server, ['pdftotext']);
  const file = await user.createFile('a.pdf', { content: readFixture('preview/lease.pdf') });
  await waitUntil(async () => (await pool.query(delayedJobsQuery)).rowCount > 0);

  reinstallPrograms();
  await pool.query(`select graphile_worker.reschedule_jobs(array(${delayedJobsQuery}), now())`);
  // A new job wakes the worker, which would otherwise wait for its next poll.
  await user.createFile('other.txt');
  await waitUntilIndexed(file);

  expect(await searchNames('lease')).toEqual(['a.pdf']);
});

it('finds the sheet that a conversion created', async () => {
  const file = await user.createFile('orders.csv', { content: 'Item,Price\nWalnut shelf,12.50' });

  const { resultFileId } = await convertFile(user, file.id);
  await waitUntilIndexed(await user.getEntry(resultFileId));

  expect(await searchNames('walnut 12.50')).toContain('orders.hsheet');
});

it('finds a recording by what was said', async () => {
  const file = await user.createFile('memo.wav', { content: createShortRecording() });

  await transcribeFile(user, file.id);

  expect(await searchNames('kitchen renovation')).toEqual(['memo.wav']);
});

describe('a text in several scripts', () => {
  beforeEach(async () => {
    await createIndexedFile(
      'notes.txt',
      'Crème brûlée for the electrician@example.org 東京都に行く',
    );
  });

  it.each(['CREME brulee', 'electric', 'example.org', '京都'])('matches “%s”', async (query) => {
    expect(await searchNames(query)).toEqual(['notes.txt']);
  });

  it.each(['electrician plumber', '都東'])('does not match “%s”', async (query) => {
    expect(await searchNames(query)).toEqual([]);
  });
});

it.each([1, 2, 3])(
  'lists name matches before newer content matches, in pages of %i',
  async (limit) => {
    await createIndexedFile('Boiler.txt', 'The boiler is in the cellar.');
    await createIndexedFile('Chores.txt', 'Bleed the boiler.');
    await createIndexedFile('Calls.txt', 'Ask the plumber about the boiler.');

    expect(await searchNames('boiler', { limit })).toEqual([
      'Boiler.txt',
      'Calls.txt',
      'Chores.txt',
    ]);
  },
);

it('applies the filters to content matches', async () => {
  await createIndexedFile('notes.txt', 'boiler');

  expect(await searchNames('boiler', { type: 'pdf' })).toEqual([]);
});

it("does not find another user's text", async () => {
  await createIndexedFile('notes.txt', 'boiler');
  const otherUser = await createTestUser(server);

  expect(await listAllNames(otherUser, '/search', { query: 'boiler' })).toEqual([]);
});

it('searches the current version only', async () => {
  const file = await createIndexedFile('notes.txt', 'boiler');

  await waitUntilIndexed(await user.replaceContent(file, 'garden'));

  expect(await searchNames('garden')).toEqual(['notes.txt']);
  expect(await searchNames('boiler')).toEqual([]);
});

it('indexes the start of a text with more different words than the limit', async () => {
  const words = Array.from({ length: 150_000 }, (_, index) => `word${index}`);

  await createIndexedFile('log.txt', words.join(' '));

  expect(await searchNames('word99999')).toEqual(['log.txt']);
});

describe('purging a file', () => {
  async function purgeFile(file) {
    await user.trashEntry(file.id);
    await user.http.post('/trash/purge', { fileIds: [file.id] });
  }

  it('deletes its words', async () => {
    const file = await createIndexedFile('notes.txt', 'boiler');

    await purgeFile(file);

    await expect.poll(() => isContentIndexed(database, file.storageKey), POLL_OPTIONS).toBe(false);
  });

  it('deletes its transcript', async () => {
    const file = await user.createFile('memo.wav');
    await pool.query(
      `insert into transcription_jobs (entry_id, revision, duration_seconds, status, text)
       values ($1, $2, 1, 'done', 'boiler')`,
      [file.id, file.revision],
    );

    await purgeFile(file);

    await expect
      .poll(
        () => pool.query('select from transcription_jobs where entry_id = $1', [file.id]),
        POLL_OPTIONS,
      )
      .toMatchObject({ rowCount: 0 });
  });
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
    { numRuns: 50 },
  );
});
