import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { MissingRecordScreen } from '@/components/missing-record-screen';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/overlay-store';
import { areOptionsEqual } from '@/domain/inventory/presets';
import { buildLinkSettings } from '@/domain/inventory/share-link';
import type { SeasonData, ShareLink } from '@/domain/models';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { updateShareLink } from '@/lib/api/share-links';
import { playSaveHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/navigation/routes';
import { useApiClient, useAppActions, useAppState } from '@/store/app-context';
import { selectSeasonData } from '@/store/selectors';

import { LinkTextFields } from './link-text-fields';
import { OfflineLinksBanner } from './offline-links-banner';
import { SheetOptionsEditor } from './sheet-options-editor';
import { useInventorySheet } from './use-inventory-sheet';

interface ShareLinkEditorProps {
  link: ShareLink;
  seasonData: SeasonData;
}

function ShareLinkEditor({ link, seasonData }: ShareLinkEditorProps): ReactElement {
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const { syncNow } = useAppActions();
  const isOnline = useAppState((state) => state.isOnline);
  const [options, setOptions] = useState({ columns: link.columns, rowFilter: link.rowFilter });
  const [texts, setTexts] = useState({
    privateLabel: link.privateLabel ?? '',
    publicMessage: link.publicMessage ?? '',
  });
  const sheet = useInventorySheet(seasonData, options);
  const settings = buildLinkSettings(options, texts);
  const disableDiscardGuard = useDiscardGuard(
    !areOptionsEqual(settings, link) ||
      settings.privateLabel !== link.privateLabel ||
      settings.publicMessage !== link.publicMessage,
  );

  const saving = useAsyncAction(async () => {
    await updateShareLink(apiClient, link.id, settings);
    await syncNow();
    playSaveHaptic();
    disableDiscardGuard();
    navigation.goBack();
    showToast({ message: 'Link updated. Its address is the same.' });
  });

  return (
    <ScreenContainer
      header={<ScreenHeader title="Edit link" isClosable />}
      footer={
        <Button
          label="Save"
          onPress={saving.run}
          isLoading={saving.isPending}
          isDisabled={!isOnline}
          className="flex-1"
        />
      }
    >
      <ScreenScrollView>
        {!isOnline && <OfflineLinksBanner />}
        <LinkTextFields texts={texts} onChange={setTexts} />
        <SheetOptionsEditor
          seasonId={link.seasonId}
          sheet={sheet}
          options={options}
          onChange={setOptions}
        />
      </ScreenScrollView>
    </ScreenContainer>
  );
}

export function ShareLinkEditorScreen({ route }: RootScreenProps<'ShareLinkEditor'>): ReactElement {
  const link = useAppState((state) =>
    state.data.links.find(({ id }) => id === route.params.linkId),
  );
  const seasonData = useAppState((state) => link && selectSeasonData(state, link.seasonId));
  if (!link || link.revoked || !seasonData) return <MissingRecordScreen recordName="link" />;
  return <ShareLinkEditor link={link} seasonData={seasonData} />;
}
