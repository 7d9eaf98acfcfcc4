import { hash, randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { MIB } from '@hayloft/contract/limits';
import { createTestDirectory } from '@hayloft/dev/testing/directoryTree';
import { expect, it } from 'vitest';
import { computeSha256 } from './files';

it.each([0, 1, MIB - 1, MIB, MIB + 1])('hashes a file of %i bytes', async (sizeBytes) => {
  const content = randomBytes(sizeBytes);
  const filePath = `${await createTestDirectory()}/a.bin`;
  await writeFile(filePath, content);

  expect(await computeSha256(filePath)).toBe(hash('sha256', content));
});
