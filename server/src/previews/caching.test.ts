import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, truncate, utimes, writeFile } from 'node:fs/promises';
import { GIB, MIB } from '@hayloft/contract/limits';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { fetchSignedUrl, getPageResourceUrl } from '@hayloft/dev/testing/previews';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { describe, expect, it, vi } from 'vitest';
import { recordRendition } from './cacheLimit';
import { trimCacheJob } from './jobs';

const server = await setUpTestServer();
const user = await createTestUser(server);

/** Returns a function that reinstalls the programs. */
function uninstallPrograms() {
  const { missingPrograms } = server.context;
  server.context.missingPrograms = ['soffice', 'pdfinfo', 'pdftoppm', 'pdftotext'];
  const reinstallPrograms = () => void Object.assign(server.context, { missingPrograms });
  addTestCleanup(reinstallPrograms);
  return reinstallPrograms;
}

function waitForPreviewJobs() {
  const query = "select from graphile_worker.jobs where task_identifier like 'render%'";
  return waitUntil(async () => (await server.context.pool.query(query)).rowCount === 0, 50_000);
}

function createPdf() {
  return user.createFile('lease.pdf', { content: readFixture('preview/lease.pdf') });
}

it('serves the first page of a pre-rendered document without a program, after a rename', async () => {
  const file = await user.createFile('plan.odt', {
    content: readFixture('preview/garden-plan.odt'),
  });
  await waitForPreviewJobs();
  uninstallPrograms();
  await user.http.patch(`/files/${file.id}`, { name: 'garden.odt' });

  const url = await fetchSignedUrl(user, file.id);

  expect(await (await fetch(url)).text()).toContain('Garden plan');
  expect((await fetch(getPageResourceUrl(url, 'page-images/0'))).status).toBe(200);
});

it('renders replaced content anew', async () => {
  const file = await user.createFile('notes.txt', { content: 'first draft' });
  await fetchSignedUrl(user, file.id);

  await user.replaceContent(file, 'second draft');

  expect(await (await fetch(await fetchSignedUrl(user, file.id))).text()).toContain('second draft');
});

it('names a missing program', async () => {
  uninstallPrograms();
  const file = await createPdf();

  expect(await user.http.get(`/files/${file.id}/preview`)).toMatchObject({
    status: 503,
    data: { message: expect.stringContaining("Poppler isn't installed") },
  });
});

it('renders a file that was uploaded while a program was missing', async () => {
  const reinstallPrograms = uninstallPrograms();
  const file = await createPdf();
  await waitForPreviewJobs();

  reinstallPrograms();

  expect((await user.http.get(`/files/${file.id}/thumbnail`)).status).toBe(200);
});

it('answers 422 when the process that reads a CSV file crashes', async () => {
  const { execPath } = process;
  addTestCleanup(() => void Object.assign(process, { execPath }));
  process.execPath = 'false';
  const file = await user.createFile('prices.csv');

  expect((await user.http.get(`/files/${file.id}/preview`)).status).toBe(422);
});

describe('the size limit', () => {
  const { contentStore } = server.context;

  function setFreeBytes(freeBytes) {
    const spy = vi.spyOn(contentStore, 'getDiskSpace');
    spy.mockResolvedValue({ freeBytes, totalBytes: 100 * GIB });
    addTestCleanup(() => void spy.mockRestore());
  }

  /** Returns the directory of a sparse rendition. */
  async function createRendition(sizeBytes, renderedAt) {
    const directory = contentStore.getDerivedDirectory(randomUUID());
    await mkdir(directory, { recursive: true });
    await writeFile(`${directory}/document.pdf`, '');
    await truncate(`${directory}/document.pdf`, sizeBytes);
    await utimes(directory, new Date(renderedAt), new Date(renderedAt));
    await recordRendition(server.context, `${directory}/document.pdf`);
    return directory;
  }

  it('evicts only the oldest renditions when uploads have reduced the free space', async () => {
    setFreeBytes(90 * GIB);
    const directories = [await createRendition(GIB, '2020'), await createRendition(MIB, '2021')];
    setFreeBytes(2 * GIB);

    await trimCacheJob.run(server.context, {});

    expect(directories.map(existsSync)).toEqual([false, true]);
  });

  it('evicts after a render', async () => {
    setFreeBytes(90 * GIB);
    const directory = await createRendition(GIB, '2020');
    setFreeBytes(2 * GIB);

    await fetchSignedUrl(user, (await user.createFile('notes.txt')).id);

    await expect.poll(() => existsSync(directory), { timeout: 10_000 }).toBe(false);
  });

  it('keeps the renditions of a file that is being viewed', async () => {
    const file = await user.createFile('notes.txt');
    await fetchSignedUrl(user, file.id);
    await createRendition(GIB, '2100');
    setFreeBytes(2 * GIB);

    await trimCacheJob.run(server.context, {});

    expect(existsSync(contentStore.getDerivedDirectory(file.storageKey))).toBe(true);
  });

  it('refuses to render on a nearly full disk', async () => {
    const file = await user.createFile('notes.txt');
    setFreeBytes(100 * MIB);

    expect((await user.http.get(`/files/${file.id}/preview`)).data.code).toBe('storage_full');
  });

  it('renders a refused file as soon as there is free space', async () => {
    const file = await user.createFile('notes.txt');
    setFreeBytes(100 * MIB);
    await user.http.get(`/files/${file.id}/preview`);

    setFreeBytes(2 * GIB);

    expect((await user.http.get(`/files/${file.id}/preview`)).status).toBe(200);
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

it.each(['thumbnail', 'jpeg', 'offline-preview', 'offline-preview/content'])(
  'hides the %s of a file from another user',
  async (path) => {
    const file = await user.createFile('scan.tiff');
    const otherUser = await createTestUser(server);

    expect((await otherUser.http.get(`/files/${file.id}/${path}`)).status).toBe(404);
  },
);
