import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import { nativeLinkSharer } from './native-link-sharer';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const url = 'https://example.com/s/abcdefghijklmnop';

it('copies the URL to the clipboard', async () => {
  await nativeLinkSharer.copyUrl(url);
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(url);
});

it('passes the URL in the field that the platform shares', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await nativeLinkSharer.shareUrl(url);
  expect(share).toHaveBeenCalledWith(Platform.select({ ios: { url }, android: { message: url } }));
});
