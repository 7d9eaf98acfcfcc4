import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
