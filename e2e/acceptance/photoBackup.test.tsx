import { fireEvent, screen } from '@testing-library/react-native';
import { createTestBackup, type TestBackup } from '@hayloft/dev/testing/TestBackup';
import { Platform } from 'react-native';
import { createUser, pressButton, pressControl, renderApp } from './support/app';

/** The testing library does not recognize Android's switch, so its role and matchers do not apply. */
const SWITCH_VALUE_PROP = Platform.OS === 'android' ? 'on' : 'value';

let backup: TestBackup;

beforeEach(async () => {
  backup = await createTestBackup(await createUser());
});

async function openBackupTab() {
  await backup.phone.relaunchApp();
  renderApp(backup.phone);
  await pressControl('tab', 'Backup');
}

async function chooseDestination() {
  await pressButton('Choose a folder and start');
  await pressButton('Photos');
  await pressButton('Back up here');
}

it('backs up a photo captured in 2021 to dest/2021 (acceptance check 10)', async () => {
  backup.library.permission = 'undetermined';
  backup.library.addAsset({ name: 'lake.jpg', capturedAtMs: Date.UTC(2021, 6, 4) });
  await openBackupTab();

  await pressButton('Set up photo backup');
  expect(await screen.findByLabelText('Sort into years')).toHaveProp(SWITCH_VALUE_PROP, true);
  await chooseDestination();

  await screen.findByText('1 item backed up');
  expect(await backup.listPaths()).toEqual(['2021/lake.jpg']);
});

it('backs up only the album that was chosen during set-up', async () => {
  backup.library.addAsset({ content: 'summit', albumTitles: ['Hiking'] });
  backup.library.addAsset({ content: 'receipt', albumTitles: ['Receipts'] });
  await openBackupTab();

  await pressButton('Albums');
  await pressControl('checkbox', 'Hiking');
  await pressButton('Save');
  await chooseDestination();

  await screen.findByText('1 item backed up');
  expect(await backup.listContents()).toEqual(['summit']);
});

it("opens the system's settings after a denied permission", async () => {
  Object.assign(backup.library, { permission: 'undetermined', promptAnswer: 'denied' });
  await openBackupTab();
  await pressButton('Set up photo backup');
  await screen.findByText(/needs access to your photos/);

  await pressButton('Open Settings');

  expect(backup.library.hasOpenedSettings).toBe(true);
});

it('backs up the photos that are added to limited access', async () => {
  backup.library.permission = 'limited';
  backup.addAssets(2)[0].isSelectedForApp = true;
  await backup.runBackup();
  await openBackupTab();
  await screen.findByText('Only the photos you selected are backed up');

  await pressButton('Choose more photos');

  expect(await screen.findByText('2 items backed up')).toBeOnTheScreen();
});

it('shows the pending count and the last success while it waits for Wi-Fi', async () => {
  await backup.runBackup();
  backup.phone.platform.network.setType('cellular');
  backup.addAssets(2);

  await openBackupTab();

  expect(await screen.findByText('0 of 2 · 2 left')).toBeOnTheScreen();
  expect(screen.getByText(/^Last backup: /)).toBeOnTheScreen();
});

it('retries a failed item from its list', async () => {
  backup.library.addAsset({ name: 'cloud.jpg', isOnlyInCloud: true });
  backup.library.isCloudReachable = false;
  await backup.runBackup();
  await openBackupTab();
  await pressButton('View failed items');
  backup.library.isCloudReachable = true;

  await pressButton('Retry cloud.jpg');

  expect(await screen.findByText(/1 item backed up/)).toBeOnTheScreen();
});

it('retries failed items with Back up now', async () => {
  backup.library.addAsset({ isOnlyInCloud: true });
  backup.library.isCloudReachable = false;
  await backup.runBackup();
  await openBackupTab();
  await backup.service.runNow();
  backup.library.isCloudReachable = true;

  await pressButton('Back up now');

  expect(await screen.findByText('Backup up to date')).toBeOnTheScreen();
});

describe('focused backup', () => {
  beforeEach(async () => {
    backup.library.addAsset();
    await backup.startStalledBackup();
    await openBackupTab();
    fireEvent(await screen.findByLabelText('Focused backup'), 'valueChange', true);
    await screen.findByRole('progressbar', { name: 'Focused backup progress' });
  });

  it('holds the wake lock', () => {
    expect(backup.phone.platform.wakeLock.isHeld).toBe(true);
  });

  it('releases the wake lock when the user ends it', async () => {
    await pressButton('End focused backup');

    expect(await screen.findByLabelText('Focused backup')).toHaveProp(SWITCH_VALUE_PROP, false);
    expect(backup.phone.platform.wakeLock.isHeld).toBe(false);
  });
});
