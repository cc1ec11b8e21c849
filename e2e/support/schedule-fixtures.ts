import { test as baseTest } from './fixtures';
import { createTeamScheduleClient } from '../../dev/schedule-source/client';

/** Every game of next year's season is upcoming. */
export const NEXT_YEAR = new Date().getFullYear() + 1;

/** The team whose schedule `teamSchedule` controls, as wizard answers and as a new season. */
export const WIZARD_ANSWERS = { league: 'Pro football', team: 'Buffalo Bills', year: NEXT_YEAR };
export const NEW_SEASON = {
  teamId: 'NFL-2',
  year: NEXT_YEAR,
  section: '134',
  row: '12',
  seats: ['7', '8'],
  packageCostCents: 240_000,
  packageScope: 'home',
  includesPreseason: false,
};

export const test = baseTest.extend({
  teamSchedule: async ({ backend }, provide) => {
    const client = createTeamScheduleClient(backend.scheduleSourceUrl, NEW_SEASON.teamId);
    await provide(client);
    await client.resetSchedule();
  },
});

/** Imports `NEW_SEASON` and sells seat 7 of its first game for $150. */
export async function importSeasonWithSale(api) {
  const seasonId = await api.importSeason(NEW_SEASON);
  const [event] = await api.listEvents(seasonId);
  await api.saveTickets([{ ...event.tickets[0], status: 'sold', soldPriceCents: 15_000 }]);
  return { seasonId, event };
}
