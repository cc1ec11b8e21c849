import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EstimatedProfitNote } from '@/components/inventory/estimated-profit-note';
import { SheetTable } from '@/components/inventory/sheet-table';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SkeletonList } from '@/components/ui/skeleton';
import { isListingSheet } from '@/domain/inventory/listing';
import { EMPTY_SHEET_TITLES } from '@/domain/inventory/sheet-labels';
import { countSheetRows, type InventorySheet } from '@/domain/inventory/sheet-model';
import { getErrorMessage, isNetworkError } from '@/lib/api/api-error';
import type { RootScreenProps } from '@/navigation/routes';

import { SheetFooter } from './sheet-footer';
import { SheetHeading } from './sheet-heading';
import { SheetListing } from './sheet-listing';
import { usePublicSheet } from './use-public-sheet';

/** Leaves part of the screen outside the table, from which the page itself can be scrolled. */
const TABLE_WINDOW_FRACTION = 0.62;
const TABLE_ROW_HEIGHT = 44;
/** The header, the totals and the hint to scroll sideways. */
const FRAME_ROW_COUNT = 3;

function SheetContent({ sheet }: { sheet: InventorySheet }): ReactElement {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const contentHeight = (countSheetRows(sheet) + FRAME_ROW_COUNT) * TABLE_ROW_HEIGHT * fontScale;
  const tableHeight = Math.min(contentHeight, windowHeight * TABLE_WINDOW_FRACTION);
  const isEmpty = sheet.events.length === 0;
  if (!isEmpty && isListingSheet(sheet)) return <SheetListing sheet={sheet} />;

  return (
    <ScreenScrollView>
      <SheetHeading sheet={sheet} />
      {isEmpty ? (
        <EmptyState
          icon="ticket-outline"
          title={EMPTY_SHEET_TITLES[sheet.rowFilter]}
          message="This sheet stays up to date, so check back later."
        />
      ) : (
        <View style={{ height: tableHeight }}>
          <SheetTable sheet={sheet} />
        </View>
      )}
      <EstimatedProfitNote sheet={sheet} />
      <SheetFooter />
    </ScreenScrollView>
  );
}

function PublicSheet({ slug }: { slug: string }): ReactElement {
  const { state, reload } = usePublicSheet(slug);
  const refreshButton = state.status === 'ready' && (
    <IconButton icon="refresh" label="Refresh" onPress={reload} />
  );

  return (
    <ScreenContainer header={<ScreenHeader title="Shared sheet" actions={refreshButton} />}>
      {state.status === 'ready' ? (
        <SheetContent sheet={state.sheet} />
      ) : (
        <ScreenScrollView>
          {state.status === 'loading' && <SkeletonList cardCount={4} />}
          {state.status === 'inactive' && (
            <EmptyState
              icon="ticket-outline"
              title="Sheet no longer shared"
              message="This link was turned off, or it was copied incompletely. Ask the person who sent it for a new one."
            />
          )}
          {state.status === 'failed' && (
            <EmptyState
              icon="cloud-offline"
              tone="warning"
              title={
                isNetworkError(state.error) ? 'Connect to see this sheet' : 'Can’t load this sheet'
              }
              message={getErrorMessage(state.error)}
            >
              <Button label="Retry" onPress={reload} />
            </EmptyState>
          )}
        </ScreenScrollView>
      )}
    </ScreenContainer>
  );
}

export function PublicSheetScreen({ route }: RootScreenProps<'PublicSheet'>): ReactElement {
  // Keyed, so that opening another link never shows the previous link's sheet.
  return <PublicSheet key={route.params.slug} slug={route.params.slug} />;
}
