import type { SeasonData } from '../models';

/** Returns the names that the season's tickets were given to, most frequent first. */
export function listGiftRecipients({ events }: SeasonData): string[] {
  const ticketCounts = new Map<string, number>();
  for (const { status, recipientName } of events.flatMap(({ tickets }) => tickets)) {
    if (status !== 'given' || recipientName === null) continue;
    ticketCounts.set(recipientName, (ticketCounts.get(recipientName) ?? 0) + 1);
  }
  return [...ticketCounts].sort(([, left], [, right]) => right - left).map(([name]) => name);
}
