import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { hasErrorCode, UserFacingError } from '@/utils/errors';
import type { FileExporter } from '../files';

export const fileExporter: FileExporter = {
  openInOtherApp: ({ uri, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: 'Open in' }),

  async saveCopy({ uri }) {
    // The iOS share sheet has Save to Files and Save Image. Android's has no such action.
    if (Platform.OS === 'ios') {
      await shareAsync(uri);
      return false;
    }
    try {
      await new File(uri).copy(await Directory.pickDirectoryAsync());
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return false;
      if (hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) {
        throw new UserFacingError('That folder already has a file with this name');
      }
      throw error;
    }
  },
};
