import { formatCount, formatSeasonYear, formatSeats, STATUS_LABELS } from '../labels';
import type { Season, SeasonData, Ticket } from '../models';
import { getSeasonTotals } from '../season-totals';
import { type DisplayStatus, getDisplayStatus } from '../ticket-status';

/** Formats as `NBA · 2026–27`, adding the section when `seasons` has another of that team and year. */
export function formatSeasonSubtitle(season: Season, seasons: readonly SeasonData[]): string {
  const subtitle = `${season.league} · ${formatSeasonYear(season)}`;
  const isAmbiguous = seasons.some(
    ({ season: other }) =>
      other.id !== season.id && other.teamId === season.teamId && other.year === season.year,
  );
  if (!isAmbiguous) return subtitle;
  return `${subtitle} · ${season.section ? `Sec ${season.section}` : formatSeats(season.seats)}`;
}

function formatStatusCounts(counts: Iterable<readonly [DisplayStatus, number]>): string {
  return [...counts]
    .filter(([, count]) => count > 0)
    .map(([status, count]) => `${count} ${STATUS_LABELS[status].toLowerCase()}`)
    .join(', ');
}

/** Formats as `162 games · 81 in package · 26 sold, 8 listed`, omitting redundant parts. */
export function formatSeasonCounts(seasonData: SeasonData): string {
  const { events } = seasonData;
  const { sold, listed, given } = getSeasonTotals(seasonData).ticketCounts;
  const packageEventCount = events.filter((event) => event.purchaseType === 'package').length;
  return [
    formatCount(events.length, 'game'),
    packageEventCount !== events.length && `${packageEventCount} in package`,
    formatStatusCounts([
      ['sold', sold],
      ['listed', listed],
      ['given', given],
    ]),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Formats as `1 sold, 3 held`, in seat order. */
export function formatTicketStatuses(tickets: readonly Ticket[]): string {
  const counts = new Map<DisplayStatus, number>();
  for (const status of tickets.map(getDisplayStatus)) {
    counts.set(status, (counts.get(status) ?? 0) + 1);
  }
  return formatStatusCounts(counts) || 'no tickets';
}

/** Whether any ticket has left its initial status. A face value alone can come from the wizard. */
export function hasTicketRecords({ events }: SeasonData): boolean {
  return events.some(({ tickets }) =>
    tickets.some((ticket) => getDisplayStatus(ticket) !== 'held'),
  );
}
