import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AddSeasonScreen } from './add-season-screen';
import { buildSeason, buildTeam } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { buildSyncResponse } from '../../../test/test-store';
import { pressControl } from '../../../test/user-actions';

const TEAMS = [
  buildTeam(),
  buildTeam({ id: 'NBA-14', name: 'Miami Heat', shortName: 'Heat', abbreviation: 'MIA' }),
];
const SOURCE_FAILURE = {
  status: 502,
  data: { code: 'scheduleSourceUnavailable', message: 'Source is down' },
};

const replaceText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** `importReplies` answer the first imports; later requests create the season. */
async function renderWizard(importReplies = []) {
  const creationRequests = [];
  const seasons = [];
  const { navigationRef } = await renderScreen(AddSeasonScreen, {
    handleRequest: ({ method, url, body }) => {
      if (url === '/teams') return { data: TEAMS };
      const cursor = `season-count-${seasons.length}`;
      if (method !== 'POST') return { data: buildSyncResponse({ cursor, seasons, teams: TEAMS }) };
      creationRequests.push({ url, body });
      if (importReplies.length > 0) return importReplies.shift();
      seasons.push(buildSeason({ ...body.season, id: body.id ?? url.split('/')[2] }));
      return { data: {} };
    },
  });
  const getRouteNames = () => navigationRef.getRootState().routes.map((route) => route.name);
  return { navigationRef, creationRequests, getRouteNames };
}

async function advanceToSeats() {
  await pressControl(/Pro basketball/);
  await pressControl('Boston Celtics');
  await pressControl('Next');
}

async function advanceToPackage() {
  await advanceToSeats();
  replaceText('Seat numbers', '7 8');
  await pressControl('Next');
}

async function submitWizard(scopeName = /^Home games/) {
  await advanceToPackage();
  replaceText('Package cost, all seats', '6,560');
  await pressControl(scopeName, 'radio');
  await pressControl('Import schedule');
}

it('narrows the teams as the holder types', async () => {
  await renderWizard();
  await pressControl(/Pro basketball/);

  replaceText('Search teams', 'MIA');

  expect(screen.getByRole('button', { name: 'Miami Heat' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Boston Celtics' })).toBeNull();
});

it('asks for a connection when the teams cannot load offline', async () => {
  await renderScreen(AddSeasonScreen);

  await pressControl(/Pro basketball/);

  expect(await screen.findByText('Connect to import schedule')).toBeOnTheScreen();
});

it('extends the seat range when the quantity grows', async () => {
  await renderWizard();
  await advanceToSeats();
  replaceText('Seat numbers', '7, 8');

  await pressControl('One seat more');

  expect(screen.getByLabelText('Seat numbers')).toHaveDisplayValue('7–9');
});

it.each(['Next', 'One seat more'])(
  'keeps invalid seats and names the cause on %j',
  async (name) => {
    await renderWizard();
    await advanceToSeats();
    replaceText('Seat numbers', '7, 7');

    await pressControl(name);

    expect(screen.getByText('Seat 7 is listed twice.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Seat numbers')).toHaveDisplayValue('7, 7');
  },
);

it('requires a package cost and an answer about the games', async () => {
  const { creationRequests } = await renderWizard();
  await advanceToPackage();

  await pressControl('Import schedule');

  expect(screen.getByText('Enter what you paid for the package, or 0.')).toBeOnTheScreen();
  expect(screen.getByText('Pick one of these.')).toBeOnTheScreen();
  expect(creationRequests).toEqual([]);
});

it('goes back one step on the system’s back action, keeping the answers', async () => {
  const { navigationRef } = await renderWizard();
  await advanceToPackage();

  await act(async () => navigationRef.goBack());

  expect(screen.getByLabelText('Seat numbers')).toHaveDisplayValue('7 8');
});

it('asks before closing with typed answers', async () => {
  await renderWizard();
  await advanceToSeats();
  replaceText('Section', '312');

  for (const name of ['Back', 'Back', 'Back', 'Close']) await pressControl(name);

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('imports the answers and replaces itself with Season Home', async () => {
  const { creationRequests, getRouteNames } = await renderWizard();

  await submitWizard();

  await waitFor(() => expect(getRouteNames()).toEqual(['Tabs', 'SeasonHome']));
  expect(creationRequests[0].body.season).toMatchObject({
    teamId: 'NBA-2',
    seats: ['7', '8'],
    packageCostCents: 656000,
    packageScope: 'home',
  });
});

it('opens My games over Season Home for "Some home games"', async () => {
  const { getRouteNames } = await renderWizard();

  await submitWizard(/^Some home games/);

  await waitFor(() =>
    expect(getRouteNames()).toEqual(['Tabs', 'SeasonHome', 'PackageEventSelector']),
  );
});

it('retries with the same season id', async () => {
  const { creationRequests } = await renderWizard([SOURCE_FAILURE]);
  await submitWizard();

  await pressControl('Retry');

  expect(creationRequests).toEqual([creationRequests[0], creationRequests[0]]);
});

it('creates a season with no games after a failed import', async () => {
  const { creationRequests, getRouteNames } = await renderWizard([SOURCE_FAILURE]);
  await submitWizard();

  await pressControl('Add games manually');

  await waitFor(() => expect(getRouteNames()).toEqual(['Tabs', 'SeasonHome']));
  expect(creationRequests[1].url).toBe('/seasons');
});
