import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: ThemeColors;
  /** Values for the `boxShadow` style. */
  shadows: { resting: string; floating: string };
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: LIGHT_COLORS,
  shadows: {
    resting: '0 2px 8px rgba(42, 40, 35, 0.07)',
    floating: '0 6px 18px rgba(42, 40, 35, 0.2)',
  },
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: DARK_COLORS,
  shadows: { resting: '0 2px 8px rgba(0, 0, 0, 0.25)', floating: '0 4px 20px rgba(0, 0, 0, 0.7)' },
};
