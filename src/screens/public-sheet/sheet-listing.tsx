import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement, useMemo } from 'react';
import { SectionList, useWindowDimensions, View } from 'react-native';

import { DateBlock } from '@/components/date-block';
import { GroupedRow } from '@/components/grouped-row';
import { TeamLogo } from '@/components/team-logo';
import { AppText } from '@/components/ui/app-text';
import { Pill } from '@/components/ui/pill';
import { formatWeekdayDate } from '@/domain/date-format';
import { buildListing, type ListingEntry } from '@/domain/inventory/listing';
import type { InventorySheet } from '@/domain/inventory/sheet-model';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { SheetFooter } from './sheet-footer';
import { SheetHeading } from './sheet-heading';

/** A narrower window leaves no room for the opponent's logo. */
const MIN_WIDTH_FOR_LOGO = 350;
const ROW_CLASSES = 'flex-row items-center gap-2.5 px-3 py-2.5';

function MonthHeader({
  startDate,
  hasPrice,
}: {
  startDate: string;
  hasPrice: boolean;
}): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View>
      <AppText role="heading" variant="overline" color="muted" className="px-4 pb-2 pt-4">
        {format(parseISO(startDate), 'MMMM yyyy')}
      </AppText>
      <GroupedRow isFirst isLast={false}>
        <View aria-hidden className={ROW_CLASSES}>
          <AppText variant="overline" color="muted">
            Date
          </AppText>
          <AppText variant="overline" color="muted" className="flex-1">
            Game and seats
          </AppText>
          {hasPrice && !hasLargeText && (
            <AppText variant="overline" color="muted">
              List price
            </AppText>
          )}
        </View>
      </GroupedRow>
    </View>
  );
}

const EntryRow = memo(function EntryRow({
  entry: { event, matchup, eventDetails, tickets, price, isPricePerSeat },
  isLast,
}: {
  entry: ListingEntry;
  isLast: boolean;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const date = parseISO(event.date);
  const priceText = isPricePerSeat ? `${price} each` : price;
  const label = [
    formatWeekdayDate(date),
    matchup,
    event.disruptionLabel,
    ...eventDetails,
    tickets,
    priceText,
  ];
  return (
    <GroupedRow isFirst={false} isLast={isLast}>
      <View
        accessible
        role="group"
        aria-label={label.filter(Boolean).join(', ')}
        className={ROW_CLASSES}
      >
        <DateBlock date={date} />
        {width / fontScale >= MIN_WIDTH_FOR_LOGO && (
          <TeamLogo
            team={event.opponentTeam ?? undefined}
            fallbackName={event.opponent}
            size={36}
          />
        )}
        <View className="flex-1 items-start">
          <AppText variant="bodyStrong">{matchup}</AppText>
          {/* Separate texts, so that a line never breaks inside a seat range. */}
          <View className="flex-row flex-wrap gap-x-1 self-stretch">
            {[...eventDetails.map((detail) => `${detail}\u00a0·`), tickets].map((text) => (
              <AppText key={text} variant="secondary" color="muted">
                {text}
              </AppText>
            ))}
          </View>
          {hasLargeText && price !== null && <AppText variant="bodyStrong">{priceText}</AppText>}
          {event.disruptionLabel !== null && <Pill label={event.disruptionLabel} tone="error" />}
        </View>
        {!hasLargeText && price !== null && (
          <View className="items-end">
            <AppText variant="bodyStrong" isTabular>
              {price}
            </AppText>
            {isPricePerSeat && (
              <AppText variant="secondary" color="muted">
                each
              </AppText>
            )}
          </View>
        )}
      </View>
    </GroupedRow>
  );
});

/** A sheet with no column beyond a buyer's: games by month, with matching seats merged. */
export function SheetListing({ sheet }: { sheet: InventorySheet }): ReactElement {
  const sections = useMemo(
    () => buildListing(sheet).map(({ startDate, entries }) => ({ startDate, data: entries })),
    [sheet],
  );
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      ListHeaderComponent={
        <View className="px-4">
          <SheetHeading sheet={sheet} />
        </View>
      }
      ListFooterComponent={SheetFooter}
      renderSectionHeader={({ section }) => (
        <MonthHeader startDate={section.startDate} hasPrice={sheet.columns.includes('listPrice')} />
      )}
      renderItem={({ item, index, section }) => (
        <EntryRow entry={item} isLast={index === section.data.length - 1} />
      )}
    />
  );
}
