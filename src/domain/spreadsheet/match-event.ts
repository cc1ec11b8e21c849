import { groupBy } from '../collections';
import { formatFullDate } from '../date-format';
import { getEventStart } from '../event-time';
import { formatCount } from '../labels';
import type { EventWithTickets, SeasonData, Team } from '../models';
import type { ParseResult } from '../parse-result';
import { isEventPurchased } from '../ticket-costs';
import { isBlankCell, normalizeText, parseWholeNumber, quoteCell } from './cell-text';
import { createOpponentMatcher } from './match-opponent';
import { type DateCell, type DateOrder, parseDateCell, parseTimeMinutes } from './parse-date';
import { RowError, type RowReader } from './row-reader';

/** Covers a start time that was rounded or moved slightly, but not another time zone. */
const TIME_TOLERANCE_MINUTES = 45;
const GAME_NUMBER_PATTERN = /^(?:home )?(?:(p|ps|pre ?(?:season)?) ?)?(?:game|gm|g)? ?(\d{1,3})$/;
const DOUBLEHEADER_NUMBER_PATTERN = /\b(?:game|gm|g|dh) ?([12])\b/;

interface EventMatchOptions {
  dateOrder: DateOrder | null;
  isPreseasonCounted: boolean;
}

interface EventMatch {
  event: EventWithTickets | null;
  /** Why `event` is doubtful, or why there is none. */
  problem?: string;
  /** Without an `event`, the events that the holder can choose from. */
  candidates: EventWithTickets[];
}

export interface ScheduleIndex extends EventMatchOptions {
  events: EventWithTickets[];
  eventsByDate: Map<string, EventWithTickets[]>;
  numberedEvents: EventWithTickets[];
  preseasonEvents: EventWithTickets[];
  /** Supplies the year of a date that has none. */
  midseasonDate: Date;
  findOpponentEventIds: (text: string) => Set<string>;
}

export function createScheduleIndex(
  seasonData: SeasonData,
  teamsById: Record<string, Team>,
  options: EventMatchOptions,
): ScheduleIndex {
  const { events, season } = seasonData;
  const homeEvents = events.filter((event) => event.isHome && !event.isNeutralSite);
  const countedTypes = options.isPreseasonCounted ? ['pre', 'regular'] : ['regular'];
  const middleEvent = events[Math.floor(events.length / 2)];
  return {
    ...options,
    events,
    eventsByDate: groupBy(events, (event) => getEventStart(event).toDateString()),
    numberedEvents: homeEvents.filter((event) => countedTypes.includes(event.gameType)),
    preseasonEvents: homeEvents.filter((event) => event.gameType === 'pre'),
    midseasonDate: middleEvent ? getEventStart(middleEvent) : new Date(season.year, 9),
    findOpponentEventIds: createOpponentMatcher(seasonData, teamsById),
  };
}

/** Parses `14`, `Game 14`, or `P2` for the second preseason home game. */
function parseGameNumber(text: string, index: ScheduleIndex): ParseResult<EventWithTickets> {
  const match = GAME_NUMBER_PATTERN.exec(normalizeText(String(parseWholeNumber(text) ?? text)));
  if (!match) return { isValid: false, message: 'Use the number of a home game, like 14.' };
  const [, preseasonPrefix, digits] = match;
  const events = preseasonPrefix ? index.preseasonEvents : index.numberedEvents;
  const event = events[Number(digits) - 1];
  const noun = preseasonPrefix ? 'preseason home game' : 'home game';
  return event
    ? { isValid: true, value: event }
    : { isValid: false, message: `This season has ${formatCount(events.length, noun)}.` };
}

/** Returns the events that satisfy `predicate`, or all `events` if none does. */
function narrowEvents(
  events: EventWithTickets[],
  predicate: (event: EventWithTickets, index: number) => boolean,
): EventWithTickets[] {
  const matches = events.filter(predicate);
  return matches.length > 0 ? matches : events;
}

