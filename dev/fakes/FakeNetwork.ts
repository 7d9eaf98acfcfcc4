import type { Network, NetworkType } from '@/platform/device';
import { Emitter } from '@/utils/Emitter';

/** Changes only what the phone reports. Use FaultProxy to make requests fail as well. */
export class FakeNetwork extends Emitter<NetworkType> implements Network {
  private type: NetworkType = 'wifi';

  async getType(): Promise<NetworkType> {
    return this.type;
  }

  setType(type: NetworkType): void {
    this.type = type;
    this.emitEvent(type);
  }
}
