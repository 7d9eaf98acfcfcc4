import { useContext, useMemo } from 'react';
import type { Theme } from '@/constants/themes';
import { AppThemeContext } from '@/providers/contexts';

export function useAppTheme(): Theme {
  return useContext(AppThemeContext);
}

export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useAppTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
