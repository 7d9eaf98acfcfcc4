import { screen } from '@testing-library/react-native';
import { startStandInServer } from '@hayloft/dev/server/standInServer';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { createTestPhone } from '@hayloft/dev/testing/TestPhone';
import { TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import {
  createUser,
  fillField,
  launchApp,
  pressButton,
  relaunchApp,
  renderApp,
  serverUrl,
} from './support/app';

async function launchSignedOut(targetUrl = serverUrl) {
  const phone = await createTestPhone(targetUrl);
  renderApp(phone);
  await fillField('Server address', phone.proxy.url);
  return phone;
}

async function launchWithStandIn(serverVersion) {
  const standIn = await startStandInServer(serverVersion);
  addTestCleanup(standIn.stop);
  await launchSignedOut(standIn.url);
  await pressButton('Connect');
  return standIn;
}

async function submitCredentials(username, password) {
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}

it('blocks sign-in to a server that reports version 3.4 (acceptance check 1)', async () => {
  await launchWithStandIn('3.4');

  expect(
    await screen.findByText('Server version too old (requires 3.5 or later)'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Files' })).toBeNull();
});

it('applies the version gate to the login response too', async () => {
  const standIn = await launchWithStandIn('3.10.0');
  await screen.findByLabelText('Username');
  standIn.settings.serverVersion = '3.4';

  await submitCredentials('guest', 'password');

  expect(
    await screen.findByText('Server version too old (requires 3.5 or later)'),
  ).toBeOnTheScreen();
});

it('returns to sign-in after a 401', async () => {
  const standIn = await launchWithStandIn('3.5.0');
  standIn.settings.rejectsTokens = true;

  await submitCredentials('guest', 'password');

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Username')).toHaveDisplayValue('guest');
});

it('shows the files of the account after sign-in', async () => {
  const user = await createUser();
  await user.createFile('notes.txt');
  await launchSignedOut();
  await pressButton('Connect');

  await submitCredentials(user.username, TEST_PASSWORD);

  expect(await screen.findByText('notes.txt')).toBeOnTheScreen();
});

it('reports a wrong password', async () => {
  const user = await createUser();
  await launchSignedOut();
  await pressButton('Connect');

  await submitCredentials(user.username, 'wrong password');

  expect(await screen.findByText('Wrong username or password')).toBeOnTheScreen();
});

it('offers Retry when the server is silent for 15 seconds', async () => {
  const phone = await launchSignedOut();
  phone.proxy.setFaults(() => 'hang');
  await pressButton('Connect');
  await waitUntil(() => phone.proxy.requests.length > 0);

  phone.platform.clock.advanceTime(15_000);

  expect(await screen.findByText('Server unreachable', {}, { timeout: 5000 })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('reports a captive portal without signing out', async () => {
  const phone = await launchApp(await createUser());
  phone.proxy.setFaults(() => ({ status: 200, body: '<html>Accept our terms</html>' }));

  await relaunchApp(phone);

  // The element can be replaced, because the message moves from the banner to the failed list.
  await screen.findByText(/whether this Wi-Fi needs you to sign in/);
  expect(screen.getByRole('tab', { name: 'Files' })).toBeOnTheScreen();
});
