import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md },
  grid: { paddingHorizontal: SPACING.md - SPACING.xs },
  statusContent: { flexGrow: 1 },
  sectionTitle: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
