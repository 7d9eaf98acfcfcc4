import type { Notification } from '@hayloft/contract/notifications';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { CardRow } from '@/components/CardRow';
import { useDependencies } from '@/hooks/useDependencies';
import { describeNotification } from '@/services/notifications/notificationText';
import { formatRelativeDate } from '@/utils/formatting';

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { clock } = useDependencies().platform;
  const { title, body } = describeNotification(notification);
  const { read, actorName, createdAt } = notification;
  const time = formatRelativeDate(createdAt, clock.getTime());
  const status = read ? time : `New · ${time}`;

  return (
    <CardRow
      leading={<Avatar name={actorName} size={44} />}
      title={title}
      isHighlighted={!read}
      pressProps={{ 'aria-label': `${title}. ${body}. ${status}`, onPress }}
    >
      <AppText variant="bodySmall" numberOfLines={3}>
        {body}
      </AppText>
      <AppText
        variant={read ? 'caption' : 'captionStrong'}
        color={read ? 'onSurfaceVariant' : 'accentText'}
      >
        {status}
      </AppText>
    </CardRow>
  );
}
