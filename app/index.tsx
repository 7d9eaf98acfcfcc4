import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createExpoPlatform } from '@/platform/expo/createExpoPlatform';
import { createDependencies } from '@/services/createDependencies';

const dependencies = createDependencies(createExpoPlatform());

registerRootComponent(() => <App dependencies={dependencies} />);
