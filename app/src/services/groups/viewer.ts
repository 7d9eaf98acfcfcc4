import type { BaseSession } from '../createSession';
import { VideoThumbnailCache } from '../previews/VideoThumbnailCache';

export interface ViewerServices {
  videoThumbnailCache: VideoThumbnailCache;
}

export async function startViewerServices(session: BaseSession): Promise<ViewerServices> {
  return { videoThumbnailCache: new VideoThumbnailCache(session) };
}
