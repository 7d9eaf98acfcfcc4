import pLimit from 'p-limit';
import { logError } from '@/utils/errors';
import { Timer } from '@/utils/Timer';
import type { SessionCore } from '../createSessionCore';
import { getUnlockInterval, isInInterval, type TimeInterval } from '../passcode/lockRules';
import type { PasscodeLock } from '../passcode/PasscodeLock';
import { listSections, serializeManifest } from './manifests';
import { getProviderUri, STATE_FILE_NAME, writeIfChanged } from './providerStorage';

const UNBOUNDED_INTERVAL: TimeInterval = { startMs: 0, endMs: Number.MAX_SAFE_INTEGER };

/** Publishes the credentials, and the interval in which the file providers may answer. */
export class LockStatePublisher {
  private readonly runExclusively = pLimit(1);
  private readonly expiryTimer: Timer;

  constructor(
    private readonly session: Pick<SessionCore, 'platform' | 'account' | 'token' | 'lifetime'>,
    private readonly passcodeLock: PasscodeLock,
  ) {
    this.expiryTimer = new Timer(session.platform.clock);
  }

  start(): void {
    const { platform, account, token, lifetime } = this.session;
    this.enqueueTask(() =>
      platform.fileProvider.saveCredentials({ serverUrl: account.serverUrl, token }),
    );
    this.schedulePublication();

    lifetime.addCleanup(() => this.expiryTimer.cancelCallback());
    lifetime.addCleanup(() => this.waitUntilIdle());
    // The store also changes when the app is opened, which restores a state that a provider deleted.
    lifetime.addCleanup(this.passcodeLock.store.subscribe(() => this.schedulePublication()));
  }

  waitUntilIdle(): Promise<void> {
    return this.runExclusively(() => {});
  }

  private schedulePublication(): void {
    this.enqueueTask(() => this.publishState());
  }

  private enqueueTask(task: () => Promise<void>): void {
    if (!this.session.lifetime.signal.aborted) this.runExclusively(task).catch(logError);
  }

  private async publishState(): Promise<void> {
    const { clock, fileProvider } = this.session.platform;
    const { prefs } = this.passcodeLock.store.getState();
    const unlockInterval = prefs ? getUnlockInterval(prefs) : UNBOUNDED_INTERVAL;
    const hasChanged = await this.writeState(unlockInterval);

    const timeMs = clock.getTime();
    const isUnlocked = isInInterval(timeMs, unlockInterval);
    this.expiryTimer.cancelCallback();
    if (prefs && unlockInterval && isUnlocked) {
      const delayMs = unlockInterval.endMs + 1 - timeMs;
      this.expiryTimer.scheduleCallback(delayMs, () => this.schedulePublication());
    }
    if (!isUnlocked) await fileProvider.evictCopies();
    if (hasChanged || !isUnlocked) await fileProvider.signalChange();
  }

  /** Returns false when the published state was already current. */
  private async writeState(unlockInterval: TimeInterval | null): Promise<boolean> {
    const { platform, account } = this.session;
    const stateUri = getProviderUri(platform, STATE_FILE_NAME);
    try {
      await platform.fileSystem.createDirectory(getProviderUri(platform));
      await platform.fileSystem.excludeFromBackup(getProviderUri(platform));
      const text = serializeManifest({ unlockInterval, sections: listSections(account) });
      return await writeIfChanged(platform, stateUri, text);
    } catch (error) {
      // The previous state can grant more than `unlockInterval`. No state grants nothing.
      await platform.fileSystem.deleteFile(stateUri);
      logError(error);
      return true;
    }
  }
}
