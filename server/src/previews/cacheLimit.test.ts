import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, truncate, utimes, writeFile } from 'node:fs/promises';
import { GIB, MIB } from '@hayloft/contract/limits';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { fetchSignedUrl } from '@hayloft/dev/testing/previews';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { POLL_OPTIONS } from '@hayloft/dev/testing/waitUntil';
import { expect, it, vi } from 'vitest';
import { recordRendition } from './cacheLimit';
import { trimCacheJob } from './jobs';

// A job would render or evict between the steps of a test.
const server = await setUpTestServer({ jobQueues: [] });
const user = await createTestUser(server);
const { contentStore } = server.context;

function setFreeBytes(freeBytes) {
  vi.spyOn(contentStore, 'getDiskSpace').mockResolvedValue({ freeBytes, totalBytes: 100 * GIB });
}

/** Returns the directory of a sparse rendition. */
async function createRendition(sizeBytes, renderedAt) {
  const directory = contentStore.getDerivedDirectory(randomUUID());
  await mkdir(directory, { recursive: true });
  addTestCleanup(() => rm(directory, { recursive: true, force: true }));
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

it('evicts after a request has added a rendition', async () => {
  setFreeBytes(90 * GIB);
  const directory = await createRendition(GIB, '2020');
  setFreeBytes(2 * GIB);

  await fetchSignedUrl(user, (await user.createFile('notes.txt')).id);

  await expect.poll(() => existsSync(directory), POLL_OPTIONS).toBe(false);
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