/** Tells apart the events of one date by the row's time, or by a `Game 2` beside its opponent. */
function narrowDoubleheader(
  events: EventWithTickets[],
  reader: RowReader,
  dateCell: DateCell,
): EventWithTickets[] {
  const timeText = reader.getText('time');
  const timeMinutes = parseTimeMinutes(timeText) ?? dateCell.timeMinutes;
  const eventsAtTime = narrowEvents(events, (event) => {
    if (event.timeTbd) return /^tb[ad]$/i.test(timeText);
    const start = getEventStart(event);
    const startMinutes = start.getHours() * 60 + start.getMinutes();
    return timeMinutes !== null && Math.abs(startMinutes - timeMinutes) <= TIME_TOLERANCE_MINUTES;
  });
  // A TBD game sorts first whichever game it is, so its position proves nothing.
  if (eventsAtTime.length === 1 || events.some((event) => event.timeTbd)) return eventsAtTime;
  const gameNumber = DOUBLEHEADER_NUMBER_PATTERN.exec(normalizeText(reader.getText('opponent')));
  return narrowEvents(events, (_, index) => index + 1 === Number(gameNumber?.[1]));
}

function findWarning(
  event: EventWithTickets,
  opponentText: string,
  opponentEvents: EventWithTickets[],
): string | undefined {
  if (opponentText === event.opponent) return undefined;
  if (isBlankCell(opponentText)) {
    const isUnexpected = !event.isHome && event.purchaseType === 'notPurchased';
    return isUnexpected ? 'This is an away game outside your package.' : undefined;
  }
  if (/\bparking\b/i.test(opponentText)) return `${quoteCell(opponentText)} looks like parking.`;
  return opponentEvents.includes(event)
    ? undefined
    : `The row says ${quoteCell(opponentText)}, but this game is against ${event.opponent}.`;
}

function listCandidates(
  reader: RowReader,
  index: ScheduleIndex,
  opponentEvents: EventWithTickets[],
): { events: EventWithTickets[]; reason: string } {
  const dateCell = reader.readCell('date', (text) =>
    parseDateCell(text, index.dateOrder, index.midseasonDate),
  );
  if (dateCell) {
    const dateEvents = index.eventsByDate.get(dateCell.date.toDateString()) ?? [];
    if (dateEvents.length === 1) return { events: dateEvents, reason: '' };
    const dateText = formatFullDate(dateCell.date);
    if (dateEvents.length === 0) return { events: [], reason: `There’s no game on ${dateText}.` };
    const events = narrowEvents(dateEvents, (event) => opponentEvents.includes(event));
    return {
      events: narrowDoubleheader(events, reader, dateCell),
      reason: `There are ${events.length} games on ${dateText}, and the row has no time that tells them apart.`,
    };
  }

  const numberedEvent = reader.readCell('gameNumber', (text) => parseGameNumber(text, index));
  if (numberedEvent) return { events: [numberedEvent], reason: '' };

  const opponentText = reader.getText('opponent');
  if (isBlankCell(opponentText))
    throw new RowError('The row has no date, game number or opponent.');
  const isAway = /^(?:@|at\b)/i.test(opponentText);
  const events = narrowEvents(opponentEvents, (event) =>
    isAway ? !event.isHome : event.isHome || isEventPurchased(event),
  );
  const countText = events.length === 0 ? 'no game matches' : `${events.length} games match`;
  return { events, reason: `The row has no date, and ${countText} ${quoteCell(opponentText)}.` };
}

/** Finds the row's event by date, else by home game number, else by opponent. */
export function matchEvent(reader: RowReader, index: ScheduleIndex): EventMatch {
  const opponentText = reader.getText('opponent');
  const opponentEventIds = index.findOpponentEventIds(opponentText);
  const opponentEvents = index.events.filter(({ id }) => opponentEventIds.has(id));
  const { events, reason } = listCandidates(reader, index, opponentEvents);

  const [event] = events;
  if (event && events.length === 1) {
    return { event, problem: findWarning(event, opponentText, opponentEvents), candidates: [] };
  }
  // With no game on the row's date, the game may have been rescheduled.
  return { event: null, problem: reason, candidates: event ? events : opponentEvents };
}
