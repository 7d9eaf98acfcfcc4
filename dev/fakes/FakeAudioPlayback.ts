import type { AudioPlayback, AudioPlayer, PlaybackState } from '@/platform/media';

/** Stays in the `loading` state until a test calls `updateState`. */
class FakeAudioPlayer implements AudioPlayer {
  state: PlaybackState = { status: 'loading', isPlaying: false, positionSec: 0, durationSec: 0 };
  rate = 1;
  isReleased = false;
  private playsWhenReady = false;

  constructor(
    readonly uri: string,
    private readonly onStateChange: (state: PlaybackState) => void,
  ) {}

  updateState(changes: Partial<PlaybackState> = {}): void {
    this.requireUnreleasedPlayer();
    const state = { ...this.state, ...changes };
    this.state = { ...state, isPlaying: this.playsWhenReady && state.status === 'ready' };
    this.onStateChange(this.state);
  }

  play(): void {
    this.playsWhenReady = true;
    this.updateState();
  }

  pause(): void {
    this.playsWhenReady = false;
    this.updateState();
  }

  seekTo(positionSec: number): void {
    this.updateState({ positionSec });
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.updateState();
  }

  release(): void {
    this.requireUnreleasedPlayer();
    this.isReleased = true;
  }

  private requireUnreleasedPlayer(): void {
    if (this.isReleased) throw new Error(`The player of ${this.uri} was released`);
  }
}

export class FakeAudioPlayback implements AudioPlayback {
  readonly players: FakeAudioPlayer[] = [];

  createPlayer(uri: string, onStateChange: (state: PlaybackState) => void): AudioPlayer {
    const player = new FakeAudioPlayer(uri, onStateChange);
    this.players.push(player);
    return player;
  }
}
