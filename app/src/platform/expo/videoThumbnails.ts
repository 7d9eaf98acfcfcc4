import { getThumbnailAsync } from 'expo-video-thumbnails';
import type { VideoThumbnails } from '../media';

export const videoThumbnails: VideoThumbnails = {
  createThumbnail: async (videoUri) => (await getThumbnailAsync(videoUri, { quality: 0.6 })).uri,
};
