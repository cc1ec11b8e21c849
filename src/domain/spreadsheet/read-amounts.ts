import { MAX_AMOUNT_CENTS } from '../limits';
import { formatCents, parseAmountCents } from '../money';
import type { AmountField } from './import-fields';
import { findStatus } from './parse-keywords';
import { RowError, type RowReader } from './row-reader';

/** Each amount is the total for the row's seats, or undefined for a blank cell. */
export interface RowAmounts {
  faceValueCents?: number;
  listPriceCents?: number;
  soldPriceCents?: number;
  feesCents?: number;
  warnings: string[];
}

const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:\.\d+)?e[+-]\d\d?$/i;

function cleanAmountText(text: string, field: AmountField): string {
  const amountText = text.normalize('NFKC').replace(/usd|cad|\b(?:us|ca?)(?=\$)/i, '');
  if (SCIENTIFIC_NOTATION_PATTERN.test(amountText)) return String(Number(amountText));
  // Statements of resale sites show fees as deductions: -15.00 or (15.00).
  return field === 'fees' ? amountText.replace(/^([\s$]*)[-−(]|\)$/g, '$1') : amountText;
}

function readTotalCents(
  reader: RowReader,
  field: AmountField,
  seatCount: number,
): number | undefined {
  // Ledgers often say "Went" or "Gave to Sam" instead of a price; that is read as the status.
  if (field === 'soldPrice' && findStatus(reader.getText(field))) return undefined;
  const cents = reader.readCell(field, (text) => parseAmountCents(cleanAmountText(text, field)));
  if (cents === undefined || cents === null) return undefined;
  return reader.getColumn(field)?.amountBasis === 'perSeat' ? cents * seatCount : cents;
}

/** A payout beside a price gives the fees. Without a price, the price is payout plus fees. */
function applyPayout(amounts: RowAmounts, payoutCents: number): RowAmounts {
  const { soldPriceCents, feesCents } = amounts;
  if (soldPriceCents === undefined) {
    return {
      ...amounts,
      soldPriceCents: payoutCents + (feesCents ?? 0),
      feesCents: feesCents ?? 0,
    };
  }
  const differenceCents = soldPriceCents - payoutCents;
  if (differenceCents < 0) {
    throw new RowError(
      `The payout of ${formatCents(payoutCents)} is more than the price of ${formatCents(soldPriceCents)}. Check whether each column is a total or per seat.`,
    );
  }
  const warnings = [];
  if (payoutCents === 0 && soldPriceCents > 0) {
    warnings.push('The payout is $0, so the whole price would count as fees.');
  } else if (feesCents !== undefined && feesCents !== differenceCents) {
    warnings.push(
      `The fees are ${formatCents(feesCents)}, but price minus payout is ${formatCents(differenceCents)}.`,
    );
  }
  return { ...amounts, feesCents: differenceCents, warnings };
}

export function readAmounts(reader: RowReader, seatCount: number): RowAmounts {
  const statedAmounts = {
    faceValueCents: readTotalCents(reader, 'faceValue', seatCount),
    listPriceCents: readTotalCents(reader, 'listPrice', seatCount),
    soldPriceCents: readTotalCents(reader, 'soldPrice', seatCount),
    feesCents: readTotalCents(reader, 'fees', seatCount),
    warnings: [],
  };
  const payoutCents = readTotalCents(reader, 'payout', seatCount);
  // A payout formula gives 0 beside the blank price of an unsold game.
  const hasBlankPrice = reader.getColumn('soldPrice') && statedAmounts.soldPriceCents === undefined;
  if (payoutCents === 0 && hasBlankPrice) return statedAmounts;

  const amounts =
    payoutCents === undefined ? statedAmounts : applyPayout(statedAmounts, payoutCents);
  if (
    Math.max(amounts.soldPriceCents ?? 0, amounts.feesCents ?? 0) >
    MAX_AMOUNT_CENTS * seatCount
  ) {
    throw new RowError('A ticket’s price can be up to $100,000.');
  }
  return amounts;
}

/** Describes a sale whose amounts are valid but usually a mistake. */
export function listSaleWarnings(amounts: RowAmounts): string[] {
  const { soldPriceCents = 0, feesCents = 0, warnings } = amounts;
  if (soldPriceCents === 0) return ['The sold price is $0.'];
  return feesCents > soldPriceCents ? ['The fees are more than the sold price.'] : warnings;
}
