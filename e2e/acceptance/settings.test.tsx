import { TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { screen } from '@testing-library/react-native';
import {
  createUser,
  fillField,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  serverUrl,
} from './support/app';

let user, phone, file;

beforeEach(async () => {
  user = await createUser();
  file = await user.createFile('backup.zip', { content: 'x'.repeat(2500) });
  phone = await launchApp(user);
  await phone.platform.imageCache.addImage('thumbnail', 40_000);
  await pressControl('tab', 'Settings');
});

async function changePassword(currentPassword, newPassword) {
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await fillField('Repeat new password', newPassword);
  await pressButton('Save password');
}

it('shows the storage that the account uses', async () => {
  expect(await screen.findByText('Your files 2.5 KB')).toBeOnTheScreen();
});

it('clears the cache', async () => {
  await screen.findByText('Cache 40 KB');

  await pressButton('Clear cache');

  expect(await screen.findByText('Cache 0 B')).toBeOnTheScreen();
});

it('keeps the theme across a relaunch', async () => {
  await pressControl('radio', 'Dark');

  await relaunchApp(phone);

  await pressControl('tab', 'Settings');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('ends the other sessions with a password change', async () => {
  await changePassword(TEST_PASSWORD, 'a new password');

  await screen.findByText(/Password changed/);
  expect((await user.http.get('/sessions')).data.code).toBe('unauthenticated');
});

it('stays signed in when the current password is wrong', async () => {
  await changePassword('wrong password', 'a new password');

  expect(await screen.findByText('The current password is wrong')).toBeOnTheScreen();
});

it('removes another device', async () => {
  await pressButton('Signed-in devices');
  await pressButton('Remove Unknown device');

  await pressButton('Remove device');

  await screen.findByText('Removed “Unknown device”');
  expect((await user.http.get('/sessions')).data.code).toBe('device_removed');
});

it('changes the server address', async () => {
  await pressButton('Change server address');
  await fillField('New address', serverUrl);
  await fillField('Password', TEST_PASSWORD);

  await pressButton('Save address');

  await screen.findByText('Server address changed');
  await pressControl('tab', 'Settings');
  expect(await screen.findByText(serverUrl)).toBeOnTheScreen();
});

it('warns about an unsent change before signing out', async () => {
  phone.disconnectNetwork();
  await phone.session.entryCommands.renameEntry(file, 'new.zip');

  await pressButton('Sign out');
  await screen.findByText(/1 change will be lost/);
  await pressButton('Sign out anyway');

  expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
});
