import type { AuthState } from '@/services/auth/AuthService';
import { createDependencies, type Dependencies } from '@/services/createDependencies';
import type { Session } from '@/services/createSession';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { addTestCleanup } from './cleanup';
import { startFaultProxy, type FaultProxy } from './faultProxy';
import { TEST_PASSWORD, type TestUser } from './TestUser';

/** The app's services on a fake device, connected to a server through a FaultProxy. */
export class TestPhone {
  readonly platform = createFakePlatform();
  dependencies: Dependencies = createDependencies(this.platform);

  constructor(readonly proxy: FaultProxy) {}

  get authState(): AuthState {
    return this.dependencies.auth.store.getState();
  }

  get session(): Session {
    const { session } = this.authState;
    if (!session) throw new Error('TestPhone is not signed in');
    return session;
  }

  async signIn(user: TestUser): Promise<void> {
    await this.dependencies.restoreState();
    await this.dependencies.auth.signIn(this.proxy.url, user.username, TEST_PASSWORD);
  }

  async terminateApp(): Promise<void> {
    await this.authState.session?.lifetime.dispose();
  }

  /** Discards everything in memory, and starts again from the device's storage. */
  async relaunchApp(): Promise<void> {
    await this.terminateApp();
    this.dependencies = createDependencies(this.platform);
    await this.dependencies.restoreState();
  }

  /** Sends the app to the background, and returns to it. */
  reopenApp(): void {
    this.platform.lifecycle.setState('background');
    this.platform.lifecycle.setState('active');
  }

  /** Returns the keys, database names, file URIs and notification ids, except the UI state. */
  async listStoredItems(): Promise<string[]> {
    const { keyValueStorage, secureStorage, sqlite, fileSystem, systemNotifications } =
      this.platform;
    return [
      ...keyValueStorage.items.keys(),
      ...secureStorage.items.keys(),
      ...sqlite.databases.keys(),
      ...fileSystem.files.keys(),
      ...(await systemNotifications.listShownIds()),
    ].filter((name) => !name.endsWith('device/uiState'));
  }

  /** Makes the clock run about ten times as fast for the rest of the test, to shorten backoffs. */
  accelerateClock(): void {
    const timer = setInterval(() => this.platform.clock.advanceTime(100), 10);
    addTestCleanup(() => clearInterval(timer));
  }

  disconnectNetwork(): void {
    this.proxy.setFaults(() => 'reset');
    this.platform.network.setType('none');
  }

  reconnectNetwork(): void {
    this.proxy.clearFaults();
    this.platform.network.setType('wifi');
  }
}

/** Returns a signed-out phone, which is shut down after the current test. */
export async function createTestPhone(serverUrl: string): Promise<TestPhone> {
  const phone = new TestPhone(await startFaultProxy(serverUrl));
  addTestCleanup(async () => {
    await phone.terminateApp();
    await phone.proxy.stop();
  });
  return phone;
}

export async function createSignedInPhone(user: TestUser): Promise<TestPhone> {
  const phone = await createTestPhone(user.serverUrl);
  await phone.signIn(user);
  return phone;
}
