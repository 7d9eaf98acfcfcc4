import { readdir } from 'node:fs/promises';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { convertFile } from '@hayloft/dev/testing/jobs';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { conversionJob } from './conversionJob';

const server = await setUpTestServer({ jobQueues: ['conversion'] });
const { pool, contentStore } = server.context;
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function uploadAndConvert(name, content: string | Buffer = 'a,b\n1,2\n') {
  return convertFile(user, (await user.createFile(name, { content })).id);
}

describe('the result', () => {
  it('is a suite file next to the original, for an extension in any letter case', async () => {
    const job = await uploadAndConvert('Prices.CSV');

    expect(await user.listEntries()).toMatchObject([
      { id: job.sourceFileId, name: 'Prices.CSV' },
      { id: job.resultFileId, name: 'Prices.hsheet', mime: 'application/vnd.hayloft.spreadsheet' },
    ]);
  });

  it('gets a number when its name is taken', async () => {
    await user.createFile('prices.hsheet');

    const job = await uploadAndConvert('prices.csv');

    expect((await user.getEntry(job.resultFileId)).name).toBe('prices (1).hsheet');
  });

  it('keeps a name of 255 characters within the limit', async () => {
    const job = await uploadAndConvert(`${'x'.repeat(251)}.csv`);

    expect((await user.getEntry(job.resultFileId)).name).toBe(`${'x'.repeat(248)}.hsheet`);
  });

  it('is created once for two simultaneous requests', async () => {
    const file = await user.createFile('prices.csv');

    await Promise.all([convertFile(user, file.id), convertFile(user, file.id)]);

    expect(await user.listNames()).toEqual(['prices.csv', 'prices.hsheet']);
  });

  it('completes a job that runs again after its commit, even without the original', async () => {
    const job = await uploadAndConvert('prices.csv');
    await user.trashEntry(job.sourceFileId);
    await pool.query(`update conversion_jobs set status = 'running' where id = $1`, [job.id]);

    await conversionJob.run(server.context, { jobId: job.id });

    expect((await user.http.get(`/jobs/${job.id}`)).data).toEqual(job);
    expect(await user.listNames()).toEqual(['prices.hsheet']);
  });
});

describe('a failure', () => {
  it.each([
    ['empty.docx', 'is empty'],
    ['random.xlsx', 'is damaged'],
    ['text.docx', 'is damaged'],
    ['text.xlsx', 'is damaged'],
    ['truncated.docx', 'is damaged'],
    ['truncated.xls', 'is damaged'],
    ['password.docx', 'is password-protected'],
    ['password.ods', 'is password-protected'],
    ['password.xls', 'is password-protected'],
  ])('says that %s %s', async (name, expectedCause) => {
    const job = await uploadAndConvert(name, readFixture(`invalid/${name}`));

    expect(job).toMatchObject({
      status: 'failed',
      resultFileId: null,
      error: expect.stringContaining(expectedCause),
    });
  });

  it.each([
    ['sample.odt', 'budget.ods'],
    ['sample.xlsx', 'report.docx'],
    ['sample.xls', 'report.doc'],
    ['sample.doc', 'budget.xls'],
  ])('says that %s, renamed to %s, has another type', async (fixtureName, name) => {
    const job = await uploadAndConvert(name, readFixture(`formats/${fixtureName}`));

    expect(job.error).toContain("isn't the type of file that its name says");
  });

  it('is final after repeated interruptions', async () => {
    const job = await uploadAndConvert('empty.docx', '');
    await pool.query(
      `update conversion_jobs set status = 'running', attempt_count = 4 where id = $1`,
      [job.id],
    );

    await conversionJob.run(server.context, { jobId: job.id });

    expect((await user.http.get(`/jobs/${job.id}`)).data.error).toContain('stopped several times');
  });
});

describe('a file that LibreOffice cannot load', () => {
  let owner, job;

  beforeAll(async () => {
    owner = await createTestUser(server);
    const file = await owner.createFile('notes.odt', {
      content: readFixture('invalid/truncated.odt'),
    });
    job = await convertFile(owner, file.id);
  });

  it('is reported as damaged', () => {
    expect(job.error).toContain('is damaged');
  });

  it('adds no entry', async () => {
    expect(await owner.listNames()).toEqual(['notes.odt']);
  });

  it('leaves no temporary file', async () => {
    expect(await readdir(contentStore.temporaryDirectory)).toEqual([]);
  });
});

describe('POST /convert', () => {
  it.each(['scan.pdf', 'slides.pptx', 'slides.odp', 'report.hdoc', 'docx'])(
    'refuses a file named %s',
    async (name) => {
      const file = await user.createFile(name);

      expect((await user.http.post('/convert', { fileId: file.id })).status).toBe(422);
    },
  );

  it('refuses a folder that is named like a document', async () => {
    const folder = await user.createFolder('report.docx');

    expect((await user.http.post('/convert', { fileId: folder.id })).status).toBe(422);
  });

  it('names the size limit for a larger file', async () => {
    const file = await user.createFile('large.xlsx');
    await pool.query('update entries set size_bytes = 3e8 where id = $1', [file.id]);

    const { data } = await user.http.post('/convert', { fileId: file.id });

    expect(data).toEqual({ code: 'limit_exceeded', message: expect.stringContaining('200 MiB') });
  });

  it('refuses an editor of the file who has no role on its folder', async () => {
    const invitee = await createTestUser(server);
    const file = await user.createFile('prices.csv');
    await user.grantRole(file.id, invitee, 'editor');

    expect((await invitee.http.post('/convert', { fileId: file.id })).status).toBe(403);
  });
});
