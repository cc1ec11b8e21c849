import { MAX_AMOUNT_CENTS } from './limits';
import type { ParseResult } from './parse-result';

const MINUS_SIGN = '−';

/** Each pattern captures the dollar digits, with any group separators, and the cent digits. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 120, 12.5, 12,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 6,560 and 1,234.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.234,50
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 234,50
];

function describeInvalidAmount(amountText: string): string {
  if (/^[-−–(]/.test(amountText)) return 'An amount can’t be below $0.';
  if (/^[\d,]*[.,]\d{3,}$/.test(amountText)) return 'Use at most 2 decimals, like 12.50.';
  return 'Use numbers only, like 120 or 12.50.';
}

/** Parses a typed or pasted dollar amount into cents. Blank `text` gives null. */
export function parseAmountCents(text: string): ParseResult<number | null> {
  const amountText = text.replace('$', '').trim();
  if (amountText === '') return { isValid: true, value: null };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match || !/\d/.test(amountText)) {
    return { isValid: false, message: describeInvalidAmount(amountText) };
  }

  const [, dollarDigits = '', centDigits = ''] = match;
  const cents = Number(dollarDigits.replace(/\D/g, '')) * 100 + Number(centDigits.padEnd(2, '0'));
  if (cents > MAX_AMOUNT_CENTS) {
    return { isValid: false, message: 'An amount can be up to $100,000.' };
  }
  return { isValid: true, value: cents };
}

/** Returns one of `partCount` integers that sum to `totalCents`; earlier parts take the remainder. */
export function getSplitPartCents(totalCents: number, partCount: number, index: number): number {
  return Math.floor(totalCents / partCount) + (index < totalCents % partCount ? 1 : 0);
}

/** Formats as `1234.50` or `-12.00`, with no currency symbol or group separator. */
export function formatPlainCents(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** Formats as `$1,234.50` or `−$12.00`. */
export function formatCents(cents: number): string {
  const groupedAmount = formatPlainCents(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? MINUS_SIGN : ''}$${groupedAmount}`;
}

/** Like `formatCents`, but omits `.00`. */
export function formatCompactCents(cents: number): string {
  return formatCents(cents).replace('.00', '');
}

/** Like `formatCents`, but prefixes a positive amount with `+`. */
export function formatSignedCents(cents: number): string {
  return `${cents > 0 ? '+' : ''}${formatCents(cents)}`;
}

/** Formats the initial text of an amount field: `80`, `36.75`, or blank for null. */
export function formatAmountInput(cents: number | null): string {
  return cents === null ? '' : formatPlainCents(cents).replace('.00', '');
}
