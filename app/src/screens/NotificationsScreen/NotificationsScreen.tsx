import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { LoadStatus } from '@/components/LoadStatus';
import { RetryBanner } from '@/components/RetryBanner';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusBanners } from '@/components/StatusBanners';
import { StatusMessage } from '@/components/StatusMessage';
import { useInbox } from '@/hooks/notifications/useInbox';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactElement {
  const { notificationInbox, platform, pushRegistration } = useSession();
  const { showError } = useToast();
  const { page, error } = useInbox();
  const pushStatus = useStore(pushRegistration.store, (state) => state.status);
  const opening = useAsyncAction(useOpenNotification());
  const refreshInbox = (): Promise<unknown> => notificationInbox.refreshInbox();
  const refreshControl = useRefreshControl(refreshInbox);

  function renderEmptyState(): ReactElement {
    if (!page) return <LoadStatus error={error} onRetry={refreshInbox} />;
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
        {page && <RetryBanner error={error} onRetry={refreshInbox} />}
        {pushStatus === 'denied' && (
          <Banner
            icon="notifications-off-outline"
            message="Alerts are off, so notifications appear only here."
            action={{
              label: 'Turn on',
              accessibilityLabel: 'Turn on alerts in Settings',
              onPress: () => platform.systemNotifications.openSettings().catch(showError),
            }}
          />
        )}
      </StatusBanners>
      {page?.notifications.length ? (
        <CardList
          data={page.notifications}
          keyExtractor={(notification) => notification.id}
          renderItem={({ item }) => (
            <NotificationRow notification={item} onPress={() => opening.runAction(item)} />
          )}
          refreshControl={refreshControl}
          onEndReached={error ? undefined : () => notificationInbox.loadNextPage()}
        />
      ) : (
        <ScrollContent>{renderEmptyState()}</ScrollContent>
      )}
    </Screen>
  );
}
