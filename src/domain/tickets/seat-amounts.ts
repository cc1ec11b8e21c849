import { formatAmountInput, formatCents, getSplitPartCents } from '../money';

/** Whether a typed amount covers all selected seats or each of them. */
export type AmountBasis = 'total' | 'perSeat';

export function getSeatAmountCents(
  amountCents: number,
  basis: AmountBasis,
  seatCount: number,
  seatIndex: number,
): number {
  return basis === 'total' ? getSplitPartCents(amountCents, seatCount, seatIndex) : amountCents;
}

/** States `amountCents` in the other basis: `$260.00 total` or `$29.58 or $29.59 each`. */
export function describeSeatAmounts(
  amountCents: number | null,
  basis: AmountBasis,
  seatCount: number,
): string | undefined {
  if (amountCents === null || seatCount < 2) return undefined;
  if (basis === 'perSeat') return `${formatCents(amountCents * seatCount)} total`;
  const lowest = formatCents(getSplitPartCents(amountCents, seatCount, seatCount - 1));
  const highest = formatCents(getSplitPartCents(amountCents, seatCount, 0));
  return lowest === highest ? `${lowest} each` : `${lowest} or ${highest} each`;
}

/** Returns the field text that reproduces `seatAmounts` exactly, or blank if there is none. */
export function suggestAmountText(
  seatAmounts: readonly (number | null)[],
  basis: AmountBasis,
): string {
  const [firstCents = null] = seatAmounts;
  if (firstCents === null) return '';
  const amountCents =
    basis === 'total'
      ? seatAmounts.reduce<number>((sum, cents) => sum + (cents ?? 0), 0)
      : firstCents;
  const isExact = seatAmounts.every(
    (cents, index) => cents === getSeatAmountCents(amountCents, basis, seatAmounts.length, index),
  );
  return isExact ? formatAmountInput(amountCents) : '';
}
