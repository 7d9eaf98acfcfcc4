import { useEffect, useRef, useState } from 'react';
import type { AudioPlayer, PlaybackState } from '@/platform/media';
import { useDependencies } from '../useDependencies';

const PLAYBACK_RATES = [1, 1.25, 1.5, 2];

const INITIAL_STATE: PlaybackState = {
  status: 'loading',
  isPlaying: false,
  positionSec: 0,
  durationSec: 0,
};

export interface AudioControls extends PlaybackState {
  rate: number;
  togglePlayback(): void;
  seekTo(positionSec: number): void;
  selectNextRate(): void;
}

/** Plays `uri` until the component unmounts. */
export function useAudioPlayer(uri: string): AudioControls {
  const { audioPlayback } = useDependencies().platform;
  const playerRef = useRef<AudioPlayer | null>(null);
  const [state, setState] = useState(INITIAL_STATE);
  const [rate, setRate] = useState(1);

  useEffect(() => {
    const player = audioPlayback.createPlayer(uri, setState);
    playerRef.current = player;
    player.play();
    return () => {
      playerRef.current = null;
      player.release();
    };
  }, [audioPlayback, uri]);

  return {
    ...state,
    rate,
    togglePlayback: () =>
      state.isPlaying ? playerRef.current?.pause() : playerRef.current?.play(),
    seekTo(requestedSec) {
      const positionSec = Math.min(Math.max(requestedSec, 0), state.durationSec);
      playerRef.current?.seekTo(positionSec);
      setState((currentState) => ({ ...currentState, positionSec }));
    },
    selectNextRate() {
      const nextRate = PLAYBACK_RATES.find((candidate) => candidate > rate) ?? 1;
      playerRef.current?.setRate(nextRate);
      setRate(nextRate);
    },
  };
}
