import type { NotificationPage } from '@hayloft/contract/notifications';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRevalidation } from '../useRevalidation';
import { useSession } from '../useSession';

/** Keeps the inbox current, with or without the event socket. */
export function useInbox(): { page: NotificationPage | null; error: unknown } {
  const { notificationInbox } = useSession();
  useRevalidation(useCallback(() => notificationInbox.refreshInbox(), [notificationInbox]));
  return useStore(notificationInbox.store);
}
