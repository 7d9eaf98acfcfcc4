import { Linking } from 'react-native';
import type { DeepLinks } from '../systemIntegration';

export const deepLinks: DeepLinks = {
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
