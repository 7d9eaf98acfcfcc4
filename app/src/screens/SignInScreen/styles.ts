import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  form: {
    width: '100%',
    maxWidth: 420,
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  brand: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.md },
  logo: { width: 88, height: 88, marginBottom: SPACING.sm },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    marginBottom: SPACING.sm,
  },
  compactLogo: { width: 44, height: 44 },
  tagline: { textAlign: 'center' },
});
