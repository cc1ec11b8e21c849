/** Every game of next year's baseball season is upcoming, whatever today's date. */
const UPCOMING_SEASON = {
  teamId: 'MLB-2',
  year: new Date().getFullYear() + 1,
  section: '312',
  row: '4',
  seats: ['7', '8'],
  packageCostCents: 648_000,
  faceValueCents: null,
  packageScope: 'home',
  includesPreseason: false,
};

/** Imports a season, and returns its id and its home and away events. */
export async function importUpcomingSeason(api, overrides = {}) {
  const seasonId = await api.importSeason({ ...UPCOMING_SEASON, ...overrides });
  const events = (await api.listEvents(seasonId)).filter((event) => !event.isNeutralSite);
  return {
    seasonId,
    homeEvents: events.filter((event) => event.isHome),
    awayEvents: events.filter((event) => !event.isHome),
  };
}
