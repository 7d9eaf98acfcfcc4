import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { sendPushToken } from '@/api/notifications';
import type { PushService } from '@/platform/push';
import type { SessionCore } from '../createSessionCore';
import { savePushToken } from './pushTokenStorage';

const REFUSAL_KEY = 'push/isPermissionRefused';

type PushStatus = 'unregistered' | 'registered' | 'denied' | 'failed';

/** Keeps `Account.pushToken`, here and on the server, consistent with the notification permission. */
export class PushRegistration {
  readonly store = createStore<{ status: PushStatus }>(() => ({ status: 'unregistered' }));
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly session: Pick<SessionCore, 'platform' | 'account' | 'api' | 'storage'>,
    private readonly pushService: PushService,
  ) {}

  /** Needs a visible screen, because it can show the permission prompt. It reports to `store`. */
  updateRegistration(): Promise<void> {
    return this.runExclusively(async () => {
      const status = await this.applyPermission().catch((): PushStatus => 'failed');
      this.store.setState({ status });
    });
  }

  private async applyPermission(): Promise<PushStatus> {
    const status = (await this.obtainPermission()) ? 'registered' : 'denied';
    if (status === this.store.getState().status) return status;

    if (status === 'registered') {
      await this.setPushToken(await this.pushService.register());
    } else {
      await this.pushService.unregister();
      await this.setPushToken(undefined);
    }
    return status;
  }

  private async setPushToken(pushToken: string | undefined): Promise<void> {
    const { account, api, storage } = this.session;
    await savePushToken(storage, pushToken);
    account.pushToken = pushToken;
    await sendPushToken(api, account.pushToken ?? null);
  }

  /** Android would repeat its prompt after a refusal, so a refusal is remembered. */
  private async obtainPermission(): Promise<boolean> {
    const { storage, platform } = this.session;
    if (await storage.getValue(REFUSAL_KEY)) return platform.systemNotifications.hasPermission();
    const isGranted = await platform.systemNotifications.requestPermission();
    if (!isGranted) await storage.setValue(REFUSAL_KEY, true);
    return isGranted;
  }
}
