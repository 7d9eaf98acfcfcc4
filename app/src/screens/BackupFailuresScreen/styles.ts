import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md },
  footer: { padding: SPACING.md, textAlign: 'center' },
});
