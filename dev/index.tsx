import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { App } from '@/App';
import { createDependencies } from '@/services/createDependencies';
import { createBrowserPlatform } from './browser/createBrowserPlatform';
import './browser/preview.css';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const platform = createBrowserPlatform();
const dependencies = createDependencies(platform);

// For the browser console, as in `hayloft.platform.network.setType('none')`.
Object.assign(window, { hayloft: { platform, dependencies } });

registerRootComponent(() => <App dependencies={dependencies} />);
