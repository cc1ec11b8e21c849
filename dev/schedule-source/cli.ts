import { createTeamScheduleClient, DEV_SCHEDULE_SOURCE_PORT } from './client';
import { FAILURE_KINDS } from './commands';

const USAGE = `Controls the fake schedule source that \`npm run dev\` starts.

Usage: npm run dev:schedule -- <team id, such as MLB-10> <command>

  list <year>                           Print the regular season with its game ids
  move <game id> <time>                 Change a start time, such as 2027-04-02T19:05
  postpone <game id> [makeup time]      Postpone a game, with or without a makeup
  remove <game id>                      Drop a game from the schedule
  unpublish                             Serve no games
  fail [${FAILURE_KINDS.join('|')}]
  recording <file>                      Serve a saved reply of the real source
  reset                                 Undo every command for the team`;

function parseTime(text: string): Date {
  const time = new Date(text);
  if (Number.isNaN(time.getTime())) throw new Error(`time must be in ISO 8601, got ${text}`);
  return time;
}

async function runCommand([teamId = '', command, argument, time]: string[]): Promise<void> {
  const client = createTeamScheduleClient(`http://127.0.0.1:${DEV_SCHEDULE_SOURCE_PORT}`, teamId);
  const failureKind = FAILURE_KINDS.find((kind) => kind === argument);
  if (command === 'list' && argument) {
    const games = await client.listGames(Number(argument));
    const rows = games.map((game) => ({ ...game, opponent: game.opponent.name }));
    return console.table(rows, ['id', 'startsAt', 'timeTbd', 'opponent', 'isHome', 'note']);
  }
  if (command === 'move' && argument && time) return client.moveGame(argument, parseTime(time));
  if (command === 'postpone' && argument) {
    return client.postponeGame(argument, time ? parseTime(time) : undefined);
  }
  if (command === 'remove' && argument) return client.removeGame(argument);
  if (command === 'unpublish') return client.unpublishSchedule();
  if (command === 'fail' && (failureKind || !argument)) return client.failRequests(failureKind);
  if (command === 'recording' && argument) return client.serveRecording(argument);
  if (command === 'reset') return client.resetSchedule();
  throw new Error(USAGE);
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.cause ? `${error.message}. Is \`npm run dev\` running?` : error.message);
  process.exitCode = 1;
});
