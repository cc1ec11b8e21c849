import { formatIsoDate, formatTime } from '../date-format';
import { getEventStart } from '../event-time';
import { findOpponentTeam, formatHomeAway, getDisruptionLabel } from '../labels';
import type { EventWithTickets, SeasonData, Team, Ticket } from '../models';
import { getTicketCost, getTicketProfitCents, isEventPurchased } from '../ticket-costs';
import { type DisplayStatus, getDisplayStatus } from '../ticket-status';
import { filterTickets } from './row-filters';
import type {
  InventorySheet,
  SheetColumn,
  SheetEvent,
  SheetOptions,
  SheetValue,
} from './sheet-model';

interface SheetContext {
  teamsById: Record<string, Team>;
  now: Date;
  /** The IANA name of the device's time zone, in which dates and times are formatted. */
  timeZone: string;
}

interface RowSource {
  seasonData: SeasonData;
  columns: readonly SheetColumn[];
  event: EventWithTickets;
  date: string;
  time: string;
  ticket: Ticket;
}

/** The `attended` status would disclose a hidden attended column. */
function getVisibleStatus({ ticket, columns }: RowSource): DisplayStatus {
  const status = getDisplayStatus(ticket);
  return status === 'attended' && !columns.includes('attended') ? 'held' : status;
}

const VALUE_GETTERS: Record<SheetColumn, (source: RowSource) => SheetValue> = {
  date: ({ date }) => date,
  time: ({ time }) => time,
  opponent: ({ event }) => event.opponent,
  homeAway: ({ event }) => formatHomeAway(event),
  venue: ({ event }) => event.venue || null,
  section: ({ seasonData }) => seasonData.season.section || null,
  row: ({ seasonData }) => seasonData.season.row || null,
  seat: ({ ticket }) => ticket.seat,
  status: getVisibleStatus,
  faceValue: ({ ticket }) => ticket.faceValueCents,
  listPrice: ({ ticket }) => ticket.listPriceCents,
  soldPrice: ({ ticket }) => ticket.soldPriceCents,
  fees: ({ ticket }) => (ticket.status === 'sold' ? ticket.feesCents : null),
  profit: ({ seasonData, ticket }) => getTicketProfitCents(seasonData, ticket),
  platform: ({ ticket }) => ticket.platform || null,
  attended: ({ ticket }) => ticket.attended || null,
  saleDate: ({ ticket }) => ticket.saleDate,
  payoutReceived: ({ ticket }) => (ticket.status === 'sold' ? ticket.isPayoutReceived : null),
  recipientName: ({ ticket }) => ticket.recipientName || null,
  buyerNote: ({ ticket }) => ticket.buyerNote || null,
};

function buildEvent(
  seasonData: SeasonData,
  event: EventWithTickets,
  columns: readonly SheetColumn[],
  teamsById: Record<string, Team>,
): SheetEvent {
  const start = getEventStart(event);
  const date = formatIsoDate(start);
  const time = event.timeTbd ? 'TBD' : formatTime(start);
  return {
    date,
    opponent: event.opponent,
    opponentTeam: findOpponentTeam(event, teamsById) ?? null,
    disruptionLabel: getDisruptionLabel(event),
    rows: event.tickets.map((ticket) => {
      const source = { seasonData, columns, event, date, time, ticket };
      return columns.map((column) => VALUE_GETTERS[column](source));
    }),
  };
}

function sumColumn(rows: readonly SheetValue[][], columnIndex: number): number | null {
  return rows.reduce<number | null>((total, row) => {
    const value = row[columnIndex];
    return typeof value === 'number' ? (total ?? 0) + value : total;
  }, null);
}

function hasEstimatedProfit(seasonData: SeasonData, { tickets }: EventWithTickets): boolean {
  return tickets.some(
    (ticket) => ticket.status === 'sold' && getTicketCost(seasonData, ticket.id).isEstimated,
  );
}

/**
 * Builds the sheet for the preview and the exports. The server has the same rules for links, and
 * both are tested against `test/inventory-sheet-cases.json`.
 */
export function buildSheet(
  seasonData: SeasonData,
  { columns, rowFilter }: SheetOptions,
  { teamsById, now, timeZone }: SheetContext,
): InventorySheet {
  const { season, team } = seasonData;
  const filteredEvents = seasonData.events
    .filter(isEventPurchased)
    .map((event) => ({ ...event, tickets: filterTickets(event, rowFilter, now) }))
    .filter((event) => event.tickets.length > 0);
  const events = filteredEvents.map((event) => buildEvent(seasonData, event, columns, teamsById));
  const rows = events.flatMap((event) => event.rows);

  return {
    team,
    year: season.year,
    section: columns.includes('section') ? season.section || null : null,
    row: columns.includes('row') ? season.row || null : null,
    publicMessage: null,
    columns,
    rowFilter,
    timeZone: columns.includes('time') ? timeZone : null,
    asOfDate: formatIsoDate(now),
    events,
    totals: columns.map((_, columnIndex) => sumColumn(rows, columnIndex)),
    isProfitEstimated:
      columns.includes('profit') &&
      filteredEvents.some((event) => hasEstimatedProfit(seasonData, event)),
  };
}
