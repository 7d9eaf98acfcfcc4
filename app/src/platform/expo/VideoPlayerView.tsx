import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import type { MediaViewProps } from '../media';

export function VideoPlayerView({ uri, label, onError }: MediaViewProps): ReactElement {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  // The system's full-screen view and picture in picture would lie above the passcode lock.
  return (
    <VideoView
      aria-label={label}
      player={player}
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
