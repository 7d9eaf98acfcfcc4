import { notificationSchema } from '@hayloft/contract/notifications';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { Emitter } from '@/utils/Emitter';
import { logError } from '@/utils/errors';
import type { NotificationTarget, SystemNotification, SystemNotifications } from '../push';

const targetSchema = notificationSchema.pick({ id: true, type: true, fileId: true });

/** On Android, the library parses titles and bodies as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function showNotification({ title, body, ...target }: SystemNotification): Promise<void> {
  const channelId = 'activity';
  await notifee.createChannel({
    id: channelId,
    name: 'Comments and sharing',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: target.id,
    title: escapeText(title),
    body: escapeText(body),
    data: target,
    ios: { sound: 'default', threadId: target.fileId },
    android: {
      channelId,
      // Expo generates this resource from `adaptiveIcon.monochromeImage`.
      smallIcon: 'ic_launcher_monochrome',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
  });
}

/** Call it while the bundle loads, because the system reports a tap without mounting a screen. */
export function createSystemNotifications(): SystemNotifications {
  const taps = new Emitter<void>();
  let pendingTap: NotificationTarget | null = null;
  let lastTappedId: string | undefined;

  function recordTap(notification: Notification | undefined): void {
    const { data: target } = targetSchema.safeParse(notification?.data);
    // A tap that launches the app can arrive both as an event and as the initial notification.
    if (!target || target.id === lastTappedId) return;
    lastTappedId = target.id;
    pendingTap = target;
    taps.emitEvent();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) recordTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then((initial) => recordTap(initial?.notification), logError);

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    openSettings: () => Linking.openSettings(),
    showNotification,
    async listShownIds() {
      return (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);
    },
    cancelNotification: (notificationId) => notifee.cancelNotification(notificationId),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    takeTap() {
      const tap = pendingTap;
      pendingTap = null;
      return tap;
    },
    onTap: (listener) => taps.subscribe(listener),
  };
}
