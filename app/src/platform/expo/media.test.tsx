import { EventEmitter } from 'node:events';
import { render, screen } from '@testing-library/react-native';
import { createVideoPlayer, useVideoPlayer } from 'expo-video';
import { audioPlayback } from './audioPlayback';
import { PageView } from './PageView';
import { VideoPlayerView } from './VideoPlayerView';

jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(),
  useVideoPlayer: jest.fn(),
  VideoView: 'VideoView',
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

describe('audioPlayback', () => {
  function createPlayer() {
    const events = new EventEmitter();
    const nativePlayer = {
      status: 'readyToPlay',
      playing: false,
      currentTime: 30,
      duration: 60,
      // As AVPlayer does.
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

    expect(states).toEqual([
      { status: 'ready', isPlaying: false, positionSec: 0, durationSec: 60 },
    ]);
  });

  it('stays paused when the rate changes', () => {
    const { player, nativePlayer } = createPlayer();

    player.setRate(1.5);

    expect(nativePlayer.playing).toBe(false);
  });
});

describe('VideoPlayerView', () => {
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
});

describe('PageView', () => {
  function renderWebView(uri) {
    render(<PageView uri={uri} label="Preview" onError={() => {}} />);
    return screen.getByLabelText('Preview').props;
  }

  it.each([
    ['https://nas.test/previews/page?token=a%2Fb', true],
    ['https://other.test/', false],
  ])('decides that navigation to %s is %s', (url, isAllowed) => {
    const webView = renderWebView('https://NAS.test:443/previews/page?token=a%2Fb');

    expect(webView.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  it.each([
    ['file:///documents/preview.html', true],
    ['https://nas.test/previews/page', false],
  ])('sets file access for %s to %s', (uri, isAllowed) => {
    expect(renderWebView(uri).allowFileAccess).toBe(isAllowed);
  });
});
