import { readFile } from 'node:fs/promises';

import type { Command, FailureKind } from './commands';
import type { SampleGame } from './generate-season';

/** The port of the fake source under `npm run dev`. */
export const DEV_SCHEDULE_SOURCE_PORT = 8091;

/** Controls what the fake source serves for one team. Parallel tests must use different teams. */
export interface TeamScheduleClient {
  /** Lists the regular season that starts in `year`. */
  listGames(year: number): Promise<SampleGame[]>;
  failRequests(failureKind?: FailureKind): Promise<void>;
  unpublishSchedule(): Promise<void>;
  moveGame(gameId: string, startsAt: Date): Promise<void>;
  /** With `makeupStartsAt`, also adds the makeup game under a new id. */
  postponeGame(gameId: string, makeupStartsAt?: Date): Promise<void>;
  removeGame(gameId: string): Promise<void>;
  /** Serves a reply of the real source for its season type in every year, and no other games. */
  serveRecording(filePath: string): Promise<void>;
  resetSchedule(): Promise<void>;
}

export function createTeamScheduleClient(sourceUrl: string, teamId: string): TeamScheduleClient {
  async function sendRequest(query: string, init?: RequestInit): Promise<unknown> {
    const response = await fetch(`${sourceUrl}/control/teams/${teamId}${query}`, init);
    if (!response.ok) throw new Error(`status ${response.status}: ${await response.text()}`);
    return response.json();
  }

  async function sendCommand(command: Command): Promise<void> {
    await sendRequest('', { method: 'POST', body: JSON.stringify(command) });
  }

  return {
    listGames: async (year) => (await sendRequest(`?year=${year}`)) as SampleGame[],
    failRequests: (failureKind = 'disconnect') => sendCommand({ type: 'fail', failureKind }),
    unpublishSchedule: () => sendCommand({ type: 'unpublish' }),
    moveGame: (gameId, startsAt) =>
      sendCommand({ type: 'move', gameId, startsAt: startsAt.toISOString() }),
    postponeGame: (gameId, makeupStartsAt) =>
      sendCommand({ type: 'postpone', gameId, makeupStartsAt: makeupStartsAt?.toISOString() }),
    removeGame: (gameId) => sendCommand({ type: 'remove', gameId }),
    serveRecording: async (filePath) =>
      sendCommand({
        type: 'serveRecording',
        recording: JSON.parse(await readFile(filePath, 'utf8')),
      }),
    resetSchedule: () => sendCommand({ type: 'reset' }),
  };
}
