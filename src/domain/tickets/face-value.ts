import type { ChangeSet } from '../change-set';
import type { SeasonData, Ticket } from '../models';
import { formatCents } from '../money';
import { previewChanges } from './change-preview';

/** `unpriced` covers the season's tickets that have no face value. */
export type FaceValueScope = 'event' | 'season' | 'unpriced';

export interface FaceValueAnswer {
  scope: FaceValueScope;
  faceValueCents: number;
}

function listSeasonTickets({ events }: SeasonData): Ticket[] {
  return events.flatMap(({ tickets }) => tickets);
}

/** Counts the face values that applying `faceValueCents` to the whole season would replace. */
export function countReplacedFaceValues(
  seasonData: SeasonData,
  faceValueCents: number | null,
): number {
  return listSeasonTickets(seasonData).filter(
    (ticket) => ticket.faceValueCents !== null && ticket.faceValueCents !== faceValueCents,
  ).length;
}

/**
 * Adds `answer` to `changeSet`, so that both are saved and undone together. A season-wide answer
 * also becomes the face value of events that are added later.
 */
export function addFaceValueChanges(
  changeSet: ChangeSet,
  seasonData: SeasonData,
  eventId: string,
  { scope, faceValueCents }: FaceValueAnswer,
): ChangeSet {
  const changesById = new Map(changeSet.tickets?.map((change) => [change.after.id, change]));
  for (const ticket of listSeasonTickets(seasonData)) {
    const { before, after } = changesById.get(ticket.id) ?? { before: ticket, after: ticket };
    if (scope === 'event' && ticket.eventId !== eventId) continue;
    if (scope === 'unpriced' && after.faceValueCents !== null) continue;
    changesById.set(ticket.id, { before, after: { ...after, faceValueCents } });
  }

  const { season } = seasonData;
  const setsSeasonDefault =
    scope === 'season' || (scope === 'unpriced' && season.faceValueCents === null);
  return {
    ...changeSet,
    tickets: [...changesById.values()],
    seasons: setsSeasonDefault ? [{ before: season, after: { ...season, faceValueCents } }] : [],
  };
}

/**
 * Returns the text of the face value prompt for the first ticket of `changeSet` that has no face
 * value, or null when every ticket has one.
 */
export function getFaceValuePromptMessage(
  seasonData: SeasonData,
  changeSet: ChangeSet,
): string | null {
  const change = changeSet.tickets?.find(({ after }) => after.faceValueCents === null);
  if (!change) return null;

  const event =
    changeSet.events?.[0]?.after ?? seasonData.events.find(({ id }) => id === change.after.eventId);
  if (event && event.purchaseCostCents !== null) {
    return 'It’s the price printed on the ticket. This game’s profit uses what you paid.';
  }
  const { costCents } = previewChanges(seasonData, { ...changeSet, tickets: [change] });
  const source = event?.purchaseType === 'package' ? ' of your package' : '';
  return `We use it to work out your profit. Without it, this seat counts as ${formatCents(costCents)}${source}.`;
}
