import { groupBy, sumBy } from '../collections';
import type { Season } from '../models';
import { hasTicketChanged } from './apply-values';
import { matchColumns } from './match-columns';
import { matchRows } from './match-rows';
import type { ParsedTable } from './parse-table';
import type { ImportOptions, ImportPreview, OtherLocation, PreviewRow } from './preview-model';
import type { Table } from './read-table';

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

function listOtherLocations(
  { rows }: ParsedTable,
  claimedLocations: readonly string[],
): OtherLocation[] {
  const labels = rows.flatMap(({ otherLocation }) => otherLocation ?? []);
  return [...groupBy(labels, (label) => label)]
    .map(([label, { length }]) => ({
      label,
      rowCount: length,
      isClaimed: claimedLocations.includes(label),
    }))
    .sort((first, second) => second.rowCount - first.rowCount);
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
  table: ParsedTable,
  { claimedLocations, eventIdsByRowNumber, includedRowNumbers }: ImportOptions,
): ImportPreview {
  const parsedRows = table.rows
    .filter(
      ({ otherLocation }) => otherLocation === null || claimedLocations.includes(otherLocation),
    )
    .map(({ reader }) => table.parseRow(reader, eventIdsByRowNumber[reader.rowNumber]));
  const rows = matchRows(parsedRows, includedRowNumbers);
  return {
    rows,
    otherLocations: listOtherLocations(table, claimedLocations),
    ambiguousDateText: table.ambiguousDateText,
    dateOrder: table.dateOrder,
    ...summarizeIncludedRows(rows),
  };
}
