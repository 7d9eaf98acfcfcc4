import { MIB } from '@hayloft/contract/limits';
import type { FileSystem } from '@/platform/files';
import { UserFacingError } from '@/utils/errors';
import type { TransferOrigin } from './TransferScheduler';

/** Automatic downloads leave this much space for the queues and the system. */
const RESERVED_BYTES = 200 * MIB;

/** Throws unless `sizeBytes` fit. Only the user's own download may use RESERVED_BYTES. */
export async function requireFreeSpace(
  fileSystem: FileSystem,
  sizeBytes: number,
  origin: TransferOrigin,
): Promise<void> {
  const reservedBytes = origin === 'user' ? 0 : RESERVED_BYTES;
  if ((await fileSystem.getFreeBytes()) < sizeBytes + reservedBytes)
    throw new UserFacingError('Not enough free space on this phone');
}
