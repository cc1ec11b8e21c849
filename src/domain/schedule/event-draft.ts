import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { type ChangeSet, mapToChanges } from '../change-set';
import {
  type FieldErrors,
  getAmountError,
  readAmountCents,
  readOptionalText,
} from '../draft-fields';
import { getEventStart, hasEventStarted } from '../event-time';
import { formatCount } from '../labels';
import type { EventRecord, EventWithTickets, GameType, Team } from '../models';
import { formatAmountInput } from '../money';
import { findTeamByName } from './team-search';

const DEFAULT_START_TIME = { hours: 19, minutes: 0, seconds: 0, milliseconds: 0 };

type SharedFields = Pick<
  EventRecord,
  'opponent' | 'timeTbd' | 'isHome' | 'gameType' | 'cancelled' | 'purchaseType'
>;

/** The form values of a manual event. */
export interface EventDraft extends SharedFields {
  /** Only the local calendar date counts. */
  date: Date;
  /** Only the local hours and minutes count. */
  time: Date;
  venue: string;
  purchaseCostText: string;
}

type EventValues = SharedFields &
  Pick<EventRecord, 'startsAt' | 'opponentTeamId' | 'venue' | 'purchaseCostCents'>;

/** Returns the venue of the season's last home game, or blank. */
export function getHomeVenue(events: readonly EventRecord[]): string {
  return events.findLast((event) => event.isHome && event.venue !== null)?.venue ?? '';
}

/** Returns the draft of a home game in the package, tomorrow evening. */
export function createEventDraft(homeVenue: string, now: Date): EventDraft {
  const start = set(addDays(now, 1), DEFAULT_START_TIME);
  return {
    opponent: '',
    date: start,
    time: start,
    timeTbd: false,
    isHome: true,
    venue: homeVenue,
    gameType: 'regular',
    cancelled: false,
    purchaseType: 'package',
    purchaseCostText: '',
  };
}

export function convertEventToDraft(event: EventRecord): EventDraft {
  const { opponent, timeTbd, isHome, gameType, cancelled, purchaseType } = event;
  const start = getEventStart(event);
  return {
    opponent,
    timeTbd,
    isHome,
    gameType,
    cancelled,
    purchaseType,
    date: start,
    time: timeTbd ? set(start, DEFAULT_START_TIME) : start,
    venue: event.venue ?? '',
    purchaseCostText: formatAmountInput(event.purchaseCostCents),
  };
}

/** The purchase type follows: a package rarely covers the postseason. A typed cost keeps it. */
export function changeGameType(draft: EventDraft, gameType: GameType): EventDraft {
  const isPostseasonChanged = (gameType === 'post') !== (draft.gameType === 'post');
  if (!isPostseasonChanged || draft.purchaseCostText !== '') return { ...draft, gameType };
  return { ...draft, gameType, purchaseType: gameType === 'post' ? 'separate' : 'package' };
}

/** The venue follows, unless the holder typed one. */
export function changeHomeAway(draft: EventDraft, isHome: boolean, homeVenue: string): EventDraft {
  const isDefaultVenue = draft.venue === '' || draft.venue === homeVenue;
  if (!isDefaultVenue) return { ...draft, isHome };
  return { ...draft, isHome, venue: isHome ? homeVenue : '' };
}

export function validateEventDraft(draft: EventDraft): FieldErrors<'opponent' | 'purchaseCost'> {
  return {
    opponent: draft.opponent.trim() === '' ? 'Enter the opponent, or TBD.' : undefined,
    purchaseCost:
      draft.purchaseType === 'separate' ? getAmountError(draft.purchaseCostText) : undefined,
  };
}

/** A TBD event is stored as 00:00 UTC of its calendar date. */
function getStartsAt({ date, time, timeTbd }: EventDraft): string {
  const [year, month, day] = [date.getFullYear(), date.getMonth(), date.getDate()];
  const start = timeTbd
    ? new Date(Date.UTC(year, month, day))
    : new Date(year, month, day, time.getHours(), time.getMinutes());
  return start.toISOString();
}

/** The result can be stored once `validateEventDraft` has no errors. */
export function convertDraftToValues(draft: EventDraft, teams: readonly Team[]): EventValues {
  const { timeTbd, isHome, gameType, cancelled, purchaseType } = draft;
  const opponentTeam = findTeamByName(teams, draft.opponent);
  return {
    timeTbd,
    isHome,
    gameType,
    cancelled,
    purchaseType,
    startsAt: getStartsAt(draft),
    opponent: opponentTeam?.name ?? draft.opponent.trim(),
    opponentTeamId: opponentTeam?.id ?? null,
    venue: readOptionalText(draft.venue),
    purchaseCostCents: purchaseType === 'separate' ? readAmountCents(draft.purchaseCostText) : null,
  };
}

/** Returns the changes that apply `values` to `event`. Moving it into the future clears attended. */
export function buildEventChanges(
  event: EventWithTickets,
  values: EventValues,
  now: Date,
): ChangeSet {
  const attendedTickets = hasEventStarted(values, now)
    ? []
    : event.tickets.filter((ticket) => ticket.attended);
  return {
    events: [{ before: event, after: { ...event, ...values } }],
    tickets: mapToChanges(attendedTickets, (ticket) => ({ ...ticket, attended: false })),
  };
}

export function describeEventDeletion({ tickets }: EventWithTickets): string {
  const soldCount = tickets.filter((ticket) => ticket.status === 'sold').length;
  const sales = soldCount > 0 ? `, including ${formatCount(soldCount, 'sale')}` : '';
  return `This also deletes its ${formatCount(tickets.length, 'ticket')}${sales}. It can’t be undone.`;
}
