import type { ReactElement } from 'react';

export function NotificationButton(): ReactElement | null {
  return null;
}
