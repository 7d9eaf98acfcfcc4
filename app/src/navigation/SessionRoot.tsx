import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IncomingShareHandler } from '@/components/IncomingShareHandler';
import { NotificationTapHandler } from '@/components/NotificationTapHandler';
import { OverlayHost } from '@/components/OverlayHost';
import { ToastHost } from '@/components/ToastHost';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { OverlayStoreContext, SessionContext } from '@/providers/contexts';
import type { Session } from '@/services/createSession';
import { createOverlayStore } from '@/stores/overlayStore';
import { LockGate } from './LockGate';
import { TabNavigator } from './TabNavigator';

export function SessionRoot({ session }: { session: Session }): ReactElement {
  const { scheme, colors } = useAppTheme();
  const [overlayStore] = useState(createOverlayStore);
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <SessionContext value={session}>
      <OverlayStoreContext value={overlayStore}>
        <NavigationContainer theme={navigationTheme}>
          <LockGate
            unlockedContent={
              <>
                <ToastHost />
                <NotificationTapHandler />
                <IncomingShareHandler />
              </>
            }
          >
            <OverlayHost>
              <TabNavigator />
            </OverlayHost>
          </LockGate>
        </NavigationContainer>
      </OverlayStoreContext>
    </SessionContext>
  );
}
