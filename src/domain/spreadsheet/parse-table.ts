import { memoizeByReference } from '../memoize';
import { listDataRows } from './data-rows';
import { isFullExport } from './match-columns';
import { createScheduleIndex } from './match-event';
import { createLocationMatcher } from './match-seats';
import { type DateOrder, detectDateOrder, isDateOrderAmbiguous } from './parse-date';
import { type ParsedRow, parseRow } from './parse-row';
import type { ImportContext, ImportOptions, UnmatchedRow } from './preview-model';
import type { Table } from './read-table';
import { createRowReader, type RowReader } from './row-reader';

/** The costly part of a preview, which the holder's choices for single rows do not invalidate. */
export interface ParsedTable {
  /** `otherLocation` is the label of a section and row that are not the season's. */
  rows: { reader: RowReader; otherLocation: string | null }[];
  /** Memoized for a row without a `chosenEventId`. */
  parseRow: (reader: RowReader, chosenEventId?: string) => ParsedRow | UnmatchedRow;
  ambiguousDateText: string | null;
  dateOrder: DateOrder | null;
}

export function parseTable(
  table: Table,
  options: Pick<ImportOptions, 'columns' | 'dateOrder' | 'isPreseasonCounted'>,
  { seasonData, teamsById, now }: ImportContext,
): ParsedTable {
  const { columns, isPreseasonCounted } = options;
  const readers = listDataRows(table.rows, columns).map((row) => createRowReader(row, columns));
  const getOtherLocation = createLocationMatcher(readers, seasonData.season);

  const dateTexts = [
    ...new Set(readers.flatMap((reader) => [reader.getText('date'), reader.getText('saleDate')])),
  ];
  const detectedOrder = detectDateOrder(dateTexts);
  const dateOrder = options.dateOrder ?? detectedOrder;
  const isEvidentlyMonthFirst = detectedOrder === 'monthFirst' && options.dateOrder === null;

  const context = {
    scheduleIndex: createScheduleIndex(seasonData, teamsById, { dateOrder, isPreseasonCounted }),
    columnCount: columns.length,
    dateOrder,
    isFullExport: isFullExport(table),
    now,
  };
  const parseRowOnce = memoizeByReference((reader: RowReader) => parseRow(reader, context));

  return {
    rows: readers.map((reader) => ({ reader, otherLocation: getOtherLocation(reader) })),
    parseRow: (reader, chosenEventId) =>
      chosenEventId === undefined ? parseRowOnce(reader) : parseRow(reader, context, chosenEventId),
    ambiguousDateText: isEvidentlyMonthFirst
      ? null
      : (dateTexts.find(isDateOrderAmbiguous) ?? null),
    dateOrder,
  };
}
