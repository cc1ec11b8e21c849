import { sumBy } from '../collections';
import { isBlankCell, normalizeText } from './cell-text';
import {
  type ColumnMatch,
  EVENT_KEY_FIELDS,
  type ImportField,
  isAmountField,
} from './import-fields';
import type { TableRow } from './read-table';
import { readAmountCents } from '../draft-fields';

const TOTALS_LABEL_PATTERN = /^(?:\w+ )?(?:(?:sub)?totals?|sum|averages?|avg)(?: \w+){0,2}$/;
const MERGED_FIELDS = new Set<ImportField | null>([...EVENT_KEY_FIELDS, 'time', 'section', 'row']);

function sumCells(rows: readonly TableRow[], columnIndex: number): number {
  return sumBy(rows, ({ cells }) => readAmountCents(cells[columnIndex] ?? '') ?? 0);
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

/** Whether the row holds only placeholders, or one cell such as `Playoffs` or `November 2026`. */
function isSubheadingRow({ cells }: TableRow): boolean {
  const [firstCell = '', ...otherCells] = cells.filter((cell) => !isBlankCell(cell));
  return otherCells.length === 0 && /^\D*$|^[a-z]+ 20\d\d$/i.test(firstCell);
}

/** Merged cells leave the game's columns blank in the row of its second seat. */
function fillMergedCells(rows: readonly TableRow[], columns: readonly ColumnMatch[]): TableRow[] {
  const seatsIndex = columns.findIndex(({ field }) => field === 'seats');
  const filledRows: TableRow[] = [];
  for (const row of rows) {
    const previousRow = filledRows.at(-1);
    const isContinuation =
      previousRow?.rowNumber === row.rowNumber - 1 &&
      Boolean(row.cells[seatsIndex]) &&
      getEventKeyCells(row, columns).length === 0;
    const cells = row.cells.map((cell, index) =>
      isContinuation && cell === '' && MERGED_FIELDS.has(columns[index]?.field ?? null)
        ? (previousRow.cells[index] ?? '')
        : cell,
    );
    filledRows.push({ ...row, cells });
  }
  return filledRows;
}

/** Returns `rows` without totals, subheadings and repeated headers. */
export function listDataRows(
  rows: readonly TableRow[],
  columns: readonly ColumnMatch[],
): TableRow[] {
  const dataRows = rows.filter(
    (row) =>
      !isSubheadingRow(row) &&
      !isLabelledTotalsRow(row, columns) &&
      !row.cells.every((cell, index) => cell === '' || cell === columns[index]?.header),
  );
  if (endsWithUnlabelledTotals(dataRows, columns)) dataRows.pop();
  return fillMergedCells(dataRows, columns);
}
