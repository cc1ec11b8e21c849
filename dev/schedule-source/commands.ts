import type { SampleGame } from './generate-season';
import { EASTERN_TIME_ZONE } from './time-zones';

export const FAILURE_KINDS = ['disconnect', 'forbidden', 'malformed', 'timeout'] as const;
export type FailureKind = (typeof FAILURE_KINDS)[number];

/** A reply of the real source. */
export interface Recording {
  requestedSeason?: { year: number; type: number };
}

/** Changes what the source serves for one team. Commands apply in order until `reset`. */
export type Command =
  | { type: 'fail'; failureKind: FailureKind }
  | { type: 'unpublish' }
  | { type: 'move'; gameId: string; startsAt: string }
  | { type: 'postpone'; gameId: string; makeupStartsAt?: string }
  | { type: 'remove'; gameId: string }
  | { type: 'serveRecording'; recording: Recording }
  | { type: 'reset' };

function createMakeup(game: SampleGame, startsAt: string): SampleGame {
  const originalDate = new Date(game.startsAt).toLocaleDateString('en-US', {
    timeZone: EASTERN_TIME_ZONE,
    month: 'short',
    day: 'numeric',
  });
  return {
    ...game,
    id: `9${game.id}`,
    startsAt,
    timeTbd: false,
    isPostponed: false,
    note: `Makeup from ${originalDate}`,
  };
}

function applyCommand(game: SampleGame, command: Command): SampleGame[] {
  if (command.type === 'unpublish') return [];
  if (!('gameId' in command) || command.gameId !== game.id) return [game];
  switch (command.type) {
    case 'move':
      return [{ ...game, startsAt: command.startsAt, timeTbd: false }];
    case 'remove':
      return [];
    case 'postpone': {
      const postponedGame = { ...game, isPostponed: true };
      const { makeupStartsAt } = command;
      return makeupStartsAt ? [postponedGame, createMakeup(game, makeupStartsAt)] : [postponedGame];
    }
  }
}

export function applyCommands(games: SampleGame[], commands: readonly Command[]): SampleGame[] {
  return commands
    .reduce((current, command) => current.flatMap((game) => applyCommand(game, command)), games)
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}
