import { startOfDay } from 'date-fns/startOfDay';

import { sumBy } from '../collections';
import type { SeasonData } from '../models';
import {
  getSaleProfit,
  getSeasonTotals,
  type SaleProfit,
  type SeasonTotals,
} from '../season-totals';
import type { DisplayStatus } from '../ticket-status';
import { type EventAmounts, listEventAmounts } from './event-amounts';

/** The running totals at the end of one local date. */
export interface CumulativePoint {
  dateMs: number;
  costCents: number;
  salesCents: number;
  profitCents: number;
}

export interface Analytics {
  totals: SeasonTotals & SaleProfit;
  /** One for each date with a purchased event, in date order. */
  points: CumulativePoint[];
  /** The events with at least one sale, in start order. */
  soldEvents: EventAmounts[];
  attendedEventCount: number;
  /** Null until an event has been attended. */
  costPerAttendedEventCents: number | null;
  /** The cost of the package's tickets minus the package cost; 0 while no face value is entered. */
  faceValueDifferenceCents: number;
}

function sumTotals(seasons: readonly SeasonData[]): Analytics['totals'] {
  const totals = seasons.map((data) => ({ ...getSeasonTotals(data), ...getSaleProfit(data) }));
  const sumCents = (key: keyof Analytics['totals'] & `${string}Cents`): number =>
    sumBy(totals, (seasonTotals) => seasonTotals[key]);
  const sumCount = (status: DisplayStatus): number =>
    sumBy(totals, ({ ticketCounts }) => ticketCounts[status]);

  return {
    packageCostCents: sumCents('packageCostCents'),
    separateCostCents: sumCents('separateCostCents'),
    salesCents: sumCents('salesCents'),
    feesCents: sumCents('feesCents'),
    netProceedsCents: sumCents('netProceedsCents'),
    netCostCents: sumCents('netCostCents'),
    pendingPayoutCents: sumCents('pendingPayoutCents'),
    soldCostCents: sumCents('soldCostCents'),
    profitCents: sumCents('profitCents'),
    isEstimated: totals.some(({ isEstimated }) => isEstimated),
    ticketCounts: {
      held: sumCount('held'),
      listed: sumCount('listed'),
      sold: sumCount('sold'),
      given: sumCount('given'),
      unused: sumCount('unused'),
      attendancePlanned: sumCount('attendancePlanned'),
      attended: sumCount('attended'),
    },
  };
}

function accumulateByDate(sortedEvents: readonly EventAmounts[]): CumulativePoint[] {
  const points: CumulativePoint[] = [];
  for (const { startMs, costCents, salesCents, profitCents } of sortedEvents) {
    const dateMs = startOfDay(startMs).getTime();
    const previous = points.at(-1);
    if (previous?.dateMs === dateMs) points.pop();
    points.push({
      dateMs,
      costCents: (previous?.costCents ?? 0) + costCents,
      salesCents: (previous?.salesCents ?? 0) + salesCents,
      profitCents: (previous?.profitCents ?? 0) + profitCents,
    });
  }
  return points;
}

function getFaceValueDifferenceCents(seasonData: SeasonData): number {
  const packageEvents = listEventAmounts(seasonData).filter(
    ({ event }) => event.purchaseType === 'package',
  );
  const hasFaceValue = packageEvents.some(({ event }) =>
    event.tickets.some(({ faceValueCents }) => faceValueCents !== null),
  );
  if (!hasFaceValue) return 0;
  return sumBy(packageEvents, ({ costCents }) => costCents) - seasonData.season.packageCostCents;
}

/** Returns the figures and chart data of one season, or of several together. */
export function buildAnalytics(seasons: readonly SeasonData[]): Analytics {
  const events = seasons
    .flatMap((seasonData) => listEventAmounts(seasonData))
    .sort((left, right) => left.startMs - right.startMs);
  const attendedEvents = events.filter(({ attendedCount }) => attendedCount > 0);
  const attendedCostCents = sumBy(attendedEvents, (amounts) => amounts.attendedCostCents);

  return {
    totals: sumTotals(seasons),
    points: accumulateByDate(events),
    soldEvents: events.filter(({ soldCount }) => soldCount > 0),
    attendedEventCount: attendedEvents.length,
    costPerAttendedEventCents:
      attendedEvents.length === 0 ? null : Math.round(attendedCostCents / attendedEvents.length),
    faceValueDifferenceCents: sumBy(seasons, getFaceValueDifferenceCents),
  };
}
