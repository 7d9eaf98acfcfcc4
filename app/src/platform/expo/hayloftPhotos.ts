import { requireNativeModule } from 'expo';
import type { AssetFile } from '../photoLibrary';

/**
 * The local Expo module in `modules/hayloft-photos`. expo-media-library cannot replace it: on iOS
 * it returns only the rendering of an edited photo, and on Android it does not require the
 * original with its location.
 */
interface HayloftPhotosModule {
  exportFiles(assetId: string, directoryUri: string): Promise<AssetFile[]>;
  /** iOS only. Stops a download from iCloud. */
  cancelExport(): Promise<void>;
}

export const hayloftPhotos = requireNativeModule<HayloftPhotosModule>('HayloftPhotos');
