import { applyValues, hasTicketChanged } from './apply-values';
import { listOverwrites } from './list-overwrites';
import { selectTickets, type TicketClaims } from './match-seats';
import { createUnmatchedRow, type ParsedRow } from './parse-row';
import type { PreviewRow, UnmatchedRow } from './preview-model';

/**
 * Lower ranks claim tickets first. Including a flagged row thus never displaces another row, and a
 * quantity never takes a seat that another row names.
 */
function getClaimRank({ warnings, request }: ParsedRow, isIncluded: boolean): number {
  if (!isIncluded) return 4;
  return (warnings.length > 0 ? 2 : 0) + (request.hasNamedSeats ? 0 : 1);
}

function claimTickets(row: ParsedRow, isIncluded: boolean, claims: TicketClaims): PreviewRow {
  const { reader, event, candidates, values, warnings } = row;
  const selection = selectTickets(row.request, claims);
  if (!selection.isValid) {
    return createUnmatchedRow(reader, [...warnings, selection.message].join(' '), candidates);
  }
  if (isIncluded) selection.value.forEach(({ id }) => claims.set(id, reader.rowNumber));

  const changes = applyValues(selection.value, values);
  const effectiveChanges = changes.filter(hasTicketChanged);
  return {
    kind: 'matched',
    rowNumber: reader.rowNumber,
    event,
    candidates,
    changes,
    hasChanges: effectiveChanges.length > 0,
    isSale: values.status === 'sold',
    overwrites: [...new Set(effectiveChanges.flatMap(listOverwrites))],
    warnings,
    isIncluded,
  };
}

/** Matches each row to its tickets, so that no two included rows share one. */
export function matchRows(
  rows: readonly (ParsedRow | UnmatchedRow)[],
  includedRowNumbers: readonly number[],
): PreviewRow[] {
  const claims: TicketClaims = new Map();
  const claimingRows = rows
    .filter((row) => row.kind === 'parsed')
    .map((row) => {
      const isIncluded =
        row.warnings.length === 0 || includedRowNumbers.includes(row.reader.rowNumber);
      return { row, isIncluded, rank: getClaimRank(row, isIncluded) };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ row, isIncluded }) => claimTickets(row, isIncluded, claims));
  return [...rows.filter((row) => row.kind === 'unmatched'), ...claimingRows].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
}
