import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { createSystemNotifications } from './systemNotifications';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const target = { id: 'notification', type: 'comment_added', fileId: 'file' };
const pressEvent = { type: EventType.PRESS, detail: { notification: { data: target } } };

it('shows markup in a comment as text', async () => {
  await createSystemNotifications().showNotification({ ...target, title: 'R&D', body: '<b>' });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject(
    Platform.OS === 'android'
      ? { title: 'R&amp;D', body: '&lt;b>' }
      : { title: 'R&D', body: '<b>' },
  );
});

it('keeps a tap from the background until it is taken', async () => {
  const notifications = createSystemNotifications();
  await notifee.onBackgroundEvent.mock.lastCall[0](pressEvent);
  expect([notifications.takeTap(), notifications.takeTap()]).toEqual([target, null]);
});

it('reports the tap that launched the app once', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(pressEvent.detail);
  const notifications = createSystemNotifications();
  await new Promise((resolve) => notifications.onTap(resolve));
  expect(notifications.takeTap()).toEqual(target);

  await notifee.onForegroundEvent.mock.lastCall[0](pressEvent);
  expect(notifications.takeTap()).toBeNull();
});

it.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('reports the permission %s as %s', async (status, expectedResult) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await createSystemNotifications().requestPermission()).toBe(expectedResult);
});
