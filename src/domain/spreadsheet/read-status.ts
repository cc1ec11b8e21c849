import { STATUS_LABELS } from '../labels';
import type { DisplayStatus } from '../ticket-status';
import { isBlankCell, normalizeText } from './cell-text';
import type { ImportField } from './import-fields';
import { findBoolean, findStatus, parseAttended, type StatusCell } from './parse-keywords';
import type { RowAmounts } from './read-amounts';
import { RowError, type RowReader } from './row-reader';

/** An undefined property leaves the ticket's value as it is. */
export interface RowStatus {
  status?: DisplayStatus;
  attended?: boolean;
  isPayoutReceived?: boolean;
  warnings: string[];
}

function findStatusCell(
  reader: RowReader,
  field: 'status' | 'payoutReceived',
): StatusCell | undefined {
  const text = reader.getText(field);
  const isYes = findBoolean(text);
  if (isYes === undefined) return findStatus(text);
  if (field === 'payoutReceived') return { status: 'sold', isPayoutReceived: isYes };
  const isSoldColumn = normalizeText(reader.getColumn(field)?.header ?? '') === 'sold';
  return isSoldColumn ? { status: isYes ? 'sold' : 'held' } : undefined;
}

/** Warns about a cell that mentions a cancellation or a refund. */
export function listVoidWarnings(reader: RowReader, field: ImportField): string[] {
  const isVoid = findStatus(reader.getText(field))?.status === 'void';
  return isVoid ? [`${reader.describeCell(field)}: this may not be a sale.`] : [];
}

/** Reads the statuses that the row states, without regard to its amounts. */
export function readStatedStatus(reader: RowReader): RowStatus {
  const cells = {
    status: findStatusCell(reader, 'status'),
    payoutReceived: findStatusCell(reader, 'payoutReceived'),
    soldPrice: findStatus(reader.getText('soldPrice')),
  };
  const warnings = (['status', 'payoutReceived', 'soldPrice'] as const).flatMap((field) => {
    if (cells[field]?.status === 'void') return listVoidWarnings(reader, field);
    const isUnknown = field !== 'soldPrice' && !cells[field] && !isBlankCell(reader.getText(field));
    return isUnknown ? `${reader.describeCell(field)} isn’t a status that Homestand knows.` : [];
  });
  const status = (cells.status ?? cells.soldPrice)?.status;
  return {
    status: status === 'void' ? undefined : status,
    attended: reader.readCell('attended', parseAttended),
    isPayoutReceived: cells.payoutReceived?.isPayoutReceived ?? cells.status?.isPayoutReceived,
    warnings,
  };
}

/** Returns the status that `stated` and `amounts` imply together. */
export function resolveStatus(stated: RowStatus, amounts: RowAmounts): DisplayStatus | undefined {
  const { status, attended } = stated;
  const { soldPriceCents, listPriceCents } = amounts;
  if (status === 'sold' && soldPriceCents === undefined) {
    throw new RowError('The row is marked as sold but has no sold price.');
  }
  if (status === 'listed' && (listPriceCents ?? soldPriceCents) === undefined) {
    throw new RowError('The row is marked as listed but has no list price.');
  }
  if (status !== undefined && status !== 'held' && status !== 'attendancePlanned') return status;
  // Ledgers put a price of 0 on the games that the holder went to.
  if (attended && !soldPriceCents) return 'attended';
  if (status === undefined && soldPriceCents !== undefined) return 'sold';
  return status !== 'attendancePlanned' && listPriceCents ? 'listed' : status;
}

/** Describes the cells of a row that contradict its resolved `status`. */
export function listStatusWarnings(
  status: DisplayStatus | undefined,
  { attended, isPayoutReceived }: RowStatus,
  { soldPriceCents, listPriceCents, feesCents }: RowAmounts,
): string[] {
  const warnings = [];
  if (status !== 'sold' && soldPriceCents) {
    const isAskingPrice = status === 'listed' && listPriceCents === undefined;
    if (status && !isAskingPrice) {
      warnings.push(`The row is marked ${STATUS_LABELS[status]}, so its sold price isn’t used.`);
    }
  } else if (status !== 'sold' && (feesCents || isPayoutReceived)) {
    warnings.push('The row has fees or a payment but no sold price.');
  }
  if (attended && (status === 'sold' || status === 'listed' || status === 'unused')) {
    warnings.push(`A ticket that is ${status} can’t also be attended.`);
  }
  return warnings;
}
