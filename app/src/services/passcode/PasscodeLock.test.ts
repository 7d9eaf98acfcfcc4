import { createFakePlatform } from '@hayloft/dev/fakes/createFakePlatform';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { Lifetime } from '../Lifetime';
import { getUnlockInterval, isInInterval, isLockDue } from './lockRules';
import { PasscodeLock } from './PasscodeLock';

const MINUTE_MS = 60_000;
const ACCOUNT = { serverId: 'server', id: 'user' };
let platform, lifetime, lock;

async function launchApp(account = ACCOUNT) {
  await lifetime?.dispose();
  lifetime = new Lifetime();
  lock = new PasscodeLock(platform, account);
  await lock.start(lifetime);
}

function reopenAppAfter(durationMs) {
  platform.lifecycle.setState('background');
  platform.clock.advanceTime(durationMs);
  platform.lifecycle.setState('active');
}

function shiftWallClock(offsetMs) {
  platform.clock.setTime(platform.clock.getTime() + offsetMs);
}

async function failAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index++) await lock.unlockWithPasscode('0000');
}

const isLocked = () => lock.store.getState().isLocked;

beforeEach(async () => {
  platform = createFakePlatform();
  await launchApp();
  await lock.setPasscode('2580');
});

afterEach(() => lifetime.dispose());

describe('setting a passcode', () => {
  it.each(['0123', '01234', '012345'])('accepts %s', async (passcode) => {
    await lock.setPasscode(passcode);

    expect(await lock.unlockWithPasscode(passcode)).toBe(true);
  });

  it.each(['', '123', '1234567', '12a4', '1234\n'])('rejects %j', async (passcode) => {
    await expect(lock.setPasscode(passcode)).rejects.toThrow('4 to 6 digits');
  });

  it('does not store the passcode itself', async () => {
    await lock.setPasscode('739184');

    const storedValues = [...platform.secureStorage.items.values()];
    expect(storedValues).toEqual([expect.not.stringContaining('739184')]);
  });

  it('hashes the same passcode differently each time', async () => {
    const previousHash = lock.store.getState().prefs.passcodeHash;
    await lock.setPasscode('2580');

    expect(lock.store.getState().prefs.passcodeHash).not.toBe(previousHash);
  });

  it('refuses the previous passcode after a change', async () => {
    await lock.setPasscode('1357');

    expect(await lock.unlockWithPasscode('2580')).toBe(false);
  });

  it('keeps the re-authentication time across a change', async () => {
    await lock.updateSettings({ reauthMinutes: 15 });
    await lock.setPasscode('1357');

    expect(lock.store.getState().prefs.reauthMinutes).toBe(15);
  });

  it('keeps the previous passcode when the new one cannot be stored', async () => {
    vi.spyOn(platform.secureStorage, 'setItem').mockRejectedValueOnce(new Error('Keystore failed'));

    await expect(lock.setPasscode('1357')).rejects.toThrow('Keystore failed');
    expect(await lock.unlockWithPasscode('2580')).toBe(true);
  });

  it('does not lock after its removal', async () => {
    await lock.removePasscode();
    platform.clock.advanceTime(120 * MINUTE_MS);
    await launchApp();

    expect(isLocked()).toBe(false);
  });

  it('does not apply to another account', async () => {
    await launchApp({ ...ACCOUNT, id: 'other-user' });

    expect(lock.store.getState().prefs).toBeNull();
  });
});

describe('the re-authentication time', () => {
  it.each([1, 5, 15, 60])('of %i minutes keeps the app open until it ends', async (minutes) => {
    await lock.updateSettings({ reauthMinutes: minutes });
    reopenAppAfter(minutes * MINUTE_MS - 10_000);

    expect(isLocked()).toBe(false);
  });

  it.each([0, 1, 5, 15, 60])('of %i minutes locks the app when it has ended', async (minutes) => {
    await lock.updateSettings({ reauthMinutes: minutes });
    reopenAppAfter(minutes * MINUTE_MS + 1);

    expect(isLocked()).toBe(true);
  });

  it.each([
    [0, 0, true],
    [5, 4, false],
    [5, 6, true],
  ])(
    'of %i minutes, with a relaunch after %i, sets isLocked to %s',
    async (minutes, elapsedMinutes, expectedIsLocked) => {
      await lock.updateSettings({ reauthMinutes: minutes });
      platform.clock.advanceTime(elapsedMinutes * MINUTE_MS);
      await launchApp();

      expect(isLocked()).toBe(expectedIsLocked);
    },
  );

  it('does not lock an app in use after a system dialog', () => {
    platform.clock.advanceTime(2 * MINUTE_MS);
    platform.lifecycle.setState('inactive');
    platform.lifecycle.setState('active');

    expect(isLocked()).toBe(false);
  });

  it('applies when a background task launched the app before it ended', async () => {
    platform.lifecycle.setState('background');
    await launchApp();
    platform.clock.advanceTime(2 * MINUTE_MS);
    platform.lifecycle.setState('active');

    expect(isLocked()).toBe(true);
  });

  it('applies when a link opens the app in split screen', () => {
    platform.clock.advanceTime(2 * MINUTE_MS);
    platform.deepLinks.emitEvent('hayloft://unlock');

    expect(isLocked()).toBe(true);
  });

  it('locks before the app counts as active', () => {
    const states = [];
    lock.store.subscribe((state) => states.push(state));
    reopenAppAfter(2 * MINUTE_MS);

    expect(states.filter((state) => state.isAppActive)).toMatchObject([{ isLocked: true }]);
  });

  it('ends at the same instant in the app and in the file browser', () => {
    const timing = fc.record({
      reauthMinutes: fc.constantFrom(1, 5, 15, 60),
      lastUnlockAt: fc.option(fc.integer({ min: 0, max: 60 * MINUTE_MS })),
    });
    fc.assert(
      fc.property(timing, fc.integer({ min: 0, max: 130 * MINUTE_MS }), (prefs, timeMs) => {
        expect(isInInterval(timeMs, getUnlockInterval(prefs))).toBe(!isLockDue(prefs, timeMs));
      }),
    );
  });
});

