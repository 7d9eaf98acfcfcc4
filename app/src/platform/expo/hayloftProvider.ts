import { requireNativeModule } from 'expo';
import type { FileProvider } from '../systemIntegration';

/** The local Expo module in `modules/hayloft-provider`. */
export const hayloftProvider = requireNativeModule<FileProvider>('HayloftProvider');
