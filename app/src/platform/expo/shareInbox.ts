import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import type { ShareInbox } from '../systemIntegration';

export const shareInbox: ShareInbox = {
  hasShare: () => getSharedPayloads().length > 0,

  async readFiles() {
    // Resolving a link would send a request to its host.
    if (getSharedPayloads().some(({ shareType }) => shareType === 'url')) return [];
    const payloads = await getResolvedSharedPayloadsAsync();
    return payloads.flatMap(({ contentUri, originalName }) =>
      contentUri ? { uri: contentUri, name: originalName ?? '' } : [],
    );
  },

  clearShare: clearSharedPayloads,
};
