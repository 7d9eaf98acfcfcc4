import type { FakeClock } from '../FakeClock';
import type { FakeFileSystem } from '../FakeFileSystem';
import type { FakeLifecycle } from '../FakeLifecycle';
import type { FakeNetwork } from '../FakeNetwork';

export interface BaseFakes {
  fileSystem: FakeFileSystem;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
}
