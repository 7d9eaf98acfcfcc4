import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  texts: { flex: 1, gap: 2 },
  target: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  targetLabel: { flexShrink: 1 },
  progress: { gap: SPACING.xs },
});
