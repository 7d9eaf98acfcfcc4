import { Platform, Share } from 'react-native';
import type { ShareDialog } from '../shareDialog';

export const shareDialog: ShareDialog = {
  async shareUrl(url) {
    // Android shares only `message`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
