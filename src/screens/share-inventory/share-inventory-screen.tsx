import { type ReactElement, useState } from 'react';

import { AccountDataGate } from '@/components/account-data-gate';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { SeasonPicker } from '@/components/season-picker';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { PRESETS } from '@/domain/inventory/presets';
import { listActiveLinks } from '@/domain/inventory/share-link';
import type { InventorySheet } from '@/domain/inventory/sheet-model';
import type { SeasonData } from '@/domain/models';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useSheetExport } from '@/hooks/use-sheet-export';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';
import { selectSeasonData } from '@/store/selectors';

import { openCreateLinkSheet } from './create-link-sheet';
import { LinkRow } from './link-row';
import { OfflineLinksBanner } from './offline-links-banner';
import { SheetOptionsEditor } from './sheet-options-editor';
import { useInventorySheet } from './use-inventory-sheet';

const HEADER = <ScreenHeader title="Share Inventory" />;

function ExportButton({
  sheet,
  format,
}: {
  sheet: InventorySheet;
  format: 'csv' | 'pdf';
}): ReactElement {
  const fileExport = useSheetExport(sheet, format);
  const label = format.toUpperCase();
  return (
    <Button
      label={label}
      accessibilityLabel={`Export ${label}`}
      variant="secondary"
      onPress={fileExport.run}
      isLoading={fileExport.isPending}
      isDisabled={sheet.events.length === 0}
      className="min-w-16 grow px-1"
    />
  );
}

function ActiveLinks({ seasonId }: { seasonId: string }): ReactElement {
  const links = listActiveLinks(
    useAppState((state) => state.data.links),
    seasonId,
  );
  return (
    <>
      <SectionHeader title="Active links" isSubtle />
      <RowGroup>
        {links.map((link) => (
          <LinkRow key={link.id} link={link} />
        ))}
        {links.length === 0 && (
          <ListRow
            icon="link"
            tone="muted"
            title="No links yet"
            subtitle="A link shows this sheet, always up to date, until you revoke it."
          />
        )}
      </RowGroup>
    </>
  );
}

interface ShareInventoryProps {
  seasonData: SeasonData;
  onSeasonChange: (seasonId: string) => void;
}

function ShareInventory({ seasonData, onSeasonChange }: ShareInventoryProps): ReactElement {
  const seasonId = seasonData.season.id;
  const isOnline = useAppState((state) => state.isOnline);
  const hasLargeText = useHasLargeText();
  const [options, setOptions] = useState(PRESETS.default);
  const sheet = useInventorySheet(seasonData, options);

  const footer = (
    <>
      <ExportButton sheet={sheet} format="csv" />
      <ExportButton sheet={sheet} format="pdf" />
      <Button
        label="Create link"
        icon={hasLargeText ? undefined : 'link'}
        onPress={() => openCreateLinkSheet(seasonId, options)}
        isDisabled={!isOnline}
        className="shrink grow-[4]"
      />
    </>
  );
  return (
    <ScreenContainer header={HEADER} footer={footer}>
      <ScreenScrollView>
        {!isOnline && <OfflineLinksBanner />}
        <SeasonPicker seasonData={seasonData} onChange={onSeasonChange} />
        <SheetOptionsEditor
          seasonId={seasonId}
          sheet={sheet}
          options={options}
          onChange={setOptions}
        />
        <ActiveLinks seasonId={seasonId} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}

export function ShareInventoryScreen({
  navigation,
  route,
}: RootScreenProps<'ShareInventory'>): ReactElement {
  const seasonData = useAppState((state) => selectSeasonData(state, route.params.seasonId));
  const isDataReady = useAppState((state) => state.dataStatus === 'ready');
  if (!isDataReady) {
    return (
      <ScreenContainer header={HEADER}>
        <AccountDataGate>{null}</AccountDataGate>
      </ScreenContainer>
    );
  }
  if (!seasonData) return <MissingRecordScreen recordName="season" />;
  return (
    <ShareInventory
      seasonData={seasonData}
      onSeasonChange={(seasonId) => navigation.setParams({ seasonId })}
    />
  );
}
