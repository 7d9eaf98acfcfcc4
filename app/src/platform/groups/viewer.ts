import type { AudioPlayback, MediaViews, VideoThumbnails } from '../media';

export interface ViewerPlatform {
  mediaViews: MediaViews;
  audioPlayback: AudioPlayback;
  videoThumbnails: VideoThumbnails;
}
