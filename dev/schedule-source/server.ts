import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json as readJson } from 'node:stream/consumers';

import { CATALOG_TEAMS, type CatalogTeam, findTeam } from './catalog';
import { applyCommands, type Command, type FailureKind } from './commands';
import { generateSeason, REGULAR_SEASON_TYPE } from './generate-season';
import { LEAGUE_FORMATS } from './league-formats';
import { serializeSchedule } from './wire-format';

export interface ScheduleSource {
  url: string;
  close(): Promise<void>;
}

const SCHEDULE_PATH = /^\/apis\/site\/v2\/sports\/(.+)\/teams\/(\d+)\/schedule$/;
const CONTROL_PATH = /^\/control\/teams\/([^/]+)$/;

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function sendFailure(response: ServerResponse, failureKind: FailureKind): void {
  switch (failureKind) {
    case 'disconnect':
      response.destroy();
      break;
    case 'forbidden':
      response.writeHead(403, { 'content-type': 'text/html' }).end('<h1>Access Denied</h1>');
      break;
    case 'malformed':
      response.writeHead(200, { 'content-type': 'application/json' }).end('{"events": [{"id"');
      break;
    case 'timeout':
      // The connection stays open until the client closes it.
      break;
  }
}

function sendSchedule(
  response: ServerResponse,
  team: CatalogTeam,
  query: URLSearchParams,
  commands: Command[],
): void {
  const failure = commands.findLast((command) => command.type === 'fail');
  if (failure) return sendFailure(response, failure.failureKind);

  const season = { year: Number(query.get('season')), type: Number(query.get('seasontype')) };
  const recordings = commands.flatMap((command) =>
    command.type === 'serveRecording' ? [command.recording] : [],
  );
  const recording = recordings.findLast(
    ({ requestedSeason }) => requestedSeason?.type === season.type,
  );
  if (recording) return sendJson(response, 200, { ...recording, requestedSeason: season });

  const startYear = season.year - LEAGUE_FORMATS[team.league].seasonOffset;
  const games = recordings.length > 0 ? [] : generateSeason(team, startYear, season.type);
  sendJson(response, 200, serializeSchedule(team, season, applyCommands(games, commands)));
}

function findRequestedTeam(pathname: string): CatalogTeam | undefined {
  const controlledTeamId = CONTROL_PATH.exec(pathname)?.[1];
  if (controlledTeamId) return findTeam(controlledTeamId);
  const [, leaguePath, sourceId] = SCHEDULE_PATH.exec(pathname) ?? [];
  return CATALOG_TEAMS.find(
    (team) => team.sourceId === sourceId && LEAGUE_FORMATS[team.league].path === leaguePath,
  );
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  commandsByTeamId: Map<string, Command[]>,
): Promise<void> {
  const { pathname, searchParams } = new URL(request.url ?? '/', 'http://127.0.0.1');
  const team = findRequestedTeam(pathname);
  if (!team) return sendJson(response, 400, { message: `path names no known team: ${pathname}` });

  const commands = commandsByTeamId.get(team.id) ?? [];
  if (!CONTROL_PATH.test(pathname)) return sendSchedule(response, team, searchParams, commands);
  if (request.method === 'GET') {
    const games = generateSeason(team, Number(searchParams.get('year')), REGULAR_SEASON_TYPE);
    return sendJson(response, 200, applyCommands(games, commands));
  }
  const command = (await readJson(request)) as Command;
  commandsByTeamId.set(team.id, command.type === 'reset' ? [] : [...commands, command]);
  sendJson(response, 200, {});
}

/** Starts the fake schedule source on loopback. With `port` 0, the system assigns the port. */
export async function startScheduleSource({ port }: { port: number }): Promise<ScheduleSource> {
  const commandsByTeamId = new Map<string, Command[]>();
  const server = createServer((request, response) => {
    handleRequest(request, response, commandsByTeamId).catch((error: unknown) =>
      sendJson(response, 400, { message: String(error) }),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
