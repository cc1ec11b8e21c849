import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EstimatedProfitNote } from '@/components/inventory/estimated-profit-note';
import { SheetTable } from '@/components/inventory/sheet-table';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { ScreenContainer } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { EmptyState } from '@/components/ui/empty-state';
import { EMPTY_SHEET_TITLES, formatSheetSummary } from '@/domain/inventory/sheet-labels';
import type { SheetOptions } from '@/domain/inventory/sheet-model';
import type { SeasonData } from '@/domain/models';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';
import { selectSeasonData } from '@/store/selectors';

import { useInventorySheet } from './use-inventory-sheet';

interface SheetPreviewProps {
  seasonData: SeasonData;
  options: SheetOptions;
}

function SheetPreview({ seasonData, options }: SheetPreviewProps): ReactElement {
  const sheet = useInventorySheet(seasonData, options);
  const subtitle = `${sheet.team.shortName} · ${formatSheetSummary(sheet)}`;
  return (
    <ScreenContainer header={<ScreenHeader title="Preview" subtitle={subtitle} isClosable />}>
      {sheet.events.length === 0 ? (
        <EmptyState
          icon="ticket-outline"
          title={EMPTY_SHEET_TITLES[sheet.rowFilter]}
          message="Close the preview to change which tickets it lists."
        />
      ) : (
        <View className="flex-1 gap-2.5 px-3 pb-3">
          <SheetTable sheet={sheet} />
          <EstimatedProfitNote sheet={sheet} />
        </View>
      )}
    </ScreenContainer>
  );
}

export function SheetPreviewScreen({ route }: RootScreenProps<'SheetPreview'>): ReactElement {
  const seasonData = useAppState((state) => selectSeasonData(state, route.params.seasonId));
  if (!seasonData) return <MissingRecordScreen recordName="season" />;
  return <SheetPreview seasonData={seasonData} options={route.params.options} />;
}
