import { requireNativeModule } from 'expo';

/** The local Expo module in `modules/hayloft-files`. */
interface HayloftFilesModule {
  computeSha256(uri: string): Promise<string>;
  /** iOS only. */
  excludeFromBackup(uri: string): Promise<void>;
}

export const hayloftFiles = requireNativeModule<HayloftFilesModule>('HayloftFiles');
