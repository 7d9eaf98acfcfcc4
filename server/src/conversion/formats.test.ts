import { readFixture } from '@hayloft/dev/testing/fixtures';
import { convertFile } from '@hayloft/dev/testing/jobs';
import { readPackageFile, readSheetRows } from '@hayloft/dev/testing/openDocument';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeAll, describe, expect, it } from 'vitest';

const user = await createTestUser(await setUpTestServer({ jobQueues: ['conversion'] }));

/** Returns the content of the suite file. */
async function convertContent(name, content) {
  const job = await convertFile(user, (await user.createFile(name, { content })).id);
  if (job.error) throw new Error(`Conversion of ${name} failed: ${job.error}`);
  return user.downloadContent(job.resultFileId);
}

describe.each(['sample.docx', 'sample.odt', 'sample.rtf', 'sample.doc'])('%s', (name) => {
  let result;

  beforeAll(async () => {
    result = await convertContent(name, readFixture(`formats/${name}`));
  });

  it('becomes an OpenDocument text', () => {
    expect(readPackageFile(result, 'mimetype')).toBe('application/vnd.oasis.opendocument.text');
  });

  it('keeps its text', () => {
    const text = readPackageFile(result, 'content.xml').replace(/<.*?>/g, '');

    expect(text).toContain('Café résumé Übersicht 東京. The quick brown fox');
  });

  it('keeps its image', () => {
    expect(readPackageFile(result, 'content.xml')).toContain('xlink:href="Pictures/');
  });
});

describe.each([
  'sample.xlsx',
  'sample.xlsm',
  'sample.xltx',
  'sample.xltm',
  'sample.xls',
  'sample.xlt',
  'sample.ods',
  'sample.ots',
])('%s', (name) => {
  let result;

  beforeAll(async () => {
    result = await convertContent(name, readFixture(`formats/${name}`));
  });

  it('becomes an OpenDocument spreadsheet', () => {
    expect(readPackageFile(result, 'mimetype')).toBe(
      'application/vnd.oasis.opendocument.spreadsheet',
    );
  });

  it('keeps the values and types of its cells', () => {
    const cells = readSheetRows(result)[1].slice(0, 5);

    expect(cells).toEqual(['Café', '00123', 1234.5, new Date('2021-03-15'), 0.256]);
  });

  it('keeps a sheet after the first', () => {
    expect(readPackageFile(result, 'content.xml')).toContain('table:name="Wide"');
  });
});

describe('a CSV file', () => {
  it('keeps the values and types of its cells', async () => {
    const result = await convertContent('prices.csv', readFixture('formats/sample.csv'));

    expect(readSheetRows(result)[1].slice(0, 4)).toEqual(['Café Müller', '00123', 1234.56, '=1+1']);
  });

  it('gets a warning when its encoding had to be guessed', async () => {
    const content = readFixture('csv/semicolon-deccomma-1252.csv');
    const file = await user.createFile('export.csv', { content });

    const job = await convertFile(user, file.id);

    expect(job).toMatchObject({ status: 'done', warning: expect.stringContaining('windows-1252') });
  });
});

it.each([
  ['an HTML table', '<html><table><tr><td>Tea</td><td>2</td></tr></table></html>'],
  ['tab-separated text', 'Tea\t2\n'],
])('converts %s that is named export.xls', async (_description, content) => {
  const result = await convertContent('export.xls', content);

  expect(readSheetRows(result)[0]).toEqual(['Tea', 2]);
});
