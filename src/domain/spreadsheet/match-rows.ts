import type { EventWithTickets } from '../models';
import { applyValues, hasTicketChanged } from './apply-values';
import { listOverwrites } from './list-overwrites';
import { matchEvent, type ScheduleIndex } from './match-event';
import {
  readTicketRequest,
  selectTickets,
  type TicketClaims,
  type TicketRequest,
} from './match-seats';
import type { ImportOptions, PreviewRow, UnmatchedRow } from './preview-model';
import { readTicketValues, type TicketValues, type ValueOptions } from './read-ticket-values';
import { RowError, type RowReader } from './row-reader';

interface MatchContext extends ValueOptions {
  scheduleIndex: ScheduleIndex;
  options: ImportOptions;
}

/** A valid row whose tickets are not yet selected. */
interface ParsedRow {
  kind: 'parsed';
  reader: RowReader;
  event: EventWithTickets;
  candidates: EventWithTickets[];
  request: TicketRequest;
  values: TicketValues;
  warnings: string[];
  isIncluded: boolean;
}

function createUnmatchedRow(
  { rowNumber, cells }: RowReader,
  reason: string,
  candidates: EventWithTickets[],
): UnmatchedRow {
  return { kind: 'unmatched', rowNumber, cells, reason, candidates };
}

function parseRow(reader: RowReader, context: MatchContext): ParsedRow | UnmatchedRow {
  const { columns, eventIdsByRowNumber, includedRowNumbers } = context.options;
  if (reader.cells.length > columns.length) {
    throw new RowError(
      'The row has more cells than there are columns. A value with a comma, like 1,200, needs quotation marks.',
    );
  }
  const match = matchEvent(reader, context.scheduleIndex);
  const { candidates } = match;
  const event =
    match.event ?? candidates.find(({ id }) => id === eventIdsByRowNumber[reader.rowNumber]);
  if (!event) return createUnmatchedRow(reader, match.problem ?? '', candidates);

  const request = readTicketRequest(reader, event);
  const values = readTicketValues(reader, event, request.ticketCount, context);
  const warnings =
    match.event && match.problem ? [match.problem, ...values.warnings] : values.warnings;
  const isIncluded = warnings.length === 0 || includedRowNumbers.includes(reader.rowNumber);
  return { kind: 'parsed', reader, event, candidates, request, values, warnings, isIncluded };
}

function parseRowSafely(reader: RowReader, context: MatchContext): ParsedRow | UnmatchedRow {
  try {
    return parseRow(reader, context);
  } catch (error) {
    if (error instanceof RowError) return createUnmatchedRow(reader, error.message, []);
    throw error;
  }
}

/**
 * Lower ranks claim tickets first. Including a flagged row thus never displaces another row, and a
 * quantity never takes a seat that another row names.
 */
function getClaimRank({ warnings, isIncluded, request }: ParsedRow): number {
  if (!isIncluded) return 4;
  return (warnings.length > 0 ? 2 : 0) + (request.hasNamedSeats ? 0 : 1);
}

function claimTickets(row: ParsedRow, claims: TicketClaims): PreviewRow {
  const { reader, event, candidates, values, warnings, isIncluded } = row;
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
export function matchRows(readers: readonly RowReader[], context: MatchContext): PreviewRow[] {
  const rows = readers.map((reader) => parseRowSafely(reader, context));
  const claims: TicketClaims = new Map();
  const claimingRows = rows
    .filter((row) => row.kind === 'parsed')
    .sort((first, second) => getClaimRank(first) - getClaimRank(second))
    .map((row) => claimTickets(row, claims));
  return [...rows.filter((row) => row.kind === 'unmatched'), ...claimingRows].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
}
