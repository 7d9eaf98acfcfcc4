import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DARK_THEME, LIGHT_THEME } from '@/constants/themes';
import type { Dependencies } from '@/services/createDependencies';
import { DependenciesContext, AppThemeContext } from './contexts';

interface AppProvidersProps {
  dependencies: Dependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement {
  const systemScheme = useColorScheme();
  const themeSetting = useStore(dependencies.uiStateStore, (state) => state.theme);
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <AppThemeContext value={theme}>{children}</AppThemeContext>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
