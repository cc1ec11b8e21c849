import { formatCents } from '../money';
import type { SeasonTotals } from '../season-totals';

export type CostTotals = Pick<
  SeasonTotals,
  'packageCostCents' | 'separateCostCents' | 'netCostCents'
>;

interface DisplayedCost {
  /** Never negative; `isAhead` carries the sign. */
  cents: number;
  isAhead: boolean;
}

/** Returns the net cost, or the package cost when `isNetCostOn` is false. */
export function getDisplayedCost(totals: CostTotals, isNetCostOn: boolean): DisplayedCost {
  const signedCents = isNetCostOn ? totals.netCostCents : totals.packageCostCents;
  return { cents: Math.abs(signedCents), isAhead: signedCents < 0 };
}

/** States whether the displayed cost includes the separate purchases. Null when there are none. */
export function formatSeparateCost(totals: CostTotals, isNetCostOn: boolean): string | null {
  if (totals.separateCostCents === 0) return null;
  const amount = formatCents(totals.separateCostCents);
  return `${isNetCostOn ? 'Includes' : 'Plus'} ${amount} bought separately`;
}
