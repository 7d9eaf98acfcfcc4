import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  banners: { paddingHorizontal: SPACING.md },
});
