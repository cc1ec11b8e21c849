import type { EventWithTickets } from '../models';
import { matchEvent, type ScheduleIndex } from './match-event';
import { readTicketRequest, type TicketRequest } from './match-seats';
import type { UnmatchedRow } from './preview-model';
import { readTicketValues, type TicketValues, type ValueOptions } from './read-ticket-values';
import { RowError, type RowReader } from './row-reader';

interface RowContext extends ValueOptions {
  scheduleIndex: ScheduleIndex;
  columnCount: number;
}

/** A valid row whose tickets are not yet selected. */
export interface ParsedRow {
  kind: 'parsed';
  reader: RowReader;
  event: EventWithTickets;
  candidates: EventWithTickets[];
  request: TicketRequest;
  values: TicketValues;
  warnings: string[];
}

export function createUnmatchedRow(
  { rowNumber, cells }: RowReader,
  reason: string,
  candidates: EventWithTickets[] = [],
): UnmatchedRow {
  return { kind: 'unmatched', rowNumber, cells, reason, candidates };
}

/** `chosenEventId` selects among the candidates of a row that matches no single event. */
export function parseRow(
  reader: RowReader,
  context: RowContext,
  chosenEventId?: string,
): ParsedRow | UnmatchedRow {
  if (reader.cells.length > context.columnCount) {
    return createUnmatchedRow(
      reader,
      'The row has more cells than there are columns. A value with a comma, like 1,200, needs quotation marks.',
    );
  }
  try {
    const match = matchEvent(reader, context.scheduleIndex);
    const { candidates } = match;
    const event = match.event ?? candidates.find(({ id }) => id === chosenEventId);
    if (!event) return createUnmatchedRow(reader, match.problem ?? '', candidates);

    const request = readTicketRequest(reader, event);
    const values = readTicketValues(reader, event, request.ticketCount, context);
    const warnings =
      match.event && match.problem ? [match.problem, ...values.warnings] : values.warnings;
    return { kind: 'parsed', reader, event, candidates, request, values, warnings };
  } catch (error) {
    if (error instanceof RowError) return createUnmatchedRow(reader, error.message);
    throw error;
  }
}
