import type { BaseFakes } from './BaseFakes';

export function createLockFakes(_base: BaseFakes) {
  return {};
}
