/** Builders of valid rows. Each takes overrides, so that a test states only what it depends on. */

import { createDefaultTicket } from '@/lib/sync/default-rows';

export const FUTURE_START = '2999-01-19T03:30:00Z';
export const PAST_START = '2020-01-19T03:30:00Z';
const NEVER_EDITED = '1970-01-01T00:00:00Z';
let idCounter = 0;

/** Returns UUIDs in ascending order. */
export function generateId() {
  idCounter += 1;
  return `00000000-0000-4000-8000-${String(idCounter).padStart(12, '0')}`;
}

export function buildTeam(overrides = {}) {
  return {
    id: 'NBA-2',
    league: 'NBA',
    sourceId: '2',
    name: 'Boston Celtics',
    shortName: 'Celtics',
    abbreviation: 'BOS',
    color: '008348',
    logoUrl: null,
    ...overrides,
  };
}

export function buildProfile(overrides = {}) {
  return {
    id: generateId(),
    email: 'holder@example.com',
    hasPassword: false,
    reminderHours: 24,
    actionRemindersOn: true,
    pushToken: null,
    createdAt: '2026-09-01T00:00:00Z',
    updatedAt: NEVER_EDITED,
    ...overrides,
  };
}

export function buildSeason(overrides = {}) {
  return {
    id: generateId(),
    teamId: 'NBA-2',
    league: 'NBA',
    year: 2026,
    section: '312',
    row: '4',
    seats: ['7', '8'],
    packageCostCents: 400000,
    faceValueCents: null,
    packageScope: 'home',
    includesPreseason: false,
    netCostOn: true,
    importedAt: '2026-09-01T00:00:00Z',
    createdAt: '2026-09-01T00:00:00Z',
    packageDetailsUpdatedAt: NEVER_EDITED,
    netCostUpdatedAt: NEVER_EDITED,
    ...overrides,
  };
}

export function buildTicket(overrides = {}) {
  return { ...createDefaultTicket(generateId(), generateId(), '7'), ...overrides };
}

/** `tickets` holds the overrides of each ticket; seats are numbered from 7. */
export function buildEvent({ id = generateId(), tickets = [{}, {}], ...overrides } = {}) {
  return {
    id,
    seasonId: generateId(),
    sourceGameId: id,
    startsAt: '2027-01-19T03:30:00Z',
    timeTbd: false,
    opponent: 'Denver Nuggets',
    opponentTeamId: null,
    isHome: true,
    isNeutralSite: false,
    venue: 'TD Garden',
    gameType: 'regular',
    manual: false,
    cancelled: false,
    isPostponed: false,
    sourceNote: null,
    purchaseType: 'package',
    purchaseCostCents: null,
    scheduleUpdatedAt: NEVER_EDITED,
    purchaseUpdatedAt: NEVER_EDITED,
    ...overrides,
    tickets: tickets.map((ticket, index) =>
      buildTicket({ seat: String(7 + index), ...ticket, eventId: id }),
    ),
  };
}

/** `season` and `team` hold overrides; `events` holds the overrides of each event, in start order. */
export function buildSeasonData({ season: seasonOverrides = {}, team = {}, events = [{}] } = {}) {
  const season = buildSeason(seasonOverrides);
  return {
    season,
    team: buildTeam({ id: season.teamId, league: season.league, ...team }),
    events: events.map((event) => buildEvent({ ...event, seasonId: season.id })),
  };
}

/** Returns the overrides of a sold ticket. */
export function buildSale(soldPriceCents, overrides = {}) {
  return { status: 'sold', soldPriceCents, saleDate: '2027-01-08', ...overrides };
}

export function buildShareLink(overrides = {}) {
  return {
    id: generateId(),
    seasonId: generateId(),
    slug: 'AbCdEfGh12345678',
    url: 'https://homestand.test/s/AbCdEfGh12345678',
    columns: ['date', 'opponent', 'seat'],
    rowFilter: 'all',
    timeZone: 'America/Los_Angeles',
    privateLabel: 'Group chat',
    publicMessage: null,
    revoked: false,
    createdAt: '2027-01-01T20:00:00Z',
    ...overrides,
  };
}
