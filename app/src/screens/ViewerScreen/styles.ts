import { StyleSheet } from 'react-native';
import { DARK_THEME, MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/themes';

/** The viewer is dark in both themes. */
const { colors } = DARK_THEME;

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

export const styles = StyleSheet.create({
  centeredContent: { ...CENTERED, flexGrow: 1 },
  hidden: { display: 'none' },
  actionButtons: {
    alignSelf: 'center',
    minWidth: 260,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.lg,
  },

  gallery: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  galleryBar: { position: 'absolute', left: 0, right: 0, zIndex: 1, backgroundColor: colors.scrim },
  galleryFooter: { ...CENTERED, bottom: 0, flexDirection: 'row', gap: SPACING.md },
  // expo-image decodes at the layout size, and Android cannot draw a 50-megapixel bitmap in full.
  // So a zoomed photo gets a second layer, laid out three times as large and scaled back.
  photoDetail: {
    position: 'absolute',
    left: '-100%',
    top: '-100%',
    width: '300%',
    height: '300%',
    transform: [{ scale: 1 / 3 }],
  },

  audioPlayer: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  // The cover takes the height that the controls leave.
  audioCoverArea: { ...CENTERED, flex: 1, minHeight: 120 },
  audioCover: {
    ...CENTERED,
    flex: 1,
    maxHeight: 192,
    maxWidth: 192,
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentContainer,
  },
  seekBar: { width: '100%', maxWidth: 480, paddingHorizontal: SPACING.sm },
  slider: { height: MIN_TOUCH_TARGET },
  playbackTimes: { flexDirection: 'row', justifyContent: 'space-between' },
  audioControls: { ...CENTERED, flexDirection: 'row', gap: SPACING.xl },
  playbackToggle: {
    ...CENTERED,
    width: 72,
    height: 72,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  skipButton: { ...CENTERED, minWidth: 56, minHeight: 56 },
});
