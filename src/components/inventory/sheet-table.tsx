import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import type { InventorySheet } from '@/domain/inventory/sheet-model';
import { hasTotals, listTableRows } from '@/domain/inventory/table-layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { mergeClassNames } from '@/lib/class-names';

import { HeaderRow, TicketRow, TotalsRow } from './sheet-table-rows';
import { useTableMetrics } from './use-table-metrics';
import { AppText } from '../ui/app-text';
import { CARD_CLASSES } from '../ui/card';

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1 } });

interface SheetTableProps {
  sheet: InventorySheet;
  /** Shows only this many rows and no totals. Without it, the table fills its parent and scrolls. */
  excerptRowCount?: number;
}

/** The sheet's rows, scrolling sideways beside a fixed game column. */
export function SheetTable({ sheet, excerptRowCount }: SheetTableProps): ReactElement {
  const rows = useMemo(() => listTableRows(sheet), [sheet]);
  const isExcerpt = excerptRowCount !== undefined;
  const hasTotalsRow = !isExcerpt && hasTotals(sheet);
  const metrics = useTableMetrics(sheet, hasTotalsRow);
  const scrollOffset = useSharedValue(0);
  // With large text, a fixed column would leave too little room to read an amount.
  const isColumnFixed = !useHasLargeText();
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(isColumnFixed ? contentOffset.x : 0);
  });
  const rowProps = { metrics, scrollOffset };

  return (
    <View className={mergeClassNames(CARD_CLASSES, !isExcerpt && 'flex-1')}>
      <Animated.ScrollView
        horizontal
        tabIndex={0}
        bounces={false}
        onScroll={handleScroll}
        scrollEventThrottle={1}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="table" aria-label="Tickets" className="grow">
          <HeaderRow {...rowProps} />
          {isExcerpt ? (
            rows
              .slice(0, excerptRowCount)
              .map((row, index) => (
                <TicketRow key={index} row={row} isFirst={index === 0} {...rowProps} />
              ))
          ) : (
            <FlatList
              role="rowgroup"
              tabIndex={0}
              nestedScrollEnabled
              data={rows}
              initialNumToRender={16}
              windowSize={5}
              renderItem={({ item, index }) => (
                <TicketRow row={item} isFirst={index === 0} {...rowProps} />
              )}
            />
          )}
          {hasTotalsRow && <TotalsRow totals={sheet.totals} {...rowProps} />}
        </View>
      </Animated.ScrollView>
      {!isExcerpt && metrics.isWiderThanWindow && (
        <AppText
          variant="caption"
          color="muted"
          className="border-t border-border px-3 py-1.5 text-center"
        >
          Scroll sideways for more
        </AppText>
      )}
    </View>
  );
}
