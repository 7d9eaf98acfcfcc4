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

it('stores a tap that arrives in the background', async () => {
  const notifications = createSystemNotifications();

  await notifee.onBackgroundEvent.mock.lastCall[0](pressEvent);

  expect(notifications.takeTap()).toEqual(target);
});

describe('after a tap has launched the app', () => {
  let notifications;

  beforeEach(async () => {
    notifee.getInitialNotification.mockResolvedValueOnce(pressEvent.detail);
    notifications = createSystemNotifications();
    await new Promise((resolve) => notifications.onTap(resolve));
  });

  it('returns that tap once', () => {
    expect([notifications.takeTap(), notifications.takeTap()]).toEqual([target, null]);
  });

  it('ignores the press event of the same tap', async () => {
    notifications.takeTap();

    await notifee.onForegroundEvent.mock.lastCall[0](pressEvent);

    expect(notifications.takeTap()).toBeNull();
  });
});

it.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('maps authorization status %s to %s', async (status, expectedResult) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await createSystemNotifications().requestPermission()).toBe(expectedResult);
});
