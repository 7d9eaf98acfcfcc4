import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import type { ShareInbox } from '../systemIntegration';

function isLink({ shareType, value }: SharePayload): boolean {
  return shareType === 'url' && !/^(file|content):/.test(value);
}

export const shareInbox: ShareInbox = {
  hasShare: () => getSharedPayloads().length > 0,

  async readFiles() {
    // Resolving a link would send a request to its host.
    if (getSharedPayloads().some(isLink)) return [];
    const payloads = await getResolvedSharedPayloadsAsync();
    return payloads.flatMap(({ contentUri, originalName }) =>
      contentUri ? { uri: contentUri, name: originalName ?? '' } : [],
    );
  },

  clearShare: clearSharedPayloads,
};
