import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
