import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  createUser,
  getListedNames,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  selectEntries,
} from './support/app';

async function createFolderWithSizes(user, name) {
  const { id: parentId } = await user.createFolder(name);
  await user.createFile('a.txt', { parentId, content: '12' });
  await user.createFile('b.txt', { parentId, content: '123' });
  await user.createFile('c.txt', { parentId, content: '1' });
}

function isListingOf(folder, request) {
  return request.path.startsWith(`/folders/${folder.id}/entries`);
}

function countListings(phone, folder) {
  return phone.proxy.requests.filter((request) => isListingOf(folder, request)).length;
}

it('keeps the sort order of each folder (acceptance check 2)', async () => {
  const user = await createUser();
  await createFolderWithSizes(user, 'A');
  await createFolderWithSizes(user, 'B');
  const phone = await launchApp(user);

  await pressButton('B');
  await screen.findByText('a.txt');
  await pressButton('Sort and view');
  await pressControl('radio', 'Size');
  await pressControl('radio', 'Largest first');
  await relaunchApp(phone);

  await pressButton('A');
  await waitFor(() => expect(getListedNames()).toEqual(['a.txt', 'b.txt', 'c.txt']));
  await pressButton('Back');
  await pressButton('B');
  await waitFor(() => expect(getListedNames()).toEqual(['b.txt', 'a.txt', 'c.txt']));
});

it('restores the last sub-tab after a relaunch (acceptance check 3)', async () => {
  const phone = await launchApp(await createUser());
  await pressControl('tab', 'Shared');
  await pressControl('tab', 'Shared by me');

  await relaunchApp(phone);
  await pressControl('tab', 'Shared');

  expect(await screen.findByRole('tab', { name: 'Shared by me' })).toBeSelected();
});

it('shows names without sizes in grid view', async () => {
  const user = await createUser();
  await user.createFile('notes.txt', { content: '12345' });
  await launchApp(user);
  await screen.findByText(/^5 B/);
  await pressButton('Sort and view');

  if (Platform.OS === 'ios')
    fireEvent(screen.getByTestId('view-switch'), 'change', {
      nativeEvent: { selectedSegmentIndex: 1 },
    });
  else fireEvent.press(screen.getByText('Grid'));
  await pressButton('Close');

  expect(screen.getByText('notes.txt')).toBeOnTheScreen();
  expect(screen.queryByText(/^5 B/)).toBeNull();
});

it('offers Retry, and not the empty state, when the first listing fails', async () => {
  const user = await createUser();
  await createFolderWithSizes(user, 'Archive');
  const phone = await launchApp(user);
  await screen.findByText('Archive');
  phone.proxy.setFaults(() => ({
    status: 500,
    body: { code: 'internal_error', message: 'Listing failed' },
  }));

  await pressButton('Archive');
  await screen.findByText('Listing failed');
  expect(screen.queryByText('This folder is empty')).toBeNull();
  phone.proxy.clearFaults();
  await pressButton('Retry');

  expect(await screen.findByText('a.txt')).toBeOnTheScreen();
});

it('keeps Retry on the screen while a listing that timed out is repeated', async () => {
  const user = await createUser();
  const folder = await user.createFolder('Archive');
  const phone = await launchApp(user);
  phone.proxy.setFaults((request) => isListingOf(folder, request) && 'hang');
  await pressButton('Archive');
  await waitFor(() => expect(countListings(phone, folder)).toBe(1));

  await act(async () => phone.platform.clock.advanceTime(15_000));
  await waitFor(() => expect(countListings(phone, folder)).toBe(2));

  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('opens a folder with one listing request', async () => {
  const user = await createUser();
  const folder = await user.createFolder('Archive');
  const phone = await launchApp(user);

  await pressButton('Archive');
  await screen.findByText('This folder is empty');

  expect(countListings(phone, folder)).toBe(1);
});

it('opens a folder once on a double tap', async () => {
  const user = await createUser();
  await user.createFolder('Archive');
  await launchApp(user);
  const row = await screen.findByRole('button', { name: 'Archive' });

  act(() => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'My Files' })).toBeOnTheScreen();
});

it('shows a new file after going back to its folder', async () => {
  const user = await createUser();
  await user.createFolder('Archive');
  await launchApp(user);
  await pressButton('Archive');
  await user.createFile('new.txt');

  await pressButton('Back');

  expect(await screen.findByText('new.txt')).toBeOnTheScreen();
});

it('shows a new file after pull to refresh', async () => {
  const user = await createUser();
  await user.createFile('first.txt');
  await launchApp(user);
  await screen.findByText('first.txt');
  await user.createFile('second.txt');

  await act(() => screen.getByTestId('entry-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByText('second.txt')).toBeOnTheScreen();
});

it('includes the pages that were not loaded in Select all', async () => {
  const user = await createUser();
  await Promise.all(
    Array.from({ length: 130 }, (_, index) => user.createFolder(`Folder ${index}`)),
  );
  await launchApp(user);
  await selectEntries('Folder 0');

  await pressButton('Select all');

  expect(await screen.findByText('130 selected')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes a sheet on Back without leaving the folder', async () => {
    const user = await createUser();
    await createFolderWithSizes(user, 'Archive');
    await launchApp(user);
    await pressButton('Archive');
    await pressButton('Sort and view');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Sort by')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Archive' })).toBeOnTheScreen();
  });
}

it('returns to an ancestor through the folder path', async () => {
  const user = await createUser();
  const documents = await user.createFolder('Documents');
  await user.createFolder('Taxes', documents.id);
  await launchApp(user);
  await pressButton('Documents');
  await pressButton('Taxes');
  await screen.findByRole('link', { name: 'Documents' });

  await pressControl('link', 'My Files');

  expect(await screen.findByRole('tab', { name: 'My Files' })).toBeSelected();
});
