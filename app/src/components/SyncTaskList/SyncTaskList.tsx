import type { ReactElement } from 'react';

export function SyncTaskList(): ReactElement | null {
  return null;
}
