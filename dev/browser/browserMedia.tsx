import { getMimeType } from '@hayloft/contract/fileTypes';
import { audioPlayback } from '@/platform/expo/audioPlayback';
import { VideoPlayerView } from '@/platform/expo/VideoPlayerView';
import type { Platform } from '@/platform/Platform';
import type { FakeFileSystem } from '../fakes/FakeFileSystem';

/** The phone's own expo-video adapters, and an iframe in place of its web view. */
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

  return {
    mediaViews: {
      PageView: ({ uri, label }) => (
        <iframe title={label} src={resolveUri(uri)} style={{ flex: 1, border: 0 }} />
      ),
      VideoPlayerView: (props) => <VideoPlayerView {...props} uri={resolveUri(props.uri)} />,
    },
    audioPlayback: {
      createPlayer: (uri, onStateChange) =>
        audioPlayback.createPlayer(resolveUri(uri), onStateChange),
    },
  };
}
