import type { AppLifecycle, LifecycleState } from '@/platform/device';
import { Emitter } from '@/utils/Emitter';

export class FakeLifecycle extends Emitter<LifecycleState> implements AppLifecycle {
  private state: LifecycleState = 'active';

  getState(): LifecycleState {
    return this.state;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.emitEvent(state);
  }
}
