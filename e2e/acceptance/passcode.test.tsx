import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import {
  chooseEntryAction,
  createUser,
  fillField,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
} from './support/app';

const LOCK_TITLE = 'Enter your passcode';

async function launchWithPasscode() {
  const user = await createUser();
  await user.createFolder('Taxes');
  const phone = await launchApp(user);
  await screen.findByText('Taxes');
  await act(() => phone.session.passcodeLock.setPasscode('2580'));
  return phone;
}

async function reopenAfterMinutes({ platform }, minuteCount: number) {
  await act(async () => platform.lifecycle.setState('background'));
  await act(async () => {
    platform.clock.setTime(platform.clock.getTime() + minuteCount * 60_000);
    platform.lifecycle.setState('active');
  });
}

async function enterDigits(digits: string) {
  await screen.findByLabelText('0 digits entered');
  for (const digit of digits) await act(async () => fireEvent.press(screen.getByLabelText(digit)));
}

async function toggleSwitch(name: string, value: boolean) {
  await pressControl('tab', 'Settings');
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

it('locks after 2 minutes in the background with a 1-minute timeout (acceptance check 11)', async () => {
  const phone = await launchApp(await createUser());
  await toggleSwitch('Passcode', true);
  await enterDigits('2580');
  await pressButton('Continue');
  await enterDigits('2580');
  await pressButton('Ask for passcode');
  await pressControl('radio', 'After 1 min');

  await reopenAfterMinutes(phone, 2);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Files' })).toBeNull();
});

describe('a dialog that is open when the app locks', () => {
  beforeEach(async () => {
    const phone = await launchWithPasscode();
    await chooseEntryAction('Taxes', 'Rename');
    await fillField('Name', 'Taxes 2026');
    await reopenAfterMinutes(phone, 2);
  });

  it('is hidden', () => {
    expect(screen.queryByDisplayValue('Taxes 2026')).toBeNull();
  });

  it('returns with its input after unlocking', async () => {
    await enterDigits('2580');

    expect(await screen.findByDisplayValue('Taxes 2026')).toBeVisible();
  });
});

it('shows no content in the app switcher', async () => {
  const { platform } = await launchWithPasscode();

  act(() => platform.lifecycle.setState('inactive'));

  expect(screen.queryByText('Taxes')).toBeNull();
  expect(platform.appSwitcher.isPreviewHidden).toBe(true);
});

it('keeps the keypad blocked after five wrong passcodes and a relaunch', async () => {
  const phone = await launchWithPasscode();
  await reopenAfterMinutes(phone, 2);
  for (const passcode of ['0001', '0002', '0003', '0004', '0005']) await enterDigits(passcode);
  await screen.findByText('Too many wrong attempts');

  await relaunchApp(phone);

  expect(await screen.findByText(/^Try again in \d+ seconds$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
});

it('keeps the passcode on when a wrong one is entered to turn it off', async () => {
  await launchWithPasscode();
  await toggleSwitch('Passcode', false);

  await enterDigits('0000');

  await screen.findByText('Wrong passcode. 4 attempts left.');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Change passcode' })).toBeOnTheScreen();
});

it('turns the passcode off after the current one is entered', async () => {
  await launchWithPasscode();
  await toggleSwitch('Passcode', false);

  await enterDigits('2580');

  await screen.findByRole('heading', { name: 'Security' });
  expect(screen.queryByRole('button', { name: 'Change passcode' })).toBeNull();
});

it('changes the passcode after the current one is entered', async () => {
  const phone = await launchWithPasscode();
  await pressControl('tab', 'Settings');
  await pressButton('Change passcode');
  await enterDigits('2580');

  await enterDigits('13579');
  await pressButton('Continue');
  await enterDigits('13579');

  await screen.findByText('Passcode changed');
  expect(await phone.session.passcodeLock.unlockWithPasscode('13579')).toBe(true);
});

it('unlocks with biometrics once they are turned on', async () => {
  const phone = await launchWithPasscode();
  await toggleSwitch('Unlock with Face ID', true);
  await waitUntil(() => phone.session.passcodeLock.store.getState().prefs.usesBiometrics);
  phone.platform.biometrics.recognizesUser = false;
  await reopenAfterMinutes(phone, 2);
  phone.platform.biometrics.recognizesUser = true;

  await pressButton('Unlock with Face ID');

  expect(await screen.findByRole('tab', { name: 'Files' })).toBeOnTheScreen();
});

it("unlocks with the account's password after Forgot passcode", async () => {
  await reopenAfterMinutes(await launchWithPasscode(), 2);
  await pressButton('Forgot passcode');
  await fillField('Account password', TEST_PASSWORD);

  await pressButton('Unlock');

  expect(await screen.findByText('Taxes')).toBeOnTheScreen();
});

it('defers a shared file until the app is unlocked', async () => {
  const phone = await launchWithPasscode();
  await reopenAfterMinutes(phone, 2);
  await act(async () => phone.platform.shareInbox.shareFiles({ 'Receipt.bin': 'total' }));
  expect(screen.queryByText('Save to Hayloft', { includeHiddenElements: true })).toBeNull();

  await enterDigits('2580');
  await pressButton('Upload here');

  expect(await screen.findByRole('button', { name: 'Receipt.bin' })).toBeOnTheScreen();
});

it('opens the file of a tapped notification only after unlocking', async () => {
  const user = await createUser();
  const file = await user.createFile('Return.bin', {
    parentId: (await user.createFolder('Taxes')).id,
  });
  const phone = await launchApp(user);
  const { systemNotifications } = phone.platform;
  const notification = { id: file.id, type: 'permission_changed', fileId: file.id };
  await act(() => phone.session.passcodeLock.setPasscode('2580'));
  await reopenAfterMinutes(phone, 2);
  await systemNotifications.requestPermission();
  await systemNotifications.showNotification(notification);
  await act(async () => systemNotifications.tapNotification(notification));
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();

  await enterDigits('2580');

  expect(await screen.findByRole('heading', { name: 'Return.bin' })).toBeOnTheScreen();
});
