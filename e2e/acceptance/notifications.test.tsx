import { act, screen } from '@testing-library/react-native';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { enableLivePush } from '@hayloft/dev/testing/livePush';
import {
  createSharedSheet,
  listCommentBodies,
  listNotifications,
  postComment,
} from '@hayloft/dev/testing/sharing';
import { createTestPhone } from '@hayloft/dev/testing/TestPhone';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { fillField, pressButton, relaunchApp, renderApp, serverUrl } from './support/app';

let owner, invitee, sheet, shareId, phone;

beforeEach(async () => {
  ({ owner, invitee, sheet, shareId } = await createSharedSheet({ url: serverUrl }));
  phone = await createTestPhone(serverUrl);
});

async function startApp(user) {
  await phone.signIn(user);
  renderApp(phone);
  await screen.findByRole('tab', { name: 'Files' });
  await waitUntil(() => phone.session.pushRegistration.store.getState().status !== 'unregistered');
}

async function tapSystemNotification(body: string) {
  const { systemNotifications } = phone.platform;
  const notification = await waitUntil(() =>
    systemNotifications.history.find((item) => item.body === body),
  );
  act(() => systemNotifications.tapNotification(notification));
}

describe('with content that the server can render', () => {
  beforeEach(() => owner.replaceContent(sheet, readFixture('formats/sample.ods')));

  /** The comments panel covers the preview, and hides it from screen readers. */
  function findSheetPreview() {
    return screen.findByLabelText('Preview of Budget', { includeHiddenElements: true });
  }

  it('opens a commented sheet from a push by FakePush (acceptance check 12)', async () => {
    await startApp(owner);
    await postComment(invitee, sheet.id, 'Row 3 is off');
    await phone.platform.pushService.emitEvent((await listNotifications(owner))[0]);
    await tapSystemNotification('Ivan commented: Row 3 is off');
    expect(await findSheetPreview()).toBeOnTheScreen();
  });

  it('opens a commented sheet from a push by the real PushService (acceptance check 12)', async () => {
    enableLivePush(phone.platform);
    await startApp(owner);
    await postComment(invitee, sheet.id, 'Row 3 is off');
    await tapSystemNotification('Ivan commented: Row 3 is off');
    expect(await findSheetPreview()).toBeOnTheScreen();
    expect(await screen.findByText('Row 3 is off')).toBeOnTheScreen();
  });
});

it('opens the comments again for a later comment on the open sheet', async () => {
  enableLivePush(phone.platform);
  await startApp(owner);
  await postComment(invitee, sheet.id, 'Row 3 is off');
  await tapSystemNotification('Ivan commented: Row 3 is off');
  await screen.findByText('Row 3 is off');

  await postComment(invitee, sheet.id, 'So is row 4');
  await tapSystemNotification('Ivan commented: So is row 4');

  expect(await screen.findByText('So is row 4')).toBeOnTheScreen();
});

it('opens the file of a notification that launches the app', async () => {
  await startApp(invitee);
  await phone.platform.pushService.emitEvent({ type: 'permission_changed', fileId: sheet.id });
  screen.update(<></>);
  await tapSystemNotification('Someone made you a viewer');
  await relaunchApp(phone);
  expect(await screen.findByRole('heading', { name: 'Budget' })).toBeOnTheScreen();
});

it('opens the file of a tapped notification only after the passcode', async () => {
  await startApp(invitee);
  const { platform, session } = phone;
  await act(() => session.passcodeLock.setPasscode('2580'));
  await act(async () => platform.lifecycle.setState('background'));
  platform.clock.setTime(platform.clock.getTime() + 120_000);
  await platform.pushService.emitEvent({ type: 'permission_changed', fileId: sheet.id });
  await tapSystemNotification('Open Hayloft to see the file.');
  await act(async () => platform.lifecycle.setState('active'));
  expect(screen.getByText('Enter your passcode')).toBeOnTheScreen();

  await act(() => session.passcodeLock.unlockWithPasscode('2580'));
  expect(await screen.findByRole('heading', { name: 'Budget' })).toBeOnTheScreen();
});

it('says that access was removed', async () => {
  await owner.http.delete(`/shares/${shareId}`);
  await startApp(invitee);
  await pressButton('Notifications, 1 unread');
  await pressButton(/Olga removed your access/);
  expect(await screen.findByText('Access removed')).toBeOnTheScreen();
});

it('keeps the in-app list working when push registration fails', async () => {
  phone.platform.pushService.failsRegistration = true;
  await postComment(invitee, sheet.id, 'Hi');
  await startApp(owner);
  await pressButton('Notifications, 1 unread');
  expect(await screen.findByText('Ivan commented: Hi')).toBeOnTheScreen();
});

it('clears the unread count with Mark all as read', async () => {
  await postComment(invitee, sheet.id, 'Hi');
  await startApp(owner);
  await pressButton('Notifications, 1 unread');
  await pressButton('Mark all as read');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

it('shows a file that someone else adds to the open folder', async () => {
  const folder = await owner.createFolder('Trip');
  await owner.grantRole(folder.id, invitee, 'editor');
  enableLivePush(phone.platform);
  await startApp(owner);
  await pressButton('Trip');
  await screen.findByText('This folder is empty');
  await invitee.createFile('tickets.txt', { parentId: folder.id });
  expect(await screen.findByText('tickets.txt')).toBeOnTheScreen();
});

it('sends a comment that was written offline when the connection returns', async () => {
  await startApp(owner);
  await screen.findByText('Budget');
  act(() => phone.disconnectNetwork());
  await pressButton('Budget');
  await pressButton('Comments');
  await fillField('Add a comment', 'From the train');
  await pressButton('Send comment');
  await screen.findByText('Waiting to send');

  act(() => phone.reconnectNetwork());
  await waitUntil(() => !screen.queryByText('Waiting to send'));
  expect(await listCommentBodies(invitee, sheet.id)).toEqual(['From the train']);
});

it("deletes the user's own comment", async () => {
  await postComment(invitee, sheet.id, 'Theirs');
  await postComment(owner, sheet.id, 'Mine');
  await startApp(owner);
  await pressButton('Budget');
  await pressButton('Comments');
  await pressButton('Delete comment');
  await pressButton('Delete');
  await screen.findByText('Theirs');
  await phone.session.writeQueue.sendWrites();
  expect(await listCommentBodies(invitee, sheet.id)).toEqual(['Theirs']);
});
