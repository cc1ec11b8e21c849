import { MAX_SEAT_COUNT } from '../limits';
import type { SeasonData, Ticket } from '../models';
import type { ParseResult } from '../parse-result';
import { getDisplayStatus } from '../ticket-status';

const MAX_SEAT_LENGTH = 10;
const SEAT_PATTERN = /^[A-Z\d]+$/;
/** Captures the letters and number of the first seat, and the number of the last: `A1-A4`. */
const RANGE_PATTERN = /^([A-Z]*)(\d{1,6})-\1?(\d{1,6})$/;
const TOO_MANY_SEATS_MESSAGE = `A season can have up to ${MAX_SEAT_COUNT} seats.`;

function splitEntries(text: string): string[] {
  return text
    .toUpperCase()
    .replace(/\bSEATS?\b|\bAND\b|[#,;&]/g, ' ')
    .replace(/\s*(?:[-–—]|\b(?:TO|THRU|THROUGH)\b)\s*/g, '-')
    .split(/\s+/)
    .filter(Boolean);
}

function expandEntry(entry: string): ParseResult<string[]> {
  if (SEAT_PATTERN.test(entry)) {
    return entry.length <= MAX_SEAT_LENGTH
      ? { isValid: true, value: [entry] }
      : { isValid: false, message: `A seat number can have up to ${MAX_SEAT_LENGTH} characters.` };
  }
  const [, prefix, first, last] = RANGE_PATTERN.exec(entry) ?? [];
  if (prefix === undefined || first === undefined || last === undefined) {
    return { isValid: false, message: `“${entry}” isn’t a seat or a range. Try 7-8 or 7, 8.` };
  }
  const seatCount = Number(last) - Number(first) + 1;
  if (seatCount < 1) {
    return { isValid: false, message: `Put the lower seat first, like ${last}-${first}.` };
  }
  if (seatCount > MAX_SEAT_COUNT) return { isValid: false, message: TOO_MANY_SEATS_MESSAGE };
  const formatSeat = (index: number): string =>
    prefix + String(Number(first) + index).padStart(first.length, '0');
  return { isValid: true, value: Array.from({ length: seatCount }, (_, i) => formatSeat(i)) };
}

/** Parses seats typed as `7-8`, `7, 8` or `7 8`, keeping their order. */
export function parseSeatList(text: string): ParseResult<string[]> {
  const seats: string[] = [];
  for (const entry of splitEntries(text)) {
    const result = expandEntry(entry);
    if (!result.isValid) return result;
    const repeatedSeat = result.value.find((seat) => seats.includes(seat));
    if (repeatedSeat) return { isValid: false, message: `Seat ${repeatedSeat} is listed twice.` };
    seats.push(...result.value);
    if (seats.length > MAX_SEAT_COUNT) return { isValid: false, message: TOO_MANY_SEATS_MESSAGE };
  }
  return seats.length > 0
    ? { isValid: true, value: seats }
    : { isValid: false, message: 'Enter your seat numbers, like 7-8.' };
}

function incrementSeat(seat: string): string {
  const [, prefix = '', digits = ''] = /^(.*?)(\d*)$/.exec(seat) ?? [];
  return prefix + String(Number(digits || 1) + 1).padStart(digits.length, '0');
}

/** Drops seats from the end of `seats`, or continues its numbering, until it has `seatCount`. */
export function resizeSeatList(seats: readonly string[], seatCount: number): string[] {
  const resizedSeats = seats.slice(0, seatCount);
  let seat = seats.at(-1) ?? '0';
  while (resizedSeats.length < seatCount) {
    seat = incrementSeat(seat);
    if (!resizedSeats.includes(seat)) resizedSeats.push(seat);
  }
  return resizedSeats;
}

export interface SeatRemoval {
  removedSeats: string[];
  /** The number of removed tickets on which the holder has recorded something. */
  recordCount: number;
  soldTicketIds: string[];
}

/** Whether `ticket` differs from a new ticket of a season with `seasonFaceValueCents`. */
function hasRecord(ticket: Ticket, seasonFaceValueCents: number | null): boolean {
  return (
    getDisplayStatus(ticket) !== 'held' ||
    ticket.buyerNote !== null ||
    ticket.recipientName !== null ||
    (ticket.faceValueCents !== null && ticket.faceValueCents !== seasonFaceValueCents)
  );
}

/** Describes what replacing the season's seats with `seats` would delete. */
export function getSeatRemoval(
  { season, events }: SeasonData,
  seats: readonly string[],
): SeatRemoval {
  const tickets = events
    .flatMap((event) => event.tickets)
    .filter((ticket) => !seats.includes(ticket.seat));
  return {
    removedSeats: season.seats.filter((seat) => !seats.includes(seat)),
    recordCount: tickets.filter((ticket) => hasRecord(ticket, season.faceValueCents)).length,
    soldTicketIds: tickets.filter((ticket) => ticket.status === 'sold').map((ticket) => ticket.id),
  };
}
