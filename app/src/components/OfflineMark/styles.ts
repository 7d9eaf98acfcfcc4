import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
