import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { LifecycleState } from '@/platform/device';
import type { Platform } from '@/platform/Platform';
import { logError, UserFacingError } from '@/utils/errors';
import { Timer } from '@/utils/Timer';
import type { AccountIdentity } from '../auth/Account';
import type { Lifetime } from '../Lifetime';
import {
  BLOCK_DURATION_MS,
  getUnlockInterval,
  isInInterval,
  isLockDue,
  isValidPasscode,
  MAX_FAILED_ATTEMPTS,
} from './lockRules';
import {
  deletePasscode,
  readSecurityPrefs,
  writeSecurityPrefs,
  type SecurityPrefs,
} from './passcodeStorage';

type LockSettings = Pick<SecurityPrefs, 'reauthMinutes' | 'usesBiometrics'>;

const DEFAULT_SETTINGS: LockSettings = { reauthMinutes: 1, usesBiometrics: false };
const NO_FAILED_ATTEMPTS = { failedAttemptCount: 0, blockedUntilMs: null };

interface LockState {
  /** Null while the passcode is off. */
  prefs: SecurityPrefs | null;
  isLocked: boolean;
  /** Becomes true only after the lock was checked, so that no frame shows content before it. */
  isAppActive: boolean;
}

/** The passcode of one account, and whether the app is locked. */
export class PasscodeLock {
  readonly store = createStore<LockState>(() => ({
    prefs: null,
    isLocked: false,
    isAppActive: false,
  }));
  private readonly runExclusively = pLimit(1);
  private wasInBackground = false;
  private readonly blockTimer: Timer;

  constructor(
    private readonly platform: Platform,
    private readonly account: AccountIdentity,
  ) {
    this.blockTimer = new Timer(platform.clock);
  }

  async start(lifetime: Lifetime): Promise<void> {
    const { lifecycle, deepLinks, clock } = this.platform;
    const prefs = await readSecurityPrefs(this.platform, this.account);
    const isAppActive = lifecycle.getState() === 'active';
    this.wasInBackground = !isAppActive;
    this.store.setState({ prefs, isAppActive, isLocked: prefs?.reauthMinutes === 0 });
    this.lockIfDue();
    if (prefs?.blockedUntilMs) await this.blockInput(prefs.blockedUntilMs - clock.getTime());

    lifetime.addCleanup(() => this.waitUntilSaved());
    lifetime.addCleanup(() => this.blockTimer.cancelCallback());
    lifetime.addCleanup(lifecycle.subscribe((state) => this.handleLifecycleChange(state)));
    // In split screen, another app can open this one without a lifecycle change.
    lifetime.addCleanup(deepLinks.subscribe(() => this.lockIfDue()));
  }

  /** Turns the passcode on, or changes it. */
  async setPasscode(passcode: string): Promise<void> {
    if (!isValidPasscode(passcode)) throw new UserFacingError('A passcode has 4 to 6 digits');
    const salt = this.platform.createUuid();
    await this.savePrefs({
      ...(this.getPrefs() ?? DEFAULT_SETTINGS),
      ...NO_FAILED_ATTEMPTS,
      salt,
      passcodeHash: await this.platform.hashText(salt + passcode),
      passcodeLength: passcode.length,
      lastUnlockAt: this.platform.clock.getTime(),
    });
  }

  async removePasscode(): Promise<void> {
    await this.runExclusively(() => deletePasscode(this.platform, this.account));
    this.store.setState({ prefs: null, isLocked: false });
  }

  async updateSettings(settings: Partial<LockSettings>): Promise<void> {
    const prefs = this.getPrefs();
    if (prefs) await this.savePrefs({ ...prefs, ...settings });
  }

  /** Returns false for a wrong `passcode`, and for any `passcode` while input is blocked. */
  async unlockWithPasscode(passcode: string): Promise<boolean> {
    const passcodeHash = await this.platform.hashText((this.getPrefs()?.salt ?? '') + passcode);
    const prefs = this.getPrefs();
    if (!prefs || prefs.blockedUntilMs !== null) return false;
    if (passcodeHash === prefs.passcodeHash) {
      await this.unlockApp();
      return true;
    }

    const failedAttemptCount = prefs.failedAttemptCount + 1;
    if (failedAttemptCount < MAX_FAILED_ATTEMPTS) await this.recordState({ failedAttemptCount });
    else await this.blockInput(BLOCK_DURATION_MS);
    return false;
  }

  async unlockWithBiometrics(): Promise<void> {
    const prefs = this.getPrefs();
    if (!prefs?.usesBiometrics || prefs.blockedUntilMs !== null) return;
    if (await this.platform.biometrics.authenticateUser('Unlock Hayloft')) await this.unlockApp();
  }

  /** The caller must have verified the user's identity. */
  unlockApp(): Promise<void> {
    this.store.setState({ isLocked: false });
    return this.recordState({ ...NO_FAILED_ATTEMPTS, lastUnlockAt: this.platform.clock.getTime() });
  }

  private handleLifecycleChange(state: LifecycleState): void {
    if (state === 'background') {
      this.wasInBackground = true;
      if (this.getPrefs()?.reauthMinutes === 0) this.store.setState({ isLocked: true });
    } else if (state === 'active' && this.wasInBackground) {
      this.wasInBackground = false;
      this.lockIfDue();
    }
    this.store.setState({ isAppActive: state === 'active' });
  }

  private lockIfDue(): void {
    const prefs = this.getPrefs();
    const timeMs = this.platform.clock.getTime();
    if (!prefs || !isLockDue(prefs, timeMs)) return;
    this.store.setState({ isLocked: true });
    if (!isInInterval(timeMs, getUnlockInterval(prefs)))
      void this.recordState({ lastUnlockAt: null });
  }

  /** A timer ends the block, so that a change of the wall clock neither shortens nor extends it. */
  private blockInput(remainingMs: number): Promise<void> {
    const { clock } = this.platform;
    const durationMs = Math.min(remainingMs, BLOCK_DURATION_MS);
    if (durationMs <= 0) return this.recordState(NO_FAILED_ATTEMPTS);
    this.blockTimer.scheduleCallback(durationMs, () => this.recordState(NO_FAILED_ATTEMPTS));
    return this.recordState({ blockedUntilMs: clock.getTime() + durationMs });
  }

  /** For the user's settings, which take effect only when they are stored. */
  private async savePrefs(prefs: SecurityPrefs): Promise<void> {
    await this.writePrefs(prefs);
    this.store.setState({ prefs });
  }

  /** For locking and unlocking, which take effect at once, even when the write fails. */
  private async recordState(changes: Partial<SecurityPrefs>): Promise<void> {
    const previousPrefs = this.getPrefs();
    if (!previousPrefs) return;
    const prefs = { ...previousPrefs, ...changes };
    this.store.setState({ prefs });
    await this.writePrefs(prefs).catch(logError);
  }

  private writePrefs(prefs: SecurityPrefs): Promise<void> {
    return this.runExclusively(() => writeSecurityPrefs(this.platform, this.account, prefs));
  }

  private waitUntilSaved(): Promise<void> {
    return this.runExclusively(() => {});
  }

  private getPrefs(): SecurityPrefs | null {
    return this.store.getState().prefs;
  }
}
