import { hash, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { waitForJob } from '@hayloft/dev/testing/jobs';
import { requireSuccess, type TestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { parseConfig } from '@hayloft/server/config';
import { closeContext, openContext } from '@hayloft/server/context';
import { removeOrphanedContent } from '@hayloft/server/maintenance/orphanedContent';
import { isAxiosError } from 'axios';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { shouldRunWith } from './support/programs';
import { startServerProcess } from './support/ServerProcess';

const ROUND_COUNT = Number(process.env.CRASH_ROUNDS ?? 3);
const TIMEOUT_MS = 60_000 + ROUND_COUNT * 20_000;

/** The times from the first completed move to SIGKILL. */
const WRITE_DELAYS_MS = fc.sample(fc.noBias(fc.integer({ min: 50, max: 600 })), ROUND_COUNT);

/** The times from the start of a conversion to SIGKILL. With 200 rounds, they pass its commit. */
const CONVERSION_DELAYS_MS = Array.from(
  { length: Math.ceil(ROUND_COUNT / 10) },
  (_, index) => index * 150,
);

/** Writes until the server stops answering. Returns what the server acknowledged, by file id. */
async function writeUntilCrash(user: TestUser, parentId: string, destinationId: string) {
  const acknowledgedFiles = new Map<string, { sha256: string; parentId?: string }>();
  const sentHashes = new Set<string>();

  function createUpload(sizeBytes: number) {
    const content = randomBytes(sizeBytes);
    sentHashes.add(hash('sha256', content));
    return { name: `${randomUUID()}.bin`, parentId, content };
  }

  async function uploadAndMove(sizeBytes: number) {
    const { entry, sha256 } = requireSuccess(await user.sendUpload(createUpload(sizeBytes)));
    acknowledgedFiles.set(entry.id, { sha256 });
    requireSuccess(await user.http.post('/files/move', { fileIds: [entry.id], destinationId }));
    acknowledgedFiles.set(entry.id, { sha256, parentId: destinationId });
  }

  async function uploadBatch() {
    const { receipts } = requireSuccess(
      await user.sendBatch([100, 2000, 30_000].map(createUpload)),
    );
    for (const { entry, sha256 } of receipts) acknowledgedFiles.set(entry.id, { sha256, parentId });
  }

  async function repeatWrite(runWrite: () => Promise<void>) {
    try {
      for (;;) await runWrite();
    } catch (error) {
      if (!isAxiosError(error)) throw error;
    }
  }

  await Promise.all(
    [() => uploadAndMove(1000), () => uploadAndMove(1_000_000), uploadBatch].map(repeatWrite),
  );
  return { acknowledgedFiles, sentHashes };
}

it(
  `keeps every acknowledged write, and nothing partial, through ${ROUND_COUNT} crashes`,
  { timeout: TIMEOUT_MS },
  async () => {
    const server = await startServerProcess();
    const user = await server.addUser();

    for (const delayMs of WRITE_DELAYS_MS) {
      const source = await user.createFolder(randomUUID());
      const destination = await user.createFolder(randomUUID());
      const writes = writeUntilCrash(user, source.id, destination.id);
      await waitUntil(async () => (await user.listEntries(destination.id)).length > 0);

      await delay(delayMs);
      await server.stop('SIGKILL');
      const { acknowledgedFiles, sentHashes } = await writes;
      await server.start();

      const entries = [
        ...(await user.listEntries(source.id)),
        ...(await user.listEntries(destination.id)),
      ];
      expect(Object.fromEntries(entries.map((entry) => [entry.id, entry]))).toMatchObject(
        Object.fromEntries(acknowledgedFiles),
      );
      expect(entries.filter((entry) => !sentHashes.has(entry.sha256))).toEqual([]);
    }

    const context = await openContext(parseConfig(server.environment));
    await removeOrphanedContent(context, 0).finally(() => closeContext(context));
    expect((await server.runAdminCommand(['verify'])).stdout).toMatch(
      /^All [1-9]\d* stored files match their hashes$/,
    );
  },
);

it.runIf(shouldRunWith('bwrap', '--unshare-all', '--dev-bind', '/', '/', 'true'))(
  'finishes an interrupted conversion exactly once',
  { timeout: TIMEOUT_MS },
  async () => {
    const server = await startServerProcess();
    const user = await server.addUser();

    for (const delayMs of CONVERSION_DELAYS_MS) {
      const folder = await user.createFolder(randomUUID());
      const file = await user.createFile('report.rtf', {
        parentId: folder.id,
        content: readFixture('formats/sample.rtf'),
      });
      const { data: job } = await user.http.post('/convert', { fileId: file.id });
      await waitUntil(
        async () => (await user.http.get(`/jobs/${job.id}`)).data.status !== 'queued',
      );

      await delay(delayMs);
      await server.stop('SIGKILL');
      await server.start();

      expect((await waitForJob(user, job)).status).toBe('done');
      expect(await user.listNames(folder.id)).toEqual(['report.hdoc', 'report.rtf']);
    }
  },
);
