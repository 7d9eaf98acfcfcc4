import type { BaseFakes } from './BaseFakes';

export function createBackupFakes(_base: BaseFakes) {
  return {};
}
