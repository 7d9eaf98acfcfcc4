import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  footer: { padding: SPACING.md, textAlign: 'center' },
});
