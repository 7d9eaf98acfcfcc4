import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  statusContent: { flexGrow: 1 },
});
