import { EventEmitter } from 'node:events';
import { createVideoPlayer } from 'expo-video';
import { audioPlayback } from './audioPlayback';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

function createPlayer() {
  const events = new EventEmitter();
  const nativePlayer = {
    status: 'readyToPlay',
    playing: false,
    currentTime: 30,
    duration: 60,
    // Setting the rate of an AVPlayer starts playback.
    set playbackRate(rate) {
      this.playing = rate > 0;
    },
    pause() {
      this.playing = false;
    },
    addListener: (name, listener) => events.on(name, listener),
  };
  createVideoPlayer.mockReturnValue(nativePlayer);
  const states = [];
  const player = audioPlayback.createPlayer('file:///talk.mp3', (state) => states.push(state));
  return { player, nativePlayer, events, states };
}

it('rewinds at the end, so that Play starts again', () => {
  const { nativePlayer, events, states } = createPlayer();
  Object.assign(nativePlayer, { status: 'idle', playing: true, currentTime: 60 });

  events.emit('playToEnd');

  expect(states).toEqual([{ status: 'ready', isPlaying: false, positionSec: 0, durationSec: 60 }]);
});

it('stays paused when the rate changes', () => {
  const { player, nativePlayer } = createPlayer();

  player.setRate(1.5);

  expect(nativePlayer.playing).toBe(false);
});
