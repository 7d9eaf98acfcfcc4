import type { AppLifecycle, LifecycleState } from '@/platform/device';
import { FakeEventSource } from './FakeEventSource';

export class FakeLifecycle extends FakeEventSource<LifecycleState> implements AppLifecycle {
  private state: LifecycleState = 'active';

  getState(): LifecycleState {
    return this.state;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.emitEvent(state);
  }
}
