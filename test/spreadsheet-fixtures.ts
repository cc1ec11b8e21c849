import { buildPreview, createDefaultOptions } from '@/domain/spreadsheet/build-preview';
import { parseTable } from '@/domain/spreadsheet/parse-table';
import { readTable } from '@/domain/spreadsheet/read-table';

import { buildSeasonData, buildTeam } from './fixtures';

export const OPPONENT_TEAMS = [
  ['Philadelphia Flyers', 'Flyers', 'PHI'],
  ['New York Rangers', 'Rangers', 'NYR'],
  ['New York Islanders', 'Islanders', 'NYI'],
  ['Washington Capitals', 'Capitals', 'WSH'],
  ['Tampa Bay Lightning', 'Lightning', 'TB'],
].map(([name, shortName, abbreviation]) =>
  buildTeam({ id: shortName, league: 'NHL', name, shortName, abbreviation }),
);

const TEAMS_BY_ID = Object.fromEntries(OPPONENT_TEAMS.map((team) => [team.id, team]));

export const IMPORT_TIME = new Date('2027-01-10T12:00');

/** Returns the overrides of a home event. `localTime` has no offset, as in `2026-11-14T19:00`. */
export function buildMatchup(localTime, opponentTeamId, overrides = {}) {
  return {
    startsAt: new Date(localTime).toISOString(),
    opponent: TEAMS_BY_ID[opponentTeamId].name,
    opponentTeamId,
    ...overrides,
  };
}

/** Section 312, row 4, seats 7 and 8. The last event starts after `IMPORT_TIME`. */
export function buildHockeySeason({ season = {}, events } = {}) {
  return buildSeasonData({
    season: { league: 'NHL', teamId: 'Penguins', ...season },
    team: { name: 'Pittsburgh Penguins', shortName: 'Penguins', abbreviation: 'PIT' },
    events: events ?? [
      buildMatchup('2026-09-29T19:00', 'Capitals', { gameType: 'pre' }),
      buildMatchup('2026-11-02T19:00', 'Lightning'),
      buildMatchup('2026-11-10T19:00', 'Flyers', { isHome: false, purchaseType: 'notPurchased' }),
      buildMatchup('2026-11-14T19:00', 'Flyers'),
      buildMatchup('2026-11-21T19:00', 'Rangers'),
      buildMatchup('2027-02-11T19:00', 'Islanders'),
    ],
  });
}

/** `overrides` replace the default import options. */
export function previewText(text, { seasonData = buildHockeySeason(), ...overrides } = {}) {
  const result = readTable(text);
  if (!result.isValid) throw new Error(`text must be a readable table: ${result.message}`);
  const options = { ...createDefaultOptions(result.value, seasonData.season), ...overrides };
  const context = { seasonData, teamsById: TEAMS_BY_ID, now: IMPORT_TIME };
  return buildPreview(parseTable(result.value, options, context), options);
}

export function listChangedTickets(preview) {
  return preview.changeSet.tickets.map(({ after }) => after);
}

/** Returns `seasonData` as it is after the preview's changes are saved. */
export function applyPreview(seasonData, preview) {
  const ticketsById = new Map(listChangedTickets(preview).map((ticket) => [ticket.id, ticket]));
  return {
    ...seasonData,
    events: seasonData.events.map((event) => ({
      ...event,
      tickets: event.tickets.map((ticket) => ticketsById.get(ticket.id) ?? ticket),
    })),
  };
}
