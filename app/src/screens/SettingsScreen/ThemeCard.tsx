import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { RadioRows } from '@/components/RadioRows';
import { SectionCard } from '@/components/SectionCard';
import { useDependencies } from '@/hooks/useDependencies';

const THEME_OPTIONS = [
  {
    value: 'system',
    icon: 'contrast-outline',
    label: 'System',
    description: "Follows your phone's setting",
  },
  { value: 'light', icon: 'sunny-outline', label: 'Light', description: 'Always light' },
  { value: 'dark', icon: 'moon-outline', label: 'Dark', description: 'Always dark' },
] as const;

export function ThemeCard(): ReactElement {
  const { uiStateStore } = useDependencies();
  const currentTheme = useStore(uiStateStore, (state) => state.theme);
  return (
    <SectionCard title="Theme">
      <RadioRows
        label="Theme"
        options={THEME_OPTIONS}
        selectedValue={currentTheme}
        onChange={(theme) => uiStateStore.setState({ theme })}
      />
    </SectionCard>
  );
}
