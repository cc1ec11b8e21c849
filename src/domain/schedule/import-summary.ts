import type { components } from '@/lib/api/schema';

import { formatCount } from '../labels';

export type ImportSummary = components['schemas']['ImportSummary'];

const SUMMARY_PHRASES: [count: keyof ImportSummary, noun: string, participle: string][] = [
  ['timeChangedCount', 'time', 'changed'],
  ['venueChangedCount', 'venue', 'changed'],
  ['rescheduledCount', 'game', 'rescheduled'],
  ['postponedCount', 'game', 'postponed'],
  ['cancelledCount', 'game', 'cancelled'],
  ['restoredCount', 'game', 'back on'],
  ['addedCount', 'game', 'added'],
  ['removedCount', 'game', 'removed'],
  ['otherChangedCount', 'game', 'updated'],
];

/** Formats as `2 times changed, 1 game added`. */
export function formatImportSummary(summary: ImportSummary): string {
  const phrases = SUMMARY_PHRASES.filter(([count]) => summary[count] > 0).map(
    ([count, noun, participle]) => `${formatCount(summary[count], noun)} ${participle}`,
  );
  return phrases.length > 0 ? phrases.join(', ') : 'Schedule is up to date';
}
