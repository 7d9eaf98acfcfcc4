import type { ComponentType } from 'react';

export interface MediaViewProps {
  /** A signed URL or a local file. */
  uri: string;
  /** The name for screen readers. */
  label: string;
  onError(): void;
}

/** The native views of the viewer. Each fills its parent. */
export interface MediaViews {
  /** A web view that displays the page at `uri`, and navigates nowhere else. */
  PageView: ComponentType<MediaViewProps>;
  /** Starts to play when it mounts, and has the system's controls. */
  VideoPlayerView: ComponentType<MediaViewProps>;
}

export interface PlaybackState {
  status: 'loading' | 'ready' | 'failed';
  isPlaying: boolean;
  positionSec: number;
  /** 0 until the duration is known. */
  durationSec: number;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setRate(rate: number): void;
  /** Stops playback. Every later call on this player throws. */
  release(): void;
}

export interface AudioPlayback {
  /** The player starts paused. At the end of the audio it pauses and rewinds. */
  createPlayer(uri: string, onStateChange: (state: PlaybackState) => void): AudioPlayer;
}

export interface VideoThumbnails {
  /** Writes a JPEG of the local video's first frame to the cache directory, and returns its URI. */
  createThumbnail(videoUri: string): Promise<string>;
}
