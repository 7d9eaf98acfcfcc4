import { MIB } from '@hayloft/contract/limits';
import type { FileSystem } from '@/platform/files';
import { UserFacingError } from '@/utils/errors';

/** Automatic downloads leave this much space for the queues and the system. */
const RESERVED_BYTES = 200 * MIB;

/** Throws unless RESERVED_BYTES stay free after `sizeBytes` are written. */
export async function requireFreeSpace(fileSystem: FileSystem, sizeBytes: number): Promise<void> {
  if ((await fileSystem.getFreeBytes()) < sizeBytes + RESERVED_BYTES)
    throw new UserFacingError('Not enough free space on this phone');
}
