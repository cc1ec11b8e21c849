import { sumBy } from '../collections';
import type { Season } from '../models';
import { hasTicketChanged } from './apply-values';
import { listDataRows } from './data-rows';
import { isFullExport, matchColumns } from './match-columns';
import { createScheduleIndex } from './match-event';
import { createLocationMatcher } from './match-seats';
import { detectDateOrder, isDateOrderAmbiguous } from './parse-date';
import { matchRows } from './match-rows';
import type {
  ImportContext,
  ImportOptions,
  ImportPreview,
  OtherLocation,
  PreviewRow,
} from './preview-model';
import type { Table } from './read-table';
import { createRowReader, type RowReader } from './row-reader';

export function createDefaultOptions(table: Table, season: Season): ImportOptions {
  return {
    columns: matchColumns(table, season),
    dateOrder: null,
    isPreseasonCounted: false,
    claimedLocations: [],
    includedRowNumbers: [],
    eventIdsByRowNumber: {},
  };
}

function separateOtherLocations(
  readers: readonly RowReader[],
  season: Season,
  claimedLocations: readonly string[],
): { ownReaders: RowReader[]; otherLocations: OtherLocation[] } {
  const getOtherLocation = createLocationMatcher(readers, season);
  const rowCountsByLabel = new Map<string, number>();
  const ownReaders: RowReader[] = [];
  for (const reader of readers) {
    const label = getOtherLocation(reader);
    if (label !== null) rowCountsByLabel.set(label, (rowCountsByLabel.get(label) ?? 0) + 1);
    if (label === null || claimedLocations.includes(label)) ownReaders.push(reader);
  }
  const otherLocations = [...rowCountsByLabel]
    .map(([label, rowCount]) => ({ label, rowCount, isClaimed: claimedLocations.includes(label) }))
    .sort((first, second) => second.rowCount - first.rowCount);
  return { ownReaders, otherLocations };
}

function summarizeIncludedRows(
  rows: readonly PreviewRow[],
): Pick<ImportPreview, 'totals' | 'changeSet'> {
  const includedRows = rows.filter((row) => row.kind === 'matched').filter((row) => row.isIncluded);
  const changes = includedRows.flatMap((row) => row.changes).filter(hasTicketChanged);
  const soldTickets = includedRows
    .filter((row) => row.isSale)
    .flatMap((row) => row.changes.map(({ after }) => after));
  return {
    totals: {
      salesCents: sumBy(soldTickets, (ticket) => ticket.soldPriceCents ?? 0),
      feesCents: sumBy(soldTickets, (ticket) => ticket.feesCents),
      soldTicketCount: soldTickets.length,
      changedTicketCount: changes.length,
    },
    changeSet: { tickets: changes },
  };
}

/** Works out what importing `table` would do. Nothing changes until `changeSet` is saved. */
export function buildPreview(
  table: Table,
  options: ImportOptions,
  { seasonData, teamsById, now }: ImportContext,
): ImportPreview {
  const { columns, claimedLocations, isPreseasonCounted } = options;
  const readers = listDataRows(table.rows, columns).map((row) => createRowReader(row, columns));
  const { ownReaders, otherLocations } = separateOtherLocations(
    readers,
    seasonData.season,
    claimedLocations,
  );

  const dateTexts = [
    ...new Set(readers.flatMap((reader) => [reader.getText('date'), reader.getText('saleDate')])),
  ];
  const detectedOrder = detectDateOrder(dateTexts);
  const dateOrder = options.dateOrder ?? detectedOrder;
  const rows = matchRows(ownReaders, {
    scheduleIndex: createScheduleIndex(seasonData, teamsById, { dateOrder, isPreseasonCounted }),
    options,
    dateOrder,
    isFullExport: isFullExport(table),
    now,
  });

  const isEvidentlyMonthFirst = detectedOrder === 'monthFirst' && options.dateOrder === null;
  return {
    rows,
    otherLocations,
    ambiguousDateText: isEvidentlyMonthFirst
      ? null
      : (dateTexts.find(isDateOrderAmbiguous) ?? null),
    dateOrder,
    ...summarizeIncludedRows(rows),
  };
}
