import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusMessage } from '@/components/StatusMessage';
import { useDependencies } from '@/hooks/useDependencies';
import { useStartup } from '@/hooks/useStartup';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { SignInScreen } from '@/screens/SignInScreen';
import { SessionRoot } from './SessionRoot';

export function AppRoot(): ReactElement {
  const { status, retryStartup } = useStartup();
  const session = useStore(useDependencies().auth.store, (state) => state.session);
  const { scheme } = useAppTheme();

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {status === 'ready' &&
        (session ? <SessionRoot key={session.token} session={session} /> : <SignInScreen />)}
      {status === 'failed' && (
        <Screen>
          <ScrollContent>
            <StatusMessage
              icon="alert-circle-outline"
              title="Hayloft couldn't open its data"
              message="Check that this phone has free space."
              action={{ label: 'Retry', onPress: retryStartup }}
            />
          </ScrollContent>
        </Screen>
      )}
    </>
  );
}
