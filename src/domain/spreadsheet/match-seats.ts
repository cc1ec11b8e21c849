import { formatCount, formatSeats } from '../labels';
import type { EventWithTickets, Season, Ticket } from '../models';
import type { ParseResult } from '../parse-result';
import { isBlankCell } from './cell-text';
import { normalizeLocationLabel, parseQuantity, parseSeatCell } from './parse-seats';
import { RowError, type RowReader } from './row-reader';

/** Asks for the first `ticketCount` of `tickets` that no other row has claimed. */
export interface TicketRequest {
  tickets: Ticket[];
  ticketCount: number;
  hasNamedSeats: boolean;
}

/** The number of the row that claimed each ticket, by ticket id. */
export type TicketClaims = Map<string, number>;

/**
 * Returns a function that gives the label of a row's section and row if they are not the season's,
 * and otherwise null. A blank value of the season matches a column that has only one value.
 */
export function createLocationMatcher(
  readers: readonly RowReader[],
  season: Season,
): (reader: RowReader) => string | null {
  const fields = ['section', 'row'] as const;
  const getLabel = (reader: RowReader, field: 'section' | 'row'): string =>
    isBlankCell(reader.getText(field)) ? '' : normalizeLocationLabel(reader.getText(field));
  const expectedLabels = fields.map((field) => {
    if (season[field] !== '') return normalizeLocationLabel(season[field]);
    const labels = new Set(readers.map((reader) => getLabel(reader, field)).filter(Boolean));
    return labels.size === 1 ? [...labels][0] : '';
  });

  return (reader) => {
    const isMatch = fields.every((field, index) =>
      ['', expectedLabels[index]].includes(getLabel(reader, field)),
    );
    if (isMatch) return null;
    const section = reader.getText('section').replace(/^(?=\w?\d)/, 'Sec ');
    const row = reader.getText('row').replace(/^(?:row\s*)?(?=.)/i, 'Row ');
    return [section, row].filter(Boolean).join(', ');
  };
}

function findTickets(event: EventWithTickets, seats: readonly string[]): Ticket[] {
  const tickets = seats.map((seat) => {
    const label = normalizeLocationLabel(seat);
    const ticket =
      event.tickets.find((candidate) => candidate.seat === seat) ??
      event.tickets.find((candidate) => normalizeLocationLabel(candidate.seat) === label);
    if (!ticket) throw new RowError(`You have no ticket for seat ${seat} at this game.`);
    return ticket;
  });
  return event.tickets.filter((ticket) => tickets.includes(ticket));
}

/** Reads which tickets of `event` the row covers. Throws a `RowError` for an invalid row. */
export function readTicketRequest(reader: RowReader, event: EventWithTickets): TicketRequest {
  if (event.tickets.length === 0) throw new RowError('You have no tickets for this game.');
  const lastSeat = reader.getText('lastSeat');
  const seatRequest = reader.readCell('seats', (text) =>
    parseSeatCell(isBlankCell(lastSeat) ? text : `${text}-${lastSeat}`),
  );
  if (seatRequest && reader.getColumn('seats')?.isAmbiguous) {
    throw new RowError(
      `${reader.describeCell('seats')} could be a seat number or a number of seats. Choose which it is.`,
    );
  }
  const quantity = reader.readCell('quantity', parseQuantity) ?? seatRequest?.quantity;
  if (quantity === 0) throw new RowError('The row is for 0 seats.');
  if (!seatRequest?.seats) {
    const { tickets } = event;
    return { tickets, ticketCount: quantity ?? tickets.length, hasNamedSeats: false };
  }

  const tickets = findTickets(event, seatRequest.seats);
  if (quantity !== undefined && quantity !== tickets.length) {
    const countText = formatCount(tickets.length, 'seat');
    throw new RowError(`The row names ${countText}, but its quantity is ${quantity}.`);
  }
  return { tickets, ticketCount: tickets.length, hasNamedSeats: true };
}

function describeClaims(tickets: readonly Ticket[], claims: TicketClaims): string {
  const rowNumbers = [...new Set(tickets.map(({ id }) => claims.get(id)))];
  const rowsText =
    rowNumbers.length === 1 ? `Row ${rowNumbers[0]} covers` : `Rows ${rowNumbers.join(', ')} cover`;
  return `${rowsText} ${formatSeats(tickets.map(({ seat }) => seat)).replace('Seat', 'seat')} already.`;
}

/** Returns the tickets that satisfy `request` without taking any that are in `claims`. */
export function selectTickets(
  { tickets, ticketCount }: TicketRequest,
  claims: TicketClaims,
): ParseResult<Ticket[]> {
  if (ticketCount > tickets.length) {
    const message = `The row is for ${ticketCount} seats, but you have ${tickets.length}.`;
    return { isValid: false, message };
  }
  const unclaimedTickets = tickets.filter(({ id }) => !claims.has(id));
  if (unclaimedTickets.length >= ticketCount) {
    return { isValid: true, value: unclaimedTickets.slice(0, ticketCount) };
  }
  const claimedTickets = tickets.filter(({ id }) => claims.has(id));
  return { isValid: false, message: describeClaims(claimedTickets, claims) };
}
