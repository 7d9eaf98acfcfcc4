import type { ReactElement } from 'react';

export function NotificationTapHandler(): ReactElement | null {
  return null;
}
