import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Montserrat_600SemiBold };

export const TEXT_STYLES = {
  display: { fontFamily: 'Montserrat_600SemiBold', fontSize: 28, lineHeight: 36 },
  title: { fontFamily: 'Montserrat_600SemiBold', fontSize: 20, lineHeight: 26 },
  itemTitle: { fontFamily: 'Montserrat_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

/** Limits the text that does not scroll, so that large text sizes leave room for the content. */
export const MAX_FIXED_TEXT_SCALE = 1.4;

export type TextVariant = keyof typeof TEXT_STYLES;
