import { FakeDirectoryAccess } from '../FakeDirectoryAccess';
import type { BaseFakes } from './BaseFakes';

export function createSyncFakes({ fileSystem, clock }: BaseFakes) {
  return { directoryAccess: new FakeDirectoryAccess(fileSystem, clock) };
}
