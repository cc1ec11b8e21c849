import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { TeamLogo } from '@/components/team-logo';
import { AppText } from '@/components/ui/app-text';
import { Pill } from '@/components/ui/pill';
import { formatWeekdayDate } from '@/domain/date-format';
import { buildListing, type ListingEntry } from '@/domain/inventory/listing';
import type { InventorySheet } from '@/domain/inventory/sheet-model';
import { mergeClassNames } from '@/lib/class-names';

import { SheetFooter } from './sheet-footer';
import { SheetHeading } from './sheet-heading';

const ROW_CLASSES = 'flex-row items-center gap-2.5 border border-border bg-surface px-3 py-2.5';
const DATE_CLASSES = 'min-w-10 items-center';

const styles = StyleSheet.create({ listContent: { paddingHorizontal: 16, paddingBottom: 24 } });

function MonthHeader({
  startDate,
  hasPrice,
}: {
  startDate: string;
  hasPrice: boolean;
}): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="overline" color="muted" className="pb-2 pt-4">
        {format(parseISO(startDate), 'MMMM yyyy')}
      </AppText>
      <View aria-hidden className={mergeClassNames(ROW_CLASSES, 'rounded-t-card')}>
        <View className={DATE_CLASSES}>
          <AppText variant="overline" color="muted">
            Date
          </AppText>
        </View>
        <AppText variant="overline" color="muted" className="flex-1">
          Game and seats
        </AppText>
        {hasPrice && (
          <AppText variant="overline" color="muted">
            List price
          </AppText>
        )}
      </View>
    </View>
  );
}

const EntryRow = memo(function EntryRow({
  entry: { event, matchup, details, price, isPricePerSeat },
  isLast,
}: {
  entry: ListingEntry;
  isLast: boolean;
}): ReactElement {
  const date = parseISO(event.date);
  const label = [
    formatWeekdayDate(date),
    matchup,
    event.disruptionLabel,
    details,
    isPricePerSeat ? `${price} each` : price,
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={label.filter(Boolean).join(', ')}
      className={mergeClassNames(ROW_CLASSES, 'border-t-0', isLast && 'rounded-b-card')}
    >
      <View className={DATE_CLASSES}>
        <AppText variant="overline" color="muted">
          {format(date, 'EEE')}
        </AppText>
        <AppText variant="figureSmall">{date.getDate()}</AppText>
      </View>
      <TeamLogo team={event.opponentTeam ?? undefined} fallbackName={event.opponent} size={36} />
      <View className="flex-1 items-start">
        <AppText variant="bodyStrong">{matchup}</AppText>
        <AppText variant="secondary" color="muted">
          {details}
        </AppText>
        {event.disruptionLabel !== null && <Pill label={event.disruptionLabel} tone="error" />}
      </View>
      {price !== null && (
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
      contentContainerStyle={styles.listContent}
      ListHeaderComponent={<SheetHeading sheet={sheet} />}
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
