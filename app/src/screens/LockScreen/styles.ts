import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  logo: { width: 72, height: 72 },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  coverLogo: { width: 120, height: 120 },
});
