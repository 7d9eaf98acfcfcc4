import { lstatSync } from 'node:fs';
import { createTestDirectory } from '@hayloft/dev/testing/directoryTree';
import { expect, it, vi } from 'vitest';
import { scanSource } from './scanSource';

// ext4 cannot store these times, but Btrfs and ZFS can.
vi.mock('node:fs', { spy: true });

it.each(['0900-01-01T00:00:00Z', '+030828-09-14T00:00:00Z', 'invalid'])(
  'replaces the modification time %s with the Unix epoch',
  async (time) => {
    const sourceDirectory = await createTestDirectory({ 'a.bin': 'a' });
    const stats = Object.assign(lstatSync(`${sourceDirectory}/a.bin`), { mtime: new Date(time) });
    vi.mocked(lstatSync).mockReturnValueOnce(stats);

    const { files } = scanSource(sourceDirectory, () => {});

    expect(files).toMatchObject([{ name: 'a.bin', modifiedAt: new Date(0) }]);
  },
);
