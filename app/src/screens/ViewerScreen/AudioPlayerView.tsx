import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { useAudioPlayer, type AudioControls } from '@/hooks/viewer/useAudioPlayer';
import type { MediaViewProps } from '@/platform/media';
import { SeekBar } from './SeekBar';
import { styles } from './styles';

const SKIP_SEC = 15;

export function AudioPlayerView({ uri, onError }: MediaViewProps): ReactElement {
  const { colors } = useAppTheme();
  const audio = useAudioPlayer(uri);

  useEffect(() => {
    if (audio.status === 'failed') onError();
  }, [audio.status, onError]);

  return (
    <ScrollView contentContainerStyle={styles.audioPlayer}>
      <View style={styles.audioCoverArea}>
        <View style={styles.audioCover}>
          {audio.status === 'loading' ? (
            <ActivityIndicator aria-label="Loading" size="large" color={colors.accentText} />
          ) : (
            <Icon name="musical-notes" size={80} color="accentText" />
          )}
        </View>
      </View>
      <SeekBar
        positionSec={audio.positionSec}
        durationSec={audio.durationSec}
        onSeek={audio.seekTo}
      />
      <View style={styles.audioControls}>
        <SkipButton audio={audio} direction="back" />
        <Touchable
          aria-label={audio.isPlaying ? 'Pause' : 'Play'}
          onPress={audio.togglePlayback}
          style={styles.playbackToggle}
        >
          <Icon name={audio.isPlaying ? 'pause' : 'play'} size={34} color="onAccent" />
        </Touchable>
        <SkipButton audio={audio} direction="forward" />
      </View>
      <Button variant="text" label={`Speed ${audio.rate}×`} onPress={audio.selectNextRate} />
    </ScrollView>
  );
}

interface SkipButtonProps {
  audio: AudioControls;
  direction: 'back' | 'forward';
}

function SkipButton({ audio, direction }: SkipButtonProps): ReactElement {
  const offsetSec = direction === 'back' ? -SKIP_SEC : SKIP_SEC;
  return (
    <Touchable
      aria-label={`Skip ${direction} ${SKIP_SEC} seconds`}
      disabled={audio.durationSec === 0}
      onPress={() => audio.seekTo(audio.positionSec + offsetSec)}
      style={styles.skipButton}
    >
      <Icon name={`play-${direction}`} size={28} />
      <AppText variant="caption" color="onSurfaceVariant">
        {SKIP_SEC} s
      </AppText>
    </Touchable>
  );
}
