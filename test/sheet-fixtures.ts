import { buildSheet } from '@/domain/inventory/build-sheet';

import { buildSeasonData } from './fixtures';

const CONTEXT = {
  teamsById: {},
  now: new Date('2027-01-11T20:00:00Z'),
  timeZone: 'America/Los_Angeles',
};

/** Returns the sheet of `buildSeasonData(seasonOverrides)` on January 11, 2027. */
export function buildTestSheet(options, seasonOverrides = {}) {
  return buildSheet(buildSeasonData(seasonOverrides), { rowFilter: 'all', ...options }, CONTEXT);
}
