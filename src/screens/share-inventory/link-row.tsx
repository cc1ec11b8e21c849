import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { confirmAction } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { RowContent } from '@/components/ui/list-row';
import { openMenu } from '@/components/ui/menu-sheet';
import { showToast } from '@/components/ui/overlay-store';
import { Touchable } from '@/components/ui/touchable';
import { formatMonthDay } from '@/domain/date-format';
import { describeOptions } from '@/domain/inventory/share-link';
import type { ShareLink } from '@/domain/models';
import { useAsyncAction } from '@/hooks/use-async-action';
import { revokeShareLink } from '@/lib/api/share-links';
import { useApiClient, useAppActions } from '@/store/app-context';

import { openLinkSheet } from './link-sheet';
import { useLinkSharing } from './use-link-sharing';

export function LinkRow({ link }: { link: ShareLink }): ReactElement {
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const { syncNow } = useAppActions();
  const { copyLink, shareLink } = useLinkSharing(link.url);
  const title = link.privateLabel ?? `${formatMonthDay(new Date(link.createdAt))} link`;
  const subtitle = describeOptions(link);

  const revocation = useAsyncAction(async () => {
    await revokeShareLink(apiClient, link.id);
    await syncNow();
    showToast({ message: 'Link revoked' });
  });

  const confirmRevocation = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: 'Revoke this link?',
      message: `Anyone who opens “${title}” will see “Sheet no longer shared”. This can’t be undone.`,
      confirmLabel: 'Revoke link',
      isDestructive: true,
    });
    if (isConfirmed) await revocation.run();
  };

  const showQrCode = (): void => openLinkSheet(title, link);
  const showMenu = (): void =>
    openMenu(title, [
      { title: 'Share', icon: 'share-outline', onPress: shareLink },
      { title: 'Copy link', icon: 'copy-outline', onPress: copyLink },
      { title: 'Show QR code', icon: 'qr-code-outline', onPress: showQrCode },
      {
        title: 'See what they see',
        icon: 'eye-outline',
        onPress: () => navigation.navigate('PublicSheet', { slug: link.slug }),
      },
      {
        title: 'Edit',
        icon: 'create-outline',
        onPress: () => navigation.navigate('ShareLinkEditor', { linkId: link.id }),
      },
      { title: 'Revoke', icon: 'close-circle-outline', tone: 'error', onPress: confirmRevocation },
    ]);

  return (
    <View className="flex-row flex-wrap items-center justify-end px-3.5 py-1.5">
      <Touchable
        label={`${title}, ${subtitle}`}
        onPress={showQrCode}
        className="min-h-[52px] grow basis-40 flex-row items-center gap-3 py-1"
      >
        <RowContent title={title} subtitle={subtitle} icon="link" />
      </Touchable>
      <View className="flex-row items-center">
        <IconButton
          icon="copy-outline"
          label={`Copy ${title}`}
          variant="plain"
          onPress={copyLink}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={`${title}, more actions`}
          variant="plain"
          onPress={showMenu}
        />
        <Touchable
          label={`Revoke ${title}`}
          onPress={confirmRevocation}
          disabled={revocation.isPending}
          className="min-h-11 justify-center pl-1.5"
        >
          <AppText variant="secondaryStrong" color={revocation.isPending ? 'muted' : 'error'}>
            Revoke
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}
