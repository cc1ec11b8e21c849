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
