import { readFixture } from '@hayloft/dev/testing/fixtures';
import { makeAvailableOffline, readOfflineText } from '@hayloft/dev/testing/offlineCopies';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { screen } from '@testing-library/react-native';
import {
  chooseEntryAction,
  createUser,
  fillField,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from './support/app';

let user;

beforeEach(async () => {
  user = await createUser();
});

it('opens a nested offline file while the server does not respond', async () => {
  const folderB = await user.createFolder('b', (await user.createFolder('a')).id);
  const content = readFixture('preview/lease.pdf');
  const phone = await createSignedInPhone(user);
  await makeAvailableOffline(
    phone,
    await user.createFile('c.pdf', { parentId: folderB.id, content }),
  );
  phone.proxy.setFaults(() => 'hang');
  // No request can time out, so a screen that waited for one would never load.
  phone.platform.clock.startTimer = () => () => {};
  await phone.relaunchApp();
  renderApp(phone);

  for (const name of ['a', 'b', 'c.pdf']) await pressButton(name);

  const { uri } = (await screen.findByLabelText('Preview of c.pdf')).props;
  expect(await phone.platform.fileSystem.readText(uri)).toContain('data:image/');
});

it('says that a folder which was never opened is not available offline', async () => {
  await user.createFolder('Archive');
  const phone = await launchApp(user);
  await screen.findByText('Archive');
  phone.disconnectNetwork();

  await pressButton('Archive');

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});

it('marks a file that is available offline', async () => {
  await user.createFile('backup.zip');
  await launchApp(user);

  await chooseEntryAction('backup.zip', 'Make available offline');

  expect(await screen.findByLabelText('Available offline')).toBeOnTheScreen();
});

it('shows a running offline download on the Transfers screen', async () => {
  const file = await user.createFile('backup.zip');
  const phone = await launchApp(user);
  phone.proxy.setFaults(({ path }) => path.includes('/content') && 'hang');
  await phone.session.offlineFiles.pinEntries([file]);

  await pressControl('tab', 'Settings');
  await pressButton('Transfers');

  expect(await screen.findByLabelText('Progress of backup.zip')).toBeOnTheScreen();
});

describe('the Offline files screen', () => {
  let phone, file;

  beforeEach(async () => {
    const folder = await user.createFolder('Trip');
    file = await user.createFile('map.zip', { parentId: folder.id, content: 'x'.repeat(2500) });
    phone = await launchApp(user);
    await makeAvailableOffline(phone, folder);
    await pressControl('tab', 'Settings');
    await pressButton('Offline files');
  });

  it('lists each file with its size', async () => {
    expect(await screen.findByText('2.5 KB · In Trip')).toBeOnTheScreen();
    expect(screen.getByText('1 file · 2.5 KB used')).toBeOnTheScreen();
  });

  it('asks before it removes the folder that holds a file', async () => {
    await chooseEntryAction('map.zip', 'Remove offline copy');
    await pressButton('Remove');

    expect(await screen.findByText('No offline files')).toBeOnTheScreen();
    expect(await readOfflineText(phone, file)).toBeNull();
  });
});

describe('a rename without a network', () => {
  let phone;

  beforeEach(async () => {
    await user.createFile('old.zip');
    phone = await launchApp(user);
    await screen.findByText('old.zip');
    phone.disconnectNetwork();
    await chooseEntryAction('old.zip', 'Rename');
    await fillField('Name', 'new.zip');
    await pressButton('Save');
    await waitUntil(() => phone.session.writeQueue.getOperations().length > 0);
  });

  it('shows as waiting after a relaunch', async () => {
    await relaunchApp(phone);

    expect(await screen.findByText('new.zip')).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  it('shows why the server refused it', async () => {
    await user.createFile('new.zip');
    await pressButton('View transfers');

    phone.reconnectNetwork();

    expect(await screen.findByText('Refused by the server')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('“new.zip” already exists in this folder');
  });
});
