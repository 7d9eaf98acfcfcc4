import { StyleSheet } from 'react-native';
import { RADII } from '@/constants/themes';

export const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
