import { EventEmitter } from 'node:events';
import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { VideoPlayerView } from './VideoPlayerView';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

function renderPlayer(onError) {
  const events = new EventEmitter();
  const nativePlayer = {
    play: jest.fn(),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  useVideoPlayer.mockReturnValue(nativePlayer);
  render(<VideoPlayerView uri="file:///clip.mp4" label="Clip" onError={onError} />);
  return { nativePlayer, events };
}

it('starts playback when it mounts', () => {
  expect(renderPlayer(() => {}).nativePlayer.play).toHaveBeenCalledTimes(1);
});

it('reports a playback error', () => {
  const onError = jest.fn();

  renderPlayer(onError).events.emit('statusChange', { status: 'error' });

  expect(onError).toHaveBeenCalledTimes(1);
});
