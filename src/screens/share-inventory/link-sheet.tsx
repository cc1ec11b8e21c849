import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/overlay-store';
import { QrCode } from '@/components/ui/qr-code';
import { Sheet } from '@/components/ui/sheet';
import type { ShareLink } from '@/domain/models';
import { fixedColors } from '@/lib/theme';

import { useLinkSharing } from './use-link-sharing';

// Inter's contextual alternates would draw an x between digits as a multiplication sign, and iOS
// cannot turn them off.
const styles = StyleSheet.create({ url: { fontFamily: 'System' } });

interface LinkSheetProps {
  title: string;
  url: string;
  onClose: () => void;
}

function LinkSheet({ title, url, onClose }: LinkSheetProps): ReactElement {
  const { copyLink, shareLink } = useLinkSharing(url);
  const footer = (
    <>
      <View className="flex-row gap-2">
        <Button
          label="Copy link"
          icon="copy-outline"
          variant="secondary"
          onPress={copyLink}
          className="flex-1"
        />
        <Button label="Share" icon="share-outline" onPress={shareLink} className="flex-1" />
      </View>
      <Button label="Done" variant="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      {/* Dark on white in both color schemes, because some scanners cannot read an inverted code. */}
      <View
        accessible
        role="img"
        aria-label="QR code of the link"
        className="self-center rounded-ticket border border-border bg-white p-6"
      >
        <QrCode value={url} size={184} color={fixedColors.brandNavy} />
      </View>
      <AppText
        selectable
        variant="secondary"
        color="muted"
        className="text-center"
        style={styles.url}
      >
        {url}
      </AppText>
    </Sheet>
  );
}

/** Shows the link's QR code and address. */
export function openLinkSheet(title: string, { url }: ShareLink): void {
  void openSheet((close) => <LinkSheet title={title} url={url} onClose={close} />);
}
