import { screen } from '@testing-library/react-native';
import { createSyncedPair } from '@hayloft/dev/testing/TestSyncTask';
import { createUser, launchApp, pressButton, pressControl, renderApp } from './support/app';

const NOTES = { 'notes.txt': 'phone' };

async function openBackupTab(phone) {
  renderApp(phone);
  await pressControl('tab', 'Backup');
}

it('adds a task that uploads the picked directory', async () => {
  const user = await createUser();
  const folder = await user.createFolder('Documents');
  const { directoryAccess } = (await launchApp(user)).platform;
  directoryAccess.storage.writeFile('Scans/lease.txt', 'page 1', 0);
  directoryAccess.nextPicks.push('Scans');

  await pressControl('tab', 'Backup');
  await pressButton('Add task');
  await pressButton('Folder on this phone');
  await pressButton('Folder on your server');
  await pressButton('Documents');
  await pressButton('Choose this folder');
  await pressControl('radio', 'Upload');
  await pressButton('Start syncing');

  expect(await screen.findByText(/^Up to date · Today/)).toBeOnTheScreen();
  expect(screen.getByText('Upload · My Files › Documents')).toBeOnTheScreen();
  expect(await user.listNames(folder.id)).toEqual(['lease.txt']);
});

it('lists conflicts and skipped files with their reasons', async () => {
  const { phone } = await createSyncedPair(await createUser(), {
    localFiles: { ...NOTES, 'why?.txt': 'text' },
    remoteFiles: { 'notes.txt': 'server' },
  });
  await openBackupTab(phone);

  await pressButton('Notes');

  expect(await screen.findByText(/^notes \(conflict .+\)\.txt$/)).toBeOnTheScreen();
  expect(screen.getByText(/^A name can't contain/)).toBeOnTheScreen();
});

describe('a mass deletion', () => {
  const localFiles = Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map((index) => [`old/${index}.txt`, `${index}`]),
  );
  let pair;

  beforeEach(async () => {
    pair = await createSyncedPair(await createUser(), { localFiles });
    pair.local.deleteEntry('old');
    await pair.local.runSync();
    await openBackupTab(pair.phone);
    await pressButton('View stopped task');
    await screen.findByText('6 of 6 files are gone');
  });

  it('is reverted by Restore', async () => {
    await pressButton('Restore');

    await screen.findByText('Up to date');
    expect(pair.local.readFiles()).toEqual(localFiles);
  });

  it('reaches the server after a confirmation', async () => {
    await pressButton('Delete');
    await screen.findByText("6 files will go to your server's trash.");

    await pressButton('Delete files');

    await screen.findByText('Up to date');
    expect(await pair.remote.readFiles()).toEqual({});
  });
});

it('pauses a task from its menu', async () => {
  const { phone } = await createSyncedPair(await createUser());
  await openBackupTab(phone);

  await pressButton('Actions for Notes');
  await pressButton('Pause');

  expect(await screen.findByText(/^Paused/)).toBeOnTheScreen();
});

it('returns to the list when a task is deleted from its screen', async () => {
  const { phone } = await createSyncedPair(await createUser());
  await openBackupTab(phone);
  await pressButton('Notes');

  await pressButton('Delete task');
  await pressButton('Stop syncing');

  expect(await screen.findByText('No sync tasks')).toBeOnTheScreen();
});
