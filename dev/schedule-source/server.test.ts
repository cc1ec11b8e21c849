import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTeamScheduleClient } from './client';
import { startScheduleSource } from './server';

let source;
let client;

beforeEach(async () => {
  source = await startScheduleSource({ port: 0 });
  client = createTeamScheduleClient(source.url, 'NBA-2');
});

afterEach(() => source.close());

function requestSchedule(sourceId = '2') {
  const teamPath = `/apis/site/v2/sports/basketball/nba/teams/${sourceId}`;
  return fetch(`${source.url}${teamPath}/schedule?season=2027&seasontype=2`);
}

const fetchSchedule = async () => (await requestSchedule()).json();

describe('the fake schedule source', () => {
  it('reads the season parameter of basketball as the end year', async () => {
    expect((await fetchSchedule()).events[0].date).toMatch(/^2026-10-2\dT\d\d:\d\dZ$/);
  });

  it('answers 400 for an unknown team', async () => {
    expect((await requestSchedule('999')).status).toBe(400);
  });

  it('fails for the controlled team only', async () => {
    await client.failRequests('forbidden');

    expect((await requestSchedule('2')).status).toBe(403);
    expect((await requestSchedule('13')).status).toBe(200);
  });

  it('serves no games until it is reset', async () => {
    await client.unpublishSchedule();
    expect((await fetchSchedule()).events).toEqual([]);

    await client.resetSchedule();
    expect((await fetchSchedule()).events).toHaveLength(82);
  });

  it('lists a makeup under a new id beside the postponed game', async () => {
    const [game] = await client.listGames(2026);

    await client.postponeGame(game.id, new Date('2027-04-20T23:00Z'));

    const { events } = await fetchSchedule();
    expect(events[0].competitions[0].status.type.name).toBe('STATUS_POSTPONED');
    expect(events[82].id).not.toBe(game.id);
    expect(events[82].competitions[0].notes[0].headline).toBe('Makeup from Oct 21');
  });

  it('relabels a recording to the requested year', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'recording-'));
    const filePath = path.join(directory, 'recording.json');
    const events = [{ id: '1' }];
    await writeFile(filePath, JSON.stringify({ requestedSeason: { year: 2020, type: 2 }, events }));

    await client.serveRecording(filePath);
    await rm(directory, { recursive: true });

    expect(await fetchSchedule()).toEqual({ requestedSeason: { year: 2027, type: 2 }, events });
  });
});
