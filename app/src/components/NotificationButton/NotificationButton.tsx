import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useInbox } from '@/hooks/notifications/useInbox';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { createStyles } from './styles';

const MAX_BADGE_COUNT = 99;

export function NotificationButton(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { pushScreen } = useAppNavigation();
  const unreadCount = useInbox().page?.unreadCount ?? 0;

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => pushScreen('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="captionStrong" color="onAccent" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}
