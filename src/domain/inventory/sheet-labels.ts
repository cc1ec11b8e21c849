import { parseISO } from 'date-fns/parseISO';

import { formatFullDate } from '../date-format';
import { formatCount, formatSeasonYear } from '../labels';
import { foldText } from '../text';
import {
  countSheetRows,
  type InventorySheet,
  type RowFilter,
  type SheetEvent,
} from './sheet-model';

export const ESTIMATED_PROFIT_NOTE = 'Profit is estimated where a ticket’s cost was not entered.';
export const AFFILIATION_NOTE = 'Not affiliated with any team or league.';

export const EMPTY_SHEET_TITLES: Record<RowFilter, string> = {
  all: 'No tickets yet',
  upcoming: 'No upcoming games',
  available: 'No tickets available right now',
  sold: 'No tickets sold yet',
};

const SUMMARY_SUFFIXES: Record<RowFilter, string> = {
  all: '',
  upcoming: ' to upcoming games',
  available: ' available',
  sold: ' sold',
};

const TIME_ZONE_LABELS: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Los_Angeles': 'Pacific Time',
};

function formatSheetYear({ team, year }: InventorySheet): string {
  return formatSeasonYear({ league: team.league, year });
}

/** Formats an IANA name as `Eastern Time`, or by its city: `Mexico City time`. */
function formatTimeZone(timeZone: string): string {
  return TIME_ZONE_LABELS[timeZone] ?? `${timeZone.replace(/^.*\//, '').replace(/_/g, ' ')} time`;
}

/** Formats as `2026–27 · Section 312, Row 4`. */
export function formatSheetSubtitle(sheet: InventorySheet): string {
  const location = [sheet.section && `Section ${sheet.section}`, sheet.row && `Row ${sheet.row}`];
  return [formatSheetYear(sheet), location.filter(Boolean).join(', ')].filter(Boolean).join(' · ');
}

/** Formats as `11 tickets available`. */
export function formatSheetSummary(sheet: InventorySheet): string {
  return formatCount(countSheetRows(sheet), 'ticket') + SUMMARY_SUFFIXES[sheet.rowFilter];
}

/** Formats as `As of Jan 11, 2027 · Eastern Time`. */
export function formatSheetDateLine({ asOfDate, timeZone }: InventorySheet): string {
  const dateText = `As of ${formatFullDate(parseISO(asOfDate))}`;
  return timeZone === null ? dateText : `${dateText} · ${formatTimeZone(timeZone)}`;
}

export function getShortOpponent({ opponent, opponentTeam }: SheetEvent): string {
  return opponentTeam?.shortName ?? opponent;
}

/** Formats as `boston-celtics-2026-27.csv`. */
export function formatSheetFileName(sheet: InventorySheet, extension: 'csv' | 'pdf'): string {
  const baseName = foldText(`${sheet.team.name} ${formatSheetYear(sheet)}`)
    .replace(/[.&]/g, '')
    .replace(/[^a-z0-9]+/g, '-');
  return `${baseName}.${extension}`;
}
