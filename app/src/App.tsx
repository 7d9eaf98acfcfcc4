import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppRoot } from '@/navigation/AppRoot';
import { AppProviders } from '@/providers/AppProviders';
import type { Dependencies } from '@/services/createDependencies';

void preventAutoHideAsync();

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <AppRoot />
    </AppProviders>
  );
}
