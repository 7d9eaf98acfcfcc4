import { readdir } from 'node:fs/promises';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { convertFile, waitForJob } from '@hayloft/dev/testing/jobs';
import { readPackageFile, readSheetRows } from '@hayloft/dev/testing/openDocument';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';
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

async function downloadConverted(name, content) {
  const job = await uploadAndConvert(name, content);
  expect(job).toMatchObject({ status: 'done', error: null });
  return user.downloadContent(job.resultFileId);
}

describe('content', () => {
  it.each(['docx', 'odt', 'rtf', 'doc'])(
    'keeps the text and the image of .%s',
    async (extension) => {
      const result = await downloadConverted(
        `report.${extension}`,
        readFixture(`formats/sample.${extension}`),
      );

      const xml = readPackageFile(result, 'content.xml');
      expect(readPackageFile(result, 'mimetype')).toBe('application/vnd.oasis.opendocument.text');
      expect(xml.replace(/<.*?>/g, '')).toContain(
        'Café résumé Übersicht 東京. The quick brown fox',
      );
      expect(xml).toContain('xlink:href="Pictures/');
    },
  );

  it.each(['xlsx', 'xlsm', 'xltx', 'xltm', 'xls', 'xlt', 'ods', 'ots'])(
    'keeps the cells and the sheets of .%s',
    async (extension) => {
      const result = await downloadConverted(
        `budget.${extension}`,
        readFixture(`formats/sample.${extension}`),
      );

      expect(readPackageFile(result, 'mimetype')).toBe(
        'application/vnd.oasis.opendocument.spreadsheet',
      );
      expect(readSheetRows(result)[1].slice(0, 5)).toEqual([
        'Café',
        '00123',
        1234.5,
        new Date('2021-03-15'),
        0.256,
      ]);
      expect(readPackageFile(result, 'content.xml')).toContain('table:name="Wide"');
    },
  );

  it('keeps the cells of .csv', async () => {
    const result = await downloadConverted('prices.csv', readFixture('formats/sample.csv'));

    expect(readSheetRows(result)[1].slice(0, 4)).toEqual(['Café Müller', '00123', 1234.56, '=1+1']);
  });

  it('warns when it had to guess the encoding of a .csv', async () => {
    const job = await uploadAndConvert(
      'prices.csv',
      readFixture('csv/semicolon-deccomma-1252.csv'),
    );

    expect(job).toMatchObject({ status: 'done', warning: expect.stringContaining('windows-1252') });
  });

  it.each([
    ['an HTML table', 'export.xls', '<html><table><tr><td>Tea</td><td>2</td></tr></table></html>'],
    ['tab-separated text', 'export.xls', 'Tea\t2\n'],
  ])('converts %s that is named %s', async (_, name, content) => {
    expect(readSheetRows(await downloadConverted(name, content))[0]).toEqual(['Tea', 2]);
  });
});

describe('result', () => {
  it('is a suite file next to the original, for an extension in any letter case', async () => {
    const job = await uploadAndConvert('Prices.CSV');

    expect(await user.listEntries()).toMatchObject([
      { id: job.sourceFileId, name: 'Prices.CSV' },
      { id: job.resultFileId, name: 'Prices.hsheet', mime: 'application/vnd.hayloft.spreadsheet' },
    ]);
  });

  it('gets a number when its name is taken', async () => {
    const { sourceFileId } = await uploadAndConvert('prices.csv');

    const job = await convertFile(user, sourceFileId);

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

  it('is created once when the job runs again after its commit', async () => {
    const job = await uploadAndConvert('prices.csv');
    await pool.query(`update conversion_jobs set status = 'running' where id = $1`, [job.id]);

    await conversionJob.run(server.context, { jobId: job.id });

    expect(await waitForJob(user, { ...job, status: 'running' })).toEqual(job);
    expect(await user.listNames()).toEqual(['prices.csv', 'prices.hsheet']);
  });
});

describe('failure', () => {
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

  it('leaves no entry and no temporary file', async () => {
    await uploadAndConvert('notes.odt', readFixture('invalid/truncated.odt'));

    expect(await user.listNames()).toEqual(['notes.odt']);
    expect(await readdir(contentStore.temporaryDirectory)).toEqual([]);
  });

  it('is final after repeated interruptions', async () => {
    const job = await uploadAndConvert('prices.csv', '');
    await pool.query(
      `update conversion_jobs set status = 'running', attempt_count = 4 where id = $1`,
      [job.id],
    );

    await conversionJob.run(server.context, { jobId: job.id });

    expect((await user.http.get(`/jobs/${job.id}`)).data.error).toContain('stopped several times');
  });
});

describe('refusal', () => {
  it.each(['scan.pdf', 'slides.pptx', 'slides.odp', 'report.hdoc', 'docx'])(
    'applies to %s',
    async (name) => {
      const file = await user.createFile(name);

      expect((await user.http.post('/convert', { fileId: file.id })).status).toBe(422);
    },
  );

  it('applies to a folder that is named like a document', async () => {
    const folder = await user.createFolder('report.docx');

    expect((await user.http.post('/convert', { fileId: folder.id })).status).toBe(422);
  });

  it('names the size limit', async () => {
    const file = await user.createFile('large.xlsx');
    await pool.query('update entries set size_bytes = 3e8 where id = $1', [file.id]);

    const { data } = await user.http.post('/convert', { fileId: file.id });

    expect(data).toEqual({ code: 'limit_exceeded', message: expect.stringContaining('200 MiB') });
  });

  it.each([
    ['commenter', 'folder'],
    ['editor', 'file'],
  ])('applies to the role %s on the %s', async (role, target) => {
    const invitee = await createTestUser(server);
    const folder = await user.createFolder('Shared');
    const file = await user.createFile('prices.csv', { parentId: folder.id });
    await user.grantRole({ folder, file }[target].id, invitee, role);

    expect((await invitee.http.post('/convert', { fileId: file.id })).status).toBe(403);
  });

  it("hides another user's file and job", async () => {
    const job = await uploadAndConvert('prices.csv');
    const otherUser = await createTestUser(server);

    expect((await otherUser.http.post('/convert', { fileId: job.sourceFileId })).status).toBe(404);
    expect((await otherUser.http.get(`/jobs/${job.id}`)).status).toBe(404);
  });
});
