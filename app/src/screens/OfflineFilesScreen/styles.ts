import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  progress: { paddingBottom: SPACING.sm },
});
