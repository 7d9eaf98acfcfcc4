import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../files';

export const documentPicker: DocumentPicker = {
  async pickFiles({ allowsMultiple }) {
    const result = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
    if (result.canceled) return [];
    return result.assets.map(({ uri, name, lastModified }) => ({
      uri,
      name,
      modifiedAtMs: lastModified,
    }));
  },
};
