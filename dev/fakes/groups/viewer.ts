import { FakeAudioPlayback } from '../FakeAudioPlayback';
import { fakeMediaViews } from '../fakeMediaViews';
import { FakeVideoThumbnails } from '../FakeVideoThumbnails';
import type { BaseFakes } from './BaseFakes';

export function createViewerFakes({ fileSystem }: BaseFakes) {
  return {
    mediaViews: fakeMediaViews,
    audioPlayback: new FakeAudioPlayback(),
    videoThumbnails: new FakeVideoThumbnails(fileSystem),
  };
}
