import { getEventStart } from '../event-time';
import { findOpponentTeam } from '../labels';
import type { EventWithTickets, Team } from '../models';
import {
  isEventUnpriced,
  listPackageEvents,
  type PackageDraft,
  updatePackageDraft,
} from './package-draft';

/** Friday, Saturday and Sunday as `Date.getDay` values, which is how teams sell weekend plans. */
const WEEKEND_DAYS = [5, 6, 0];

function isWeekendEvent(event: EventWithTickets): boolean {
  return WEEKEND_DAYS.includes(getEventStart(event).getDay());
}

export interface SelectionPreset {
  label: string;
  includesEvent: (event: EventWithTickets, index: number) => boolean;
}

export const SELECTION_PRESETS: readonly SelectionPreset[] = [
  { label: 'All', includesEvent: () => true },
  { label: 'None', includesEvent: () => false },
  { label: 'Fri–Sun', includesEvent: isWeekendEvent },
  { label: 'Mon–Thu', includesEvent: (event) => !isWeekendEvent(event) },
  { label: 'Every other', includesEvent: (_event, index) => index % 2 === 0 },
];

/** Skips separately purchased events, whose purchase cost would be lost in the package. */
export function applySelectionPreset(
  draft: PackageDraft,
  events: readonly EventWithTickets[],
  preset: SelectionPreset,
): PackageDraft {
  return updatePackageDraft(
    draft,
    events.filter((event) => event.purchaseType !== 'separate'),
    (event, index) => ({ isInPackage: preset.includesEvent(event, index) }),
  );
}

/** Package events that typically share a price tier. */
export interface PriceGroup {
  key: string;
  label: string;
  events: EventWithTickets[];
}

/** Returns the non-empty groups: first those of the whole package, then one per opponent. */
export function listPriceGroups(
  events: readonly EventWithTickets[],
  draft: PackageDraft,
  teamsById: Record<string, Team>,
): { generalGroups: PriceGroup[]; opponentGroups: PriceGroup[] } {
  const packageEvents = listPackageEvents(events, draft);
  const buildGroup = (
    key: string,
    label: string,
    predicate: (event: EventWithTickets) => boolean,
  ): PriceGroup => ({ key, label, events: packageEvents.filter(predicate) });
  const labelsByOpponent = new Map(
    packageEvents.map((event) => [
      event.opponent,
      findOpponentTeam(event, teamsById)?.shortName ?? event.opponent,
    ]),
  );

  return {
    generalGroups: [
      buildGroup('all', 'All my games', () => true),
      buildGroup('unpriced', 'Without a price', (event) => isEventUnpriced(event, draft[event.id])),
      buildGroup('weekend', 'Fri–Sun', isWeekendEvent),
      buildGroup('weekday', 'Mon–Thu', (event) => !isWeekendEvent(event)),
      buildGroup('preseason', 'Preseason', (event) => event.gameType === 'pre'),
    ].filter((group) => group.events.length > 0),
    opponentGroups: [...labelsByOpponent]
      .map(([opponent, label]) =>
        buildGroup(`opponent:${opponent}`, label, (event) => event.opponent === opponent),
      )
      .sort((left, right) => left.label.localeCompare(right.label)),
  };
}
