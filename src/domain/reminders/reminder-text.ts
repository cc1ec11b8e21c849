import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { sumBy } from '../collections';
import { formatEventDateTime, formatTime, formatWeekdayDate } from '../date-format';
import { getEventStart } from '../event-time';
import { findOpponentTeam, formatCount, formatMatchup, formatSeatLocation } from '../labels';
import type { Team } from '../models';
import type { Reminder } from './reminder-model';

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function formatGameTitle({ event, fireAtMs }: Reminder, opponentName: string): string {
  const dayCount = differenceInCalendarDays(getEventStart(event), fireAtMs);
  // Negative for a stored reminder whose event has since moved to an earlier date.
  if (dayCount < 0) return `${opponentName} game`;
  const dayLabel = RELATIVE_DAY_LABELS[dayCount]?.toLowerCase() ?? `in ${dayCount} days`;
  return `${opponentName} game ${dayLabel}`;
}

/** Formats the title as it reads at the firing time: `Knicks game tomorrow`. */
export function formatReminderTitle(reminder: Reminder, teamsById: Record<string, Team>): string {
  const { event, kind, ticketCount } = reminder;
  const opponentTeam = findOpponentTeam(event, teamsById);
  const matchup = formatMatchup(event, opponentTeam);
  switch (kind) {
    case 'game':
      return formatGameTitle(reminder, opponentTeam?.shortName ?? event.opponent);
    case 'unsold':
      return `${ticketCount > 0 ? formatCount(ticketCount, 'ticket') : 'Tickets'} unsold ${matchup}`;
    case 'unpriced':
      return `No face value ${matchup}`;
  }
}

/** Formats the text under a notification's title. */
export function formatReminderBody({ event, seasonData, kind, ticketCount }: Reminder): string {
  const eventText = `${seasonData.team.shortName} · ${formatEventDateTime(event)}`;
  switch (kind) {
    case 'game':
      return [eventText, event.venue].filter(Boolean).join(' · ');
    case 'unsold':
      return `${eventText} · ${formatSeatLocation(seasonData.season)}`;
    case 'unpriced':
      return `${eventText}. Your profit on ${formatCount(ticketCount, 'sold ticket')} is an estimate.`;
  }
}

/** Formats the single notification that replaces the `unpriced` reminders of several events. */
export function formatUnpricedSummary(reminders: readonly Reminder[]): {
  title: string;
  body: string;
} {
  const ticketCount = sumBy(reminders, (reminder) => reminder.ticketCount);
  return {
    title: `No face value for ${formatCount(reminders.length, 'game')}`,
    body: `Your profit on ${formatCount(ticketCount, 'sold ticket')} is an estimate.`,
  };
}

/** Formats as `Today · 7:30 PM` or `Fri, Jan 15 · 1:00 PM`. */
export function formatFireTime({ fireAtMs }: Reminder, now: Date): string {
  const fireAt = new Date(fireAtMs);
  const dayLabel =
    RELATIVE_DAY_LABELS[differenceInCalendarDays(fireAt, now)] ?? formatWeekdayDate(fireAt);
  return `${dayLabel} · ${formatTime(fireAt)}`;
}
