import { StyleSheet } from 'react-native';
import { RADII, SPACING, TEXT_STYLES, type Theme } from '@/constants/themes';

export const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.md,
      paddingTop: SPACING.sm,
    },
    compactContent: { gap: SPACING.sm },
    landscapeContent: { flexDirection: 'row', gap: SPACING.xl },
    prompt: { width: 288, flexShrink: 1, alignItems: 'center', gap: SPACING.md },
    centeredText: { textAlign: 'center' },
    // Reserves two lines, so that a message does not move the keys.
    messages: { minHeight: 2 * TEXT_STYLES.bodySmall.lineHeight },
    dots: { flexDirection: 'row', gap: SPACING.md },
    dot: {
      width: 16,
      height: 16,
      borderRadius: RADII.pill,
      borderWidth: 1.5,
      borderColor: colors.onSurfaceVariant,
    },
    filledDot: { borderColor: colors.accentText, backgroundColor: colors.accentText },
    errorDot: { borderColor: colors.danger },
    input: { gap: SPACING.md },
    keyRow: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
    key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
    digitKey: { backgroundColor: colors.surface, boxShadow: shadows.resting },
    footer: { minHeight: 50, justifyContent: 'center' },
  });
