import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { registerBackgroundTask } from '@/platform/expo/backgroundTask';
import { createExpoPlatform } from '@/platform/expo/createExpoPlatform';
import { createDependencies } from '@/services/createDependencies';
import { runBackgroundWork } from '@/services/runBackgroundWork';

const dependencies = createDependencies(createExpoPlatform());

registerBackgroundTask((signal) => runBackgroundWork(dependencies, signal));
registerRootComponent(() => <App dependencies={dependencies} />);
