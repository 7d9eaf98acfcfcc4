import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  card: { marginVertical: SPACING.xs },
  failureFooter: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  failureMessage: { flexShrink: 1 },
  failureButtons: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginRight: -SPACING.sm,
  },
});
