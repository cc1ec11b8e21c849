import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { COLUMN_LABELS } from '@/domain/inventory/columns';
import { formatValue, getCellStatus } from '@/domain/inventory/format-value';
import { getShortOpponent } from '@/domain/inventory/sheet-labels';
import type { SheetValue } from '@/domain/inventory/sheet-model';
import type { TableRow } from '@/domain/inventory/table-layout';
import { mergeClassNames } from '@/lib/class-names';

import { StatusPill } from '../status-pill';
import type { SizedColumn, TableMetrics } from './use-table-metrics';
import { AppText } from '../ui/app-text';
import type { TextColor } from '../ui/tones';

interface RowProps {
  metrics: TableMetrics;
  /** The table's horizontal scroll offset. */
  scrollOffset: SharedValue<number>;
}

const CELL_CLASSES = 'grow justify-center px-1.5 py-1.5';

const styles = StyleSheet.create({ fixedCell: { zIndex: 1, flexDirection: 'row' } });

/** Stays at the left edge by moving with the scroll offset. */
function FixedCell({
  metrics,
  scrollOffset,
  children,
}: RowProps & { children: ReactNode }): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));
  return (
    <Animated.View style={[styles.fixedCell, offsetStyle]}>
      <View
        role="rowheader"
        className="min-h-10 flex-row flex-wrap content-center items-center border-r border-border bg-surface py-1.5 pl-3 pr-1"
        style={{ width: metrics.fixedWidth }}
      >
        {children}
      </View>
    </Animated.View>
  );
}

function getValueColor({ column }: SizedColumn, value: SheetValue): TextColor {
  if (column !== 'profit' || typeof value !== 'number') return 'foreground';
  return value < 0 ? 'error' : 'success';
}

interface ValueCellProps {
  column: SizedColumn;
  value: SheetValue;
  isStrong?: boolean;
}

function ValueCell({ column, value, isStrong = false }: ValueCellProps): ReactElement {
  const status = value === null ? undefined : getCellStatus(column.column, value);
  return (
    <View role="cell" className={CELL_CLASSES} style={{ width: column.width }}>
      {status && <StatusPill status={status} className="self-start" />}
      {!status && value !== null && (
        <AppText
          variant={isStrong ? 'secondaryStrong' : 'secondary'}
          color={getValueColor(column, value)}
          isTabular={column.isAmount}
          className={column.isAmount ? 'text-right' : undefined}
        >
          {formatValue(column.column, value)}
        </AppText>
      )}
    </View>
  );
}

/** A screen reader on a phone has no table navigation, so each value is named. */
function describeValues(columns: SizedColumn[], values: SheetValue[]): string[] {
  return columns.flatMap(({ column, index }) => {
    const value = values[index] ?? null;
    return value === null ? [] : `${COLUMN_LABELS[column]} ${formatValue(column, value)}`;
  });
}

export function HeaderRow(rowProps: RowProps): ReactElement {
  const { dateWidth, columns } = rowProps.metrics;
  return (
    <View role="row" className="flex-row border-b border-border pr-1">
      <FixedCell {...rowProps}>
        <AppText variant="overline" color="muted" style={{ width: dateWidth }}>
          {COLUMN_LABELS.date}
        </AppText>
        <AppText variant="overline" color="muted">
          {COLUMN_LABELS.opponent}
        </AppText>
      </FixedCell>
      {columns.map(({ column, width, isAmount }) => (
        <View key={column} role="columnheader" className={CELL_CLASSES} style={{ width }}>
          <AppText variant="overline" color="muted" className={isAmount ? 'text-right' : undefined}>
            {COLUMN_LABELS[column]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export const TicketRow = memo(function TicketRow({
  row: { event, values, isFirstOfEvent },
  isFirst,
  ...rowProps
}: RowProps & { row: TableRow; isFirst: boolean }): ReactElement {
  const { dateWidth, columns } = rowProps.metrics;
  const date = formatValue('date', event.date);
  const opponent = getShortOpponent(event);
  const label = [date, opponent, event.disruptionLabel, ...describeValues(columns, values)];
  return (
    <View
      accessible
      role="row"
      aria-label={label.filter(Boolean).join(', ')}
      className={mergeClassNames(
        'flex-row pr-1',
        isFirstOfEvent && !isFirst && 'border-t border-border',
      )}
    >
      <FixedCell {...rowProps}>
        <AppText variant="secondary" style={{ width: dateWidth }}>
          {date}
        </AppText>
        <View className="grow" style={{ width: dateWidth }}>
          <AppText variant="secondaryStrong">{opponent}</AppText>
          {event.disruptionLabel !== null && (
            <AppText variant="label" color="error">
              {event.disruptionLabel}
            </AppText>
          )}
        </View>
      </FixedCell>
      {columns.map((column) => (
        <ValueCell key={column.column} column={column} value={values[column.index] ?? null} />
      ))}
    </View>
  );
});

export function TotalsRow({
  totals,
  ...rowProps
}: RowProps & { totals: SheetValue[] }): ReactElement {
  const { columns } = rowProps.metrics;
  return (
    <View
      accessible
      role="row"
      aria-label={['Total', ...describeValues(columns, totals)].join(', ')}
      className="flex-row border-t border-border pr-1"
    >
      <FixedCell {...rowProps}>
        <AppText variant="secondaryStrong">Total</AppText>
      </FixedCell>
      {columns.map((column) => (
        <ValueCell key={column.column} column={column} value={column.totalCents} isStrong />
      ))}
    </View>
  );
}
