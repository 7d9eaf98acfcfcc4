import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/Banner';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { LoadFailure } from '@/components/LoadFailure';
import { RetryBanner } from '@/components/RetryBanner';
import { Screen } from '@/components/Screen';
import { StatusBanners } from '@/components/StatusBanners';
import { LoadingIndicator, StatusMessage } from '@/components/StatusMessage';
import { useInbox } from '@/hooks/notifications/useInbox';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useToast } from '@/hooks/useToast';
import { NotificationRow } from './NotificationRow';
import { styles } from './styles';

export function NotificationsScreen(): ReactElement {
  const { notificationInbox, platform, pushRegistration } = useSession();
  const { showError } = useToast();
  const { contentInset } = useTabBarLayout();
  const { page, error } = useInbox();
  const pushStatus = useStore(pushRegistration.store, (state) => state.status);
  const opening = useAsyncAction(useOpenNotification());
  const refresh = useAsyncAction(() => notificationInbox.refreshInbox());

  function renderEmptyState(): ReactElement {
    if (!page)
      return error ? (
        <LoadFailure error={error} onRetry={refresh.runAction} />
      ) : (
        <LoadingIndicator />
      );
    return (
      <StatusMessage
        icon="notifications-outline"
        title="No notifications"
        message="Comments and changes to your access on docs, sheets and slides appear here."
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Notifications">
        {Boolean(page?.unreadCount) && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            onPress={() => notificationInbox.markAllRead().catch(showError)}
          />
        )}
      </StackHeader>
      <StatusBanners offlineMessage="New notifications arrive when you reconnect.">
        {page && <RetryBanner error={error} onRetry={refresh.runAction} />}
        {pushStatus === 'denied' && (
          <Banner
            icon="notifications-off-outline"
            message="Alerts are off, so notifications appear only here."
            action={{
              label: 'Open Settings',
              onPress: () => platform.systemNotifications.openSettings().catch(showError),
            }}
          />
        )}
      </StatusBanners>
      <FlashList
        data={page?.notifications}
        keyExtractor={(notification) => notification.id}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => opening.runAction(item)} />
        )}
        ListEmptyComponent={renderEmptyState()}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh.isPending}
        onRefresh={refresh.runAction}
        onEndReached={error ? undefined : () => notificationInbox.loadNextPage()}
        contentContainerStyle={{ ...styles.content, paddingBottom: contentInset }}
      />
    </Screen>
  );
}
