import { getMimeType } from '@hayloft/contract/fileTypes';
import { VideoPlayerView } from '@/platform/expo/VideoPlayerView';
import type { AudioPlayer, PlaybackState } from '@/platform/media';
import type { Platform } from '@/platform/Platform';
import type { FakeFileSystem } from '../fakes/FakeFileSystem';

/** The phone's own video view, with an iframe for its web view and an audio element for audio. */
export function createBrowserMedia(
  fileSystem: FakeFileSystem,
): Pick<Platform, 'mediaViews' | 'audioPlayback'> {
  const objectUrls = new Map<string, string>();

  /** A browser cannot load the `file:` URIs of the in-memory file system. */
  function resolveUri(uri: string): string {
    if (!uri.startsWith('file:')) return uri;
    const objectUrl =
      objectUrls.get(uri) ??
      URL.createObjectURL(new Blob([fileSystem.readFile(uri)], { type: getMimeType(uri) }));
    objectUrls.set(uri, objectUrl);
    return objectUrl;
  }

  // The app passes such URIs to expo-image too, for offline photos.
  new MutationObserver(() => {
    for (const image of document.querySelectorAll<HTMLImageElement>('img[src^="file:"]')) {
      if (fileSystem.files.has(image.src)) image.src = resolveUri(image.src);
    }
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['src'] });

  return {
    mediaViews: {
      PageView: ({ uri, label }) => (
        <iframe title={label} src={resolveUri(uri)} style={{ flex: 1, border: 0 }} />
      ),
      VideoPlayerView: (props) => <VideoPlayerView {...props} uri={resolveUri(props.uri)} />,
    },
    audioPlayback: {
      createPlayer: (uri, onStateChange) => createAudioPlayer(resolveUri(uri), onStateChange),
    },
  };
}

/** In a browser, expo-video plays nothing without a mounted video view. */
function createAudioPlayer(
  url: string,
  onStateChange: (state: PlaybackState) => void,
): AudioPlayer {
  const audio = new Audio(url);
  const listeners = new AbortController();

  function reportState(): void {
    if (audio.ended && audio.paused) audio.currentTime = 0;
    const loadStatus = audio.readyState === audio.HAVE_NOTHING ? 'loading' : 'ready';
    onStateChange({
      status: audio.error ? 'failed' : loadStatus,
      isPlaying: !audio.paused,
      positionSec: audio.currentTime,
      durationSec: Number.isFinite(audio.duration) ? audio.duration : 0,
    });
  }
  for (const type of ['loadedmetadata', 'timeupdate', 'play', 'pause', 'ended', 'error'])
    audio.addEventListener(type, reportState, { signal: listeners.signal });

  return {
    play: () => void audio.play().catch(reportState),
    pause: () => audio.pause(),
    seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    setRate(rate) {
      audio.playbackRate = rate;
    },
    release() {
      listeners.abort();
      audio.pause();
    },
  };
}
