import { formatFullDate } from '../date-format';
import { formatCount, formatMatchup } from '../labels';
import { formatCents } from '../money';
import type { CumulativePoint } from './build-analytics';
import type { EventAmounts } from './event-amounts';

function describeProfit(profitCents: number): string {
  return `${profitCents < 0 ? 'a loss' : 'a profit'} of ${formatCents(Math.abs(profitCents))}`;
}

function describeEventProfit({ event, profitCents }: EventAmounts): string {
  return `${formatMatchup(event)}, ${describeProfit(profitCents)}`;
}

/** Returns the spoken summary of the cumulative chart. */
export function summarizeCumulativeChart(first: CumulativePoint, last: CumulativePoint): string {
  const firstDate = formatFullDate(new Date(first.dateMs));
  const lastDate = formatFullDate(new Date(last.dateMs));
  return (
    `Line chart from ${firstDate} to ${lastDate}. Cost reaches ${formatCents(last.costCents)} ` +
    `and sales ${formatCents(last.salesCents)}, with ${describeProfit(last.profitCents)} on sold tickets.`
  );
}

/** Returns the spoken summary of the profit chart. `soldEvents` must not be empty. */
export function summarizeProfitChart(soldEvents: readonly EventAmounts[]): string {
  const best = soldEvents.reduce((left, right) =>
    right.profitCents > left.profitCents ? right : left,
  );
  if (soldEvents.length === 1) return `Bar chart of 1 game: ${describeEventProfit(best)}.`;
  const worst = soldEvents.reduce((left, right) =>
    right.profitCents < left.profitCents ? right : left,
  );
  const lossCount = soldEvents.filter(({ profitCents }) => profitCents < 0).length;
  return (
    `Bar chart of ${formatCount(soldEvents.length, 'game')}, ${lossCount} at a loss. ` +
    `Best: ${describeEventProfit(best)}. Worst: ${describeEventProfit(worst)}.`
  );
}
