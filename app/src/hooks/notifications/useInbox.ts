import type { NotificationPage } from '@hayloft/contract/notifications';
import { useStore } from 'zustand';
import { useSession } from '../useSession';
import { useResumeEffect } from './useResumeEffect';

/** Keeps the inbox current, with or without the event socket. */
export function useInbox(): { page: NotificationPage | null; error: unknown } {
  const { notificationInbox } = useSession();
  useResumeEffect(() => notificationInbox.refreshInbox());
  return useStore(notificationInbox.store);
}
