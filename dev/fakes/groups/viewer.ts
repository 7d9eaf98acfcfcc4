import type { BaseFakes } from './BaseFakes';

export function createViewerFakes(_base: BaseFakes) {
  return {};
}
