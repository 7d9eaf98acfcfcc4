import type { BaseFakes } from './BaseFakes';

export function createOfflineFakes(_base: BaseFakes) {
  return {};
}
