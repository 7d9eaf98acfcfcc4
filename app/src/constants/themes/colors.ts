export interface ThemeColors {
  background: string;
  surface: string;
  surfaceVariant: string;
  accentContainer: string;
  onSurface: string;
  onSurfaceVariant: string;
  accentText: string;
  danger: string;
  success: string;
  outline: string;
  accent: string;
  onAccent: string;
  scrim: string;
}

export const LIGHT_COLORS: ThemeColors = {
  background: '#FAF9F5',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EFE7',
  accentContainer: '#FDF0C8',
  onSurface: '#2A2823',
  onSurfaceVariant: '#666258',
  accentText: '#7D5700',
  danger: '#B3261E',
  success: '#1E6F43',
  outline: '#E3E0D5',
  accent: '#F4C542',
  onAccent: '#2A2823',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export const DARK_COLORS: ThemeColors = {
  background: '#171612',
  surface: '#24221D',
  surfaceVariant: '#2F2C25',
  accentContainer: '#3F3518',
  onSurface: '#F5F3EC',
  onSurfaceVariant: '#B8B3A5',
  accentText: '#F4C542',
  danger: '#FF8A80',
  success: '#7FD6A2',
  outline: '#3A372E',
  accent: '#F4C542',
  onAccent: '#2A2823',
  scrim: 'rgba(0, 0, 0, 0.7)',
};
