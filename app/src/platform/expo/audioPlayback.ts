import { createVideoPlayer, type VideoPlayerStatus } from 'expo-video';
import type { AudioPlayback, PlaybackState } from '../media';

const TIME_UPDATE_INTERVAL_SEC = 0.25;

/** Android reports `idle` at the end of the audio. */
const PLAYBACK_STATUSES: Record<VideoPlayerStatus, PlaybackState['status']> = {
  idle: 'ready',
  loading: 'loading',
  readyToPlay: 'ready',
  error: 'failed',
};

export const audioPlayback: AudioPlayback = {
  createPlayer(uri, onStateChange) {
    // The system's lock screen shows this title without the passcode, so it names no file.
    const player = createVideoPlayer({ uri, metadata: { title: 'Hayloft' } });
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    player.preservesPitch = true;
    player.staysActiveInBackground = true;
    player.showNowPlayingNotification = true;

    /** On iOS, a property is updated after its event is sent, so `changes` takes precedence. */
    function reportState(changes: Partial<PlaybackState>): void {
      onStateChange({
        status: PLAYBACK_STATUSES[player.status],
        isPlaying: player.playing,
        positionSec: player.currentTime,
        durationSec: player.duration > 0 ? player.duration : 0,
        ...changes,
      });
    }

    const subscriptions = [
      player.addListener('statusChange', ({ status }) =>
        reportState({ status: PLAYBACK_STATUSES[status] }),
      ),
      player.addListener('playingChange', ({ isPlaying }) => reportState({ isPlaying })),
      player.addListener('timeUpdate', ({ currentTime }) =>
        reportState({ positionSec: currentTime }),
      ),
      player.addListener('playToEnd', () => {
        player.pause();
        player.currentTime = 0;
        reportState({ isPlaying: false, positionSec: 0 });
      }),
    ];

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo(positionSec) {
        player.currentTime = positionSec;
      },
      setRate(rate) {
        const wasPlaying = player.playing;
        player.playbackRate = rate;
        // On iOS, setting the rate starts playback.
        if (!wasPlaying) player.pause();
      },
      release() {
        for (const subscription of subscriptions) subscription.remove();
        player.pause();
        player.release();
      },
    };
  },
};
