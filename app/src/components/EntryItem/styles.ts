import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  markedText: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
  tile: { margin: SPACING.xs },
  tileContent: { gap: 2 },
  tileOutline: { position: 'absolute', inset: 0, borderWidth: 3, borderRadius: RADII.sm },
  tileCorner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 6,
  },
  tileMenuIcon: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    opacity: 0.85,
  },
});
