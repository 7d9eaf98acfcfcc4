import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  recentInvitee: { width: 60, alignItems: 'center', gap: 2, paddingTop: SPACING.xs },
  recentCheckMark: { position: 'absolute', top: 0, right: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  personRow: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48 },
  personTexts: { flex: 1 },
  linkRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  linkUrl: { flex: 1 },
});
