import { hash } from 'node:crypto';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { fetchSignedUrl, getPageResourceUrl } from '@hayloft/dev/testing/previews';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { uninstallPrograms } from '@hayloft/dev/testing/uninstallPrograms';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const user = await createTestUser(server);

async function createPageUrl(name, content) {
  return fetchSignedUrl(user, (await user.createFile(name, { content })).id);
}

async function fetchPage(name, content) {
  return (await fetch(await createPageUrl(name, content))).text();
}

it.each([
  ['lease.PDF', 'preview/lease.pdf', 'Allotment 14, Mill Lane Gardens'],
  ['plan.hdoc', 'preview/garden-plan.odt', 'Four raised beds'],
  ['budget.hsheet', 'preview/household-budget.ods', '€1,180'],
  ['trip.hslides', 'preview/summer-trip.odp', 'Ten days in the Highlands'],
  ['trip.pptx', 'preview/summer-trip.pptx', 'Ten days in the Highlands'],
  ['report.docx', 'formats/sample.docx', 'Café résumé Übersicht'],
  ['prices.csv', 'csv/semicolon-deccomma-1252.csv', '<td>Café Müller</td>'],
])('shows the content of %s', async (name, fixturePath, expectedText) => {
  expect(await fetchPage(name, readFixture(fixturePath))).toContain(expectedText);
});

it.each([
  ['empty.docx', '', 'empty'],
  ['empty.pdf', '', 'empty'],
  ['random.xlsx', readFixture('invalid/random.xlsx'), 'damaged'],
  ['text.pdf', 'not a PDF', 'damaged'],
  ['quotes.csv', 'a,b\n"c,d', 'row 2'],
  ['password.pdf', readFixture('invalid/password.pdf'), 'password-protected'],
])('says why %s has no preview', async (name, content, expectedReason) => {
  const file = await user.createFile(name, { content });

  expect(await user.http.get(`/files/${file.id}/preview`)).toMatchObject({
    status: 422,
    data: { message: expect.stringContaining(expectedReason) },
  });
});

it('names a missing program', async () => {
  uninstallPrograms(server, ['pdfinfo']);
  const file = await user.createFile('lease.pdf', { content: readFixture('preview/lease.pdf') });

  expect(await user.http.get(`/files/${file.id}/preview`)).toMatchObject({
    status: 503,
    data: { message: expect.stringContaining("Poppler isn't installed") },
  });
});

it('answers 422 when the process that reads a CSV file crashes', async () => {
  const { execPath } = process;
  addTestCleanup(() => (process.execPath = execPath));
  // The program `false` exits with code 1.
  process.execPath = 'false';
  const file = await user.createFile('prices.csv');

  expect((await user.http.get(`/files/${file.id}/preview`)).status).toBe(422);
});

describe('a PDF', () => {
  let pageUrl;
  beforeAll(async () => {
    pageUrl = await createPageUrl('lease.pdf', readFixture('preview/lease.pdf'));
  });

  it('renders a later page on request', async () => {
    const response = await fetch(getPageResourceUrl(pageUrl, 'page-images/1'));

    const { width, height } = await sharp(await response.arrayBuffer()).metadata();
    expect(height).toBeGreaterThan(width);
  });

  it.each(['parts/2', 'page-images/2'])('answers 404 for %s, past the last page', async (path) => {
    expect((await fetch(getPageResourceUrl(pageUrl, path))).status).toBe(404);
  });
});

describe('a spreadsheet', () => {
  let html;
  beforeAll(async () => {
    const file = await user.createFile('stock.xlsx', {
      content: readFixture('preview/hidden-cells.xlsx'),
    });
    // The offline page holds every part.
    html = (await user.http.get(`/files/${file.id}/offline-preview/content`)).data;
  });

  it("has a tab for each visible sheet, in the file's order", () => {
    const names = [...html.matchAll(/<button role="tab".*?>(.*?)</g)].map((match) => match[1]);

    expect(names).toEqual(['Zebra &amp; Co', 'Apples']);
  });

  it.each(['hidden sheet', 'hidden row', 'hidden column', 'cell comment'])('omits a %s', (text) => {
    expect(html).not.toContain(text);
  });

  it('escapes markup in a cell', () => {
    expect(html).toContain('<td>&lt;b&gt;Hay&lt;/b&gt;</td>');
  });
});

describe('a text file', () => {
  const TEXT = 'Crème brûlée et café à volonté, préparés par la pâtissière.';

  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ])('is decoded from %s', async (_encoding, content) => {
    expect(await fetchPage('menu.txt', content)).toContain(TEXT);
  });

  it('says when it is empty', async () => {
    expect(await fetchPage('notes.txt', '')).toContain('This file is empty');
  });

  it('says when it is longer than the preview', async () => {
    expect(await fetchPage('server.log', 'line\n'.repeat(1e6))).toContain('The preview ends here');
  });
});

describe('the offline preview', () => {
  it.each([
    ['lease.pdf', '.html'],
    ['rotated.heic', '.jpg'],
  ])('of %s is described by its size and SHA-256', async (name, extension) => {
    const file = await user.createFile(name, { content: readFixture(`preview/${name}`) });
    const path = `/files/${file.id}/offline-preview`;

    const { data: bytes } = await user.http.get(`${path}/content`, { responseType: 'arraybuffer' });

    expect((await user.http.get(path)).data).toEqual({
      status: 'ready',
      sizeBytes: bytes.length,
      sha256: hash('sha256', bytes),
      extension,
    });
  });

  it.each(['damaged.pdf', 'backup.zip'])('of %s does not exist', async (name) => {
    const file = await user.createFile(name);

    expect((await user.http.get(`/files/${file.id}/offline-preview`)).data.status).toBe('none');
  });
});
