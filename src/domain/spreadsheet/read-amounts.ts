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

const AMOUNT_BASIS_HINT = 'Check whether each column is a total or per seat.';
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:\.\d+)?e[+-]\d\d?$/i;
const PER_SEAT_SUFFIX_PATTERN = /[\s/]*(?:ea|each)\.?$/i;
const PERCENTAGE_PATTERN = /^(\d{1,2}(?:[.,]\d+)?) ?%$/;

function cleanAmountText(text: string, field: AmountField): string {
  const amountText = text
    .normalize('NFKC')
    .replace(PER_SEAT_SUFFIX_PATTERN, '')
    .replace(/usd|cad|\b(?:us|ca?)(?=\$)/i, '');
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
  const isPerSeat =
    reader.getColumn(field)?.amountBasis === 'perSeat' ||
    PER_SEAT_SUFFIX_PATTERN.test(reader.getText(field));
  return isPerSeat ? cents * seatCount : cents;
}

/** A cell such as `15%` is a rate of `soldPriceCents`. */
function readFeesCents(
  reader: RowReader,
  seatCount: number,
  soldPriceCents: number | undefined,
): number | undefined {
  const percentText = PERCENTAGE_PATTERN.exec(reader.getText('fees'))?.[1];
  if (percentText === undefined) return readTotalCents(reader, 'fees', seatCount);
  if (soldPriceCents === undefined) return undefined;
  return Math.round((soldPriceCents * Number(percentText.replace(',', '.'))) / 100);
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
      `The payout of ${formatCents(payoutCents)} is more than the price of ${formatCents(soldPriceCents)}. ${AMOUNT_BASIS_HINT}`,
    );
  }
  const warnings = [];
  if (payoutCents === 0 && soldPriceCents > 0) {
    warnings.push('The payout is $0, so the whole price would count as fees.');
  } else if (feesCents !== undefined && feesCents !== differenceCents) {
    warnings.push(
      `The fees are ${formatCents(feesCents)}, but price minus payout is ${formatCents(differenceCents)}.`,
    );
  } else if (feesCents === undefined && differenceCents >= payoutCents && payoutCents > 0) {
    warnings.push(`Half of the price or more would count as fees. ${AMOUNT_BASIS_HINT}`);
  }
  return { ...amounts, feesCents: differenceCents, warnings };
}

export function readAmounts(reader: RowReader, seatCount: number): RowAmounts {
  const soldPriceCents = readTotalCents(reader, 'soldPrice', seatCount);
  const statedAmounts = {
    faceValueCents: readTotalCents(reader, 'faceValue', seatCount),
    listPriceCents: readTotalCents(reader, 'listPrice', seatCount),
    soldPriceCents,
    feesCents: readFeesCents(reader, seatCount, soldPriceCents),
    warnings: [],
  };
  const payoutCents = readTotalCents(reader, 'payout', seatCount);
  // A payout formula gives 0 beside the blank price of an unsold game.
  const hasBlankPrice = reader.getColumn('soldPrice') && soldPriceCents === undefined;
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
