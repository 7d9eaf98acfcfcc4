import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CheckMark } from '@/components/CheckMark';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { Touchable } from '@/components/Touchable';
import { useDependencies } from '@/hooks/useDependencies';

const THEME_ROWS = [
  {
    theme: 'system',
    icon: 'contrast-outline',
    label: 'System',
    description: "Follows your phone's setting",
  },
  { theme: 'light', icon: 'sunny-outline', label: 'Light', description: 'Always light' },
  { theme: 'dark', icon: 'moon-outline', label: 'Dark', description: 'Always dark' },
] as const;

export function ThemeCard(): ReactElement {
  const { uiStateStore } = useDependencies();
  const currentTheme = useStore(uiStateStore, (state) => state.theme);
  return (
    <SectionCard title="Theme">
      <View role="radiogroup" aria-label="Theme">
        {THEME_ROWS.map(({ theme, ...row }) => (
          <Touchable
            key={theme}
            role="radio"
            aria-label={row.label}
            aria-checked={theme === currentTheme}
            onPress={() => uiStateStore.setState({ theme })}
          >
            <OptionRow {...row} trailing={<CheckMark isChecked={theme === currentTheme} />} />
          </Touchable>
        ))}
      </View>
    </SectionCard>
  );
}
