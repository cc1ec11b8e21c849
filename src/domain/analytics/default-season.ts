import { getEventStart } from '../event-time';
import type { SeasonData } from '../models';

function getDistanceFromNowMs({ events }: SeasonData, now: Date): number {
  const [first] = events;
  const last = events.at(-1);
  if (!first || !last) return Number.MAX_SAFE_INTEGER;
  const untilStartMs = getEventStart(first).getTime() - now.getTime();
  const sinceEndMs = now.getTime() - getEventStart(last).getTime();
  return Math.max(untilStartMs, sinceEndMs, 0);
}

/** Returns the first season in progress, or else the one that is nearest in time. */
export function findDefaultSeason(
  seasons: readonly SeasonData[],
  now: Date,
): SeasonData | undefined {
  return [...seasons].sort(
    (left, right) => getDistanceFromNowMs(left, now) - getDistanceFromNowMs(right, now),
  )[0];
}
