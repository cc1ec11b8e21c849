import { parseISO } from 'date-fns/parseISO';

import { formatFullDate, formatMonthDay } from '../date-format';
import { STATUS_LABELS } from '../labels';
import { formatCents } from '../money';
import type { DisplayStatus } from '../ticket-status';
import type { SheetColumn, SheetValue } from './sheet-model';

/** Returns the status that a cell holds, or undefined for a cell of another column. */
export function getCellStatus(column: SheetColumn, value: SheetValue): DisplayStatus | undefined {
  return column === 'status' ? (value as DisplayStatus) : undefined;
}

/** Formats a value as a reader sees it. A blank cell gives an empty string. */
export function formatValue(column: SheetColumn, value: SheetValue): string {
  if (value === null) return '';
  if (typeof value === 'number') return formatCents(value);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (column === 'date') return formatMonthDay(parseISO(value));
  if (column === 'saleDate') return formatFullDate(parseISO(value));
  const status = getCellStatus(column, value);
  return status ? STATUS_LABELS[status] : value;
}
