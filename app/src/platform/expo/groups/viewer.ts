import type { ViewerPlatform } from '../../groups/viewer';
import { audioPlayback } from '../audioPlayback';
import { PageView } from '../PageView';
import { VideoPlayerView } from '../VideoPlayerView';
import { videoThumbnails } from '../videoThumbnails';

export function createViewerAdapters(): ViewerPlatform {
  return { mediaViews: { PageView, VideoPlayerView }, audioPlayback, videoThumbnails };
}
