import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.md },
  title: { textAlign: 'center' },
});
