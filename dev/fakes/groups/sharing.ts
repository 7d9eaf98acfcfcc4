import type { BaseFakes } from './BaseFakes';

export function createSharingFakes(_base: BaseFakes) {
  return {};
}
