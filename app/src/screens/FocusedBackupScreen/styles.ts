import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  // Pure black switches the pixels of an OLED display off.
  screen: { flex: 1, backgroundColor: '#000000' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  dimmed: { opacity: 0.6 },
  progress: { width: '100%', maxWidth: 260 },
  text: { textAlign: 'center' },
  hint: { maxWidth: 280, marginTop: SPACING.md, textAlign: 'center' },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
