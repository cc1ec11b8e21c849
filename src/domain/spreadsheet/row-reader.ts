import { parseAmountCents } from '../money';
import type { ParseResult } from '../parse-result';
import { isBlankCell, normalizeText, quoteCell } from './cell-text';
import {
  type ColumnMatch,
  EVENT_KEY_FIELDS,
  type ImportField,
  isAmountField,
} from './import-fields';
import type { TableRow } from './read-table';

const TOTALS_LABEL_PATTERN = /^(?:\w+ )?(?:(?:sub)?totals?|sum|averages?|avg)(?: \w+){0,2}$/;

/** Makes a row unplaceable. Its message is shown to the holder. */
export class RowError extends Error {}

/** Gives access to the cells of one row by field. */
export interface RowReader extends TableRow {
  getColumn(field: ImportField): ColumnMatch | undefined;
  /** Returns an empty string for a field without a column. */
  getText(field: ImportField): string;
  /** Returns undefined for a blank cell, and throws a `RowError` for an invalid one. */
  readCell<Value>(
    field: ImportField,
    parse: (text: string) => ParseResult<Value>,
  ): Value | undefined;
  /** Formats as `Status “Cancelled”`. */
  describeCell(field: ImportField): string;
}

export function createRowReader(row: TableRow, columns: readonly ColumnMatch[]): RowReader {
  const findIndex = (field: ImportField): number =>
    columns.findIndex((column) => column.field === field);
  const getColumn = (field: ImportField): ColumnMatch | undefined => columns[findIndex(field)];
  const getText = (field: ImportField): string => row.cells[findIndex(field)] ?? '';
  const describeCell = (field: ImportField): string =>
    `${getColumn(field)?.header} ${quoteCell(getText(field))}`;

  return {
    ...row,
    getColumn,
    getText,
    describeCell,
    readCell(field, parse) {
      const text = getText(field);
      if (isBlankCell(text)) return undefined;
      const result = parse(text);
      if (!result.isValid) throw new RowError(`${describeCell(field)}: ${result.message}`);
      return result.value;
    },
  };
}

function sumCells(rows: readonly TableRow[], columnIndex: number): number {
  return rows.reduce((sum, { cells }) => {
    const result = parseAmountCents(cells[columnIndex] ?? '');
    return sum + (result.isValid ? (result.value ?? 0) : 0);
  }, 0);
}

function getEventKeyCells({ cells }: TableRow, columns: readonly ColumnMatch[]): string[] {
  return cells.filter((cell, index) => {
    const field = columns[index]?.field;
    return cell !== '' && field && EVENT_KEY_FIELDS.includes(field);
  });
}

function isLabelledTotalsRow(row: TableRow, columns: readonly ColumnMatch[]): boolean {
  const keyCells = getEventKeyCells(row, columns);
  const labels = keyCells.length > 0 ? keyCells : row.cells;
  return labels.some((label) => TOTALS_LABEL_PATTERN.test(normalizeText(label)));
}

/** Whether the last of `rows` names no game and holds the sum of an amount column. */
function endsWithUnlabelledTotals(rows: TableRow[], columns: readonly ColumnMatch[]): boolean {
  const lastRow = rows.at(-1);
  if (!lastRow || getEventKeyCells(lastRow, columns).length > 0) return false;
  return columns.some(({ field }, columnIndex) => {
    const totalCents = isAmountField(field) ? sumCells([lastRow], columnIndex) : 0;
    return totalCents > 0 && totalCents === sumCells(rows.slice(0, -1), columnIndex);
  });
}

/** Returns `rows` without totals and repeated headers. */
export function listDataRows(
  rows: readonly TableRow[],
  columns: readonly ColumnMatch[],
): TableRow[] {
  const dataRows = rows.filter(
    (row) =>
      !isLabelledTotalsRow(row, columns) &&
      !row.cells.every((cell, index) => cell === '' || cell === columns[index]?.header),
  );
  return endsWithUnlabelledTotals(dataRows, columns) ? dataRows.slice(0, -1) : dataRows;
}