describe('a changed clock', () => {
  it('locks when it is set before the last unlock', () => {
    shiftWallClock(-60 * MINUTE_MS);
    reopenAppAfter(0);

    expect(isLocked()).toBe(true);
  });

  it('does not undo a lock that was due', async () => {
    reopenAppAfter(10 * MINUTE_MS);
    shiftWallClock(-10 * MINUTE_MS);
    await launchApp();

    expect(isLocked()).toBe(true);
  });
});

describe('wrong attempts', () => {
  it('allow the right passcode after four', async () => {
    await failAttempts(4);

    expect(await lock.unlockWithPasscode('2580')).toBe(true);
  });

  it('block the right passcode after five', async () => {
    await failAttempts(5);

    expect(await lock.unlockWithPasscode('2580')).toBe(false);
  });

  it('block for no longer than 60 s', async () => {
    await failAttempts(5);
    platform.clock.advanceTime(MINUTE_MS);

    expect(await lock.unlockWithPasscode('2580')).toBe(true);
  });

  it('are counted across a relaunch', async () => {
    await failAttempts(3);
    await launchApp();
    await failAttempts(2);

    expect(await lock.unlockWithPasscode('2580')).toBe(false);
  });

  it('are all counted when they overlap', async () => {
    const passcodes = ['0001', '0002', '0003', '0004', '0005', '2580'];
    const results = await Promise.all(passcodes.map((digits) => lock.unlockWithPasscode(digits)));

    expect(results).not.toContain(true);
  });

  it('are reset by an unlock', async () => {
    await failAttempts(4);
    await lock.unlockWithPasscode('2580');
    await failAttempts(4);

    expect(await lock.unlockWithPasscode('2580')).toBe(true);
  });

  describe('that precede a relaunch by 20 s', () => {
    beforeEach(async () => {
      await failAttempts(5);
      platform.clock.advanceTime(20_000);
      await launchApp();
    });

    it('still block 30 s after it', async () => {
      platform.clock.advanceTime(30_000);

      expect(await lock.unlockWithPasscode('2580')).toBe(false);
    });

    it('no longer block 40 s after it', async () => {
      platform.clock.advanceTime(40_000);

      expect(await lock.unlockWithPasscode('2580')).toBe(true);
    });
  });

  it('still block when the clock is set forward', async () => {
    await failAttempts(5);
    shiftWallClock(60 * MINUTE_MS);

    expect(await lock.unlockWithPasscode('2580')).toBe(false);
  });

  it('block for at most 60 s when the clock is set back', async () => {
    await failAttempts(5);
    shiftWallClock(-60 * MINUTE_MS);
    await launchApp();
    platform.clock.advanceTime(MINUTE_MS);

    expect(await lock.unlockWithPasscode('2580')).toBe(true);
  });
});

describe('biometrics', () => {
  beforeEach(async () => {
    await lock.updateSettings({ usesBiometrics: true });
    reopenAppAfter(2 * MINUTE_MS);
  });

  it('unlock for a recognized user', async () => {
    await lock.unlockWithBiometrics();

    expect(isLocked()).toBe(false);
  });

  it.each([
    ['for an unrecognized user', () => (platform.biometrics.recognizesUser = false)],
    ['when they are turned off', () => lock.updateSettings({ usesBiometrics: false })],
    ['while input is blocked', () => failAttempts(5)],
  ])('do not unlock %s', async (_description, arrangeCase) => {
    await arrangeCase();
    await lock.unlockWithBiometrics();

    expect(isLocked()).toBe(true);
  });
});
