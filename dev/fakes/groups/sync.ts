import type { BaseFakes } from './BaseFakes';

export function createSyncFakes(_base: BaseFakes) {
  return {};
}
