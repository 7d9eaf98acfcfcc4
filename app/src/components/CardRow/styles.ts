import { StyleSheet } from 'react-native';
import { getCardStyle } from '@/constants/styles';
import { SPACING, type Theme } from '@/constants/themes';

export const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      ...getCardStyle(theme),
      flexDirection: 'row',
      alignItems: 'center',
      marginVertical: SPACING.xs,
    },
    highlightedCard: { backgroundColor: theme.colors.accentContainer },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACING.sm },
    texts: { flex: 1, gap: 1 },
    // Occupies the width of an actions button, so that selecting does not reflow the text.
    checkMark: { marginLeft: 6, marginRight: 2 },
  });
