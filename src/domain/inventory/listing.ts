import { groupBy } from '../collections';
import { formatCount, formatSeats } from '../labels';
import { formatCompactCents } from '../money';
import { PRESETS } from './presets';
import { getShortOpponent } from './sheet-labels';
import type { InventorySheet, SheetColumn, SheetEvent, SheetValue } from './sheet-model';

/** The tickets of one game whose visible values match, apart from the seat. */
export interface ListingEntry {
  event: SheetEvent;
  matchup: string;
  /** The visible time and site, if any. */
  eventDetails: string[];
  /** `Seats 7–8`, or `2 tickets` when the seat column is hidden. */
  tickets: string;
  /** Null when the list price is hidden. */
  price: string | null;
  isPricePerSeat: boolean;
}

interface ListingMonth {
  /** The ISO date of the month's first day. */
  startDate: string;
  entries: ListingEntry[];
}

/** Whether the sheet has no column beyond a buyer's, and so reads as a list of games. */
export function isListingSheet({ columns }: InventorySheet): boolean {
  return columns.every((column) => PRESETS.availableWithPrice.columns.includes(column));
}

/** Returns undefined for a hidden column. */
function getValue(
  { columns }: InventorySheet,
  row: SheetValue[] | undefined,
  column: SheetColumn,
): SheetValue | undefined {
  return row?.[columns.indexOf(column)];
}

function listEventDetails(sheet: InventorySheet, row: SheetValue[] | undefined): string[] {
  const time = getValue(sheet, row, 'time');
  return [
    time === 'TBD' ? 'Time TBD' : time,
    getValue(sheet, row, 'homeAway') === 'Neutral' && 'Neutral site',
  ].filter((detail) => typeof detail === 'string');
}

function formatTickets(sheet: InventorySheet, rows: SheetValue[][]): string {
  return sheet.columns.includes('seat')
    ? formatSeats(rows.map((row) => String(getValue(sheet, row, 'seat'))))
    : formatCount(rows.length, 'ticket');
}

function formatPrice(sheet: InventorySheet, listPrice: SheetValue | undefined): string | null {
  if (listPrice === undefined) return null;
  if (typeof listPrice === 'number') return formatCompactCents(listPrice);
  return sheet.rowFilter === 'available' ? 'Ask' : '–';
}

function buildEntry(sheet: InventorySheet, event: SheetEvent, rows: SheetValue[][]): ListingEntry {
  const homeAway = getValue(sheet, rows[0], 'homeAway');
  const preposition = homeAway === 'Away' ? 'at ' : 'vs ';
  const listPrice = getValue(sheet, rows[0], 'listPrice');
  return {
    event,
    matchup: (homeAway === undefined ? '' : preposition) + getShortOpponent(event),
    eventDetails: listEventDetails(sheet, rows[0]),
    tickets: formatTickets(sheet, rows),
    price: formatPrice(sheet, listPrice),
    isPricePerSeat: typeof listPrice === 'number' && rows.length > 1,
  };
}

/** Within a game, only the list price and the seat can differ between rows. */
function mergeRows(sheet: InventorySheet, event: SheetEvent): ListingEntry[] {
  const groups = groupBy(event.rows, (row) => String(getValue(sheet, row, 'listPrice')));
  return [...groups.values()].map((rows) => buildEntry(sheet, event, rows));
}

export function buildListing(sheet: InventorySheet): ListingMonth[] {
  const months = groupBy(sheet.events, (event) => `${event.date.slice(0, -2)}01`);
  return [...months].map(([startDate, events]) => ({
    startDate,
    entries: events.flatMap((event) => mergeRows(sheet, event)),
  }));
}
