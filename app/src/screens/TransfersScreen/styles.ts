import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  writeRow: { marginVertical: SPACING.xs },
  writeButtons: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
});
