import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import type { LinkSharer } from './platform-adapters';

export const nativeLinkSharer: LinkSharer = {
  async copyUrl(url) {
    await Clipboard.setStringAsync(url);
  },
  async shareUrl(url) {
    // Android ignores `url`, and iOS shows a link preview only for it.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
