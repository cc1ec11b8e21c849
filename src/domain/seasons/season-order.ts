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

/** Puts seasons in progress first, then the others by how near in time they start or ended. */
export function sortSeasonsByProximity(seasons: readonly SeasonData[], now: Date): SeasonData[] {
  return [...seasons].sort(
    (left, right) => getDistanceFromNowMs(left, now) - getDistanceFromNowMs(right, now),
  );
}
