import { createElement } from 'react';
import type { MediaViews } from '@/platform/media';

/** Host elements without content. A test finds one by its label, and reads its `uri`. */
export const fakeMediaViews: MediaViews = {
  PageView: ({ label, ...props }) => createElement('PageView', { ...props, 'aria-label': label }),
  VideoPlayerView: ({ label, ...props }) =>
    createElement('VideoPlayerView', { ...props, 'aria-label': label }),
};
