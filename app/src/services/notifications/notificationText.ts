import { getMimeType } from '@hayloft/contract/fileTypes';
import type { Notification } from '@hayloft/contract/notifications';
import type { Role } from '@hayloft/contract/roles';
import { getDisplayName } from '@/utils/formatting';

const ROLE_PHRASES: Record<Role, string> = {
  viewer: 'a viewer',
  commenter: 'a commenter',
  editor: 'an editor',
  owner: 'an owner',
};

export const REDACTED_TEXTS = {
  comment_added: { title: 'New comment', body: 'Open Hayloft to read it.' },
  permission_changed: { title: 'Your access changed', body: 'Open Hayloft to see the file.' },
};

export function describeNotification(notification: Notification): { title: string; body: string } {
  const name = notification.fileName;
  return {
    title: getDisplayName({ name, mime: getMimeType(name) }),
    body: `${notification.actorName} ${describeAction(notification)}`,
  };
}

function describeAction({ type, role, commentBody }: Notification): string {
  if (type === 'comment_added') return commentBody ? `commented: ${commentBody}` : 'commented';
  return role ? `made you ${ROLE_PHRASES[role]}` : 'removed your access';
}
