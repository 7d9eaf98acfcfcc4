import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { formatPlaybackTime } from '@/utils/playbackTime';
import { styles } from './styles';

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  const { colors } = useAppTheme();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const displayedSec = draggedSec ?? positionSec;

  function finishDrag(targetSec: number): void {
    onSeek(targetSec);
    setDraggedSec(null);
  }

  return (
    <View style={styles.seekBar}>
      <Slider
        accessibilityLabel="Playback position"
        value={displayedSec}
        maximumValue={durationSec || 1}
        disabled={durationSec === 0}
        tapToSeek
        onSlidingStart={setDraggedSec}
        // A screen reader changes the value without a drag.
        onValueChange={draggedSec === null ? onSeek : setDraggedSec}
        onSlidingComplete={finishDrag}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.onSurfaceVariant}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <View style={styles.playbackTimes}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {formatPlaybackTime(displayedSec)}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {formatPlaybackTime(durationSec)}
        </AppText>
      </View>
    </View>
  );
}
