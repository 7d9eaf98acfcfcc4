import { StyleSheet } from 'react-native';
import { getCardStyle } from '@/constants/styles';
import { SPACING, type Theme } from '@/constants/themes';

export const createStyles = (theme: Theme) =>
  StyleSheet.create({
    listHeader: { gap: SPACING.md, marginBottom: SPACING.md },
    card: { ...getCardStyle(theme), gap: SPACING.sm, marginBottom: SPACING.sm, padding: 12 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    author: { flex: 1 },
  });
