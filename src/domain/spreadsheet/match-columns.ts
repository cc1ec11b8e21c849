import { ALL_COLUMNS, COLUMN_LABELS } from '../inventory/columns';
import type { Season } from '../models';
import { isBlankCell, normalizeText, parseWholeNumber } from './cell-text';
import { type CellKind, findHeaderRules, guessAmountBasis } from './header-rules';
import type { ColumnMatch, ImportField } from './import-fields';
import { parseDateCell } from './parse-date';
import { normalizeLocationLabel } from './parse-seats';
import type { Table } from './read-table';
import { readAmountCents } from '../draft-fields';

const SAMPLE_CELL_COUNT = 50;
const NUMBER_PATTERN =
  /^(?:game|gm|g|ps?|pre(?:season)?|usd|cad)?[\s#$(-]*\d[\d\s.,)$]*(?:usd|cad)?$/i;

/** Returns the first `limit` cells of a column that are not blank. */
export function listColumnCells(table: Table, columnIndex: number, limit = Infinity): string[] {
  const cells: string[] = [];
  for (const row of table.rows) {
    const cell = row.cells[columnIndex] ?? '';
    if (!isBlankCell(cell)) cells.push(cell);
    if (cells.length >= limit) break;
  }
  return cells;
}

function getCellKind(cell: string): CellKind {
  // Two separators distinguish `11.14.26` from the amount `11.14`.
  if (NUMBER_PATTERN.test(cell) && !/\.\d\d?\./.test(cell)) return 'number';
  return parseDateCell(cell, 'monthFirst', new Date(2000, 0)).isValid ? 'date' : 'text';
}

/** Ties go to `number`, which is therefore also the kind of an empty column. */
function getDominantKind(cells: readonly string[]): CellKind {
  const kinds = cells.map(getCellKind);
  const countCells = (kind: CellKind): number => kinds.filter((other) => other === kind).length;
  return (['number', 'date', 'text'] as const).reduce((bestKind, kind) =>
    countCells(kind) > countCells(bestKind) ? kind : bestKind,
  );
}

function listColumnKinds(table: Table, columnIndex: number, season: Season): CellKind[] {
  const cells = listColumnCells(table, columnIndex);
  const isCount =
    cells.length > 0 &&
    cells.every((cell) => (parseWholeNumber(cell) ?? Infinity) <= season.seats.length);
  return isCount ? ['number', 'count'] : [getDominantKind(cells.slice(0, SAMPLE_CELL_COUNT))];
}

function assignFields(table: Table, season: Season): (ImportField | null)[] {
  const candidates = table.headers.flatMap((header, columnIndex) => {
    const columnKinds = listColumnKinds(table, columnIndex, season);
    return findHeaderRules(header)
      .filter(({ cellKind }) => cellKind === undefined || columnKinds.includes(cellKind))
      .map(({ field, priority }) => ({ field, priority, columnIndex }));
  });
  const fields = table.headers.map((): ImportField | null => null);
  for (const { field, columnIndex } of candidates.sort((a, b) => a.priority - b.priority)) {
    if (fields[columnIndex] === null && !fields.includes(field)) fields[columnIndex] = field;
  }
  return fields;
}

/** A column named "Seats" that holds only small numbers may hold quantities. */
function resolveSeatsColumn(column: ColumnMatch, cells: string[], season: Season): ColumnMatch {
  const numbers = cells.map(parseWholeNumber);
  const canBeQuantities = numbers.every((value) => value !== null && value <= season.seats.length);
  if (normalizeText(column.header) !== 'seats' || numbers.length === 0 || !canBeQuantities) {
    return column;
  }
  const seatLabels = season.seats.map(normalizeLocationLabel);
  const canBeSeats = numbers.every((value) => seatLabels.includes(String(value)));
  return canBeSeats ? { ...column, isAmbiguous: true } : { ...column, field: 'quantity' };
}

/** Whether another column holds `priceIndex` times the quantity in each row for several seats. */
function hasExtendedPriceColumn(table: Table, priceIndex: number, quantityIndex: number): boolean {
  const getCents = (cell = ''): number => readAmountCents(cell) ?? 0;
  const samples = table.rows
    .slice(0, SAMPLE_CELL_COUNT)
    .map(({ cells }) => ({
      cells,
      priceCents: getCents(cells[priceIndex]),
      quantity: parseWholeNumber(cells[quantityIndex] ?? '') ?? 0,
    }))
    .filter(({ priceCents, quantity }) => priceCents > 0 && quantity > 1);
  return (
    samples.length > 0 &&
    table.headers.some((_, index) =>
      samples.every(
        ({ cells, priceCents, quantity }) => getCents(cells[index]) === priceCents * quantity,
      ),
    )
  );
}

/** Matches each column of `table` to a field by its header and, where that is vague, its cells. */
export function matchColumns(table: Table, season: Season): ColumnMatch[] {
  const fields = assignFields(table, season);
  return table.headers.map((header, columnIndex) => {
    const isUnitPrice =
      fields[columnIndex] === 'soldPrice' &&
      hasExtendedPriceColumn(table, columnIndex, fields.indexOf('quantity'));
    const column: ColumnMatch = {
      header: header || `Column ${columnIndex + 1}`,
      field: fields[columnIndex] ?? null,
      amountBasis: isUnitPrice ? 'perSeat' : guessAmountBasis(header),
      isAmbiguous: false,
    };
    return column.field === 'seats' && !fields.includes('quantity')
      ? resolveSeatsColumn(column, listColumnCells(table, columnIndex), season)
      : column;
  });
}

/** Matches column `columnIndex` to `field`, and unmatches any other column that had `field`. */
export function setColumnField(
  columns: readonly ColumnMatch[],
  columnIndex: number,
  field: ImportField | null,
): ColumnMatch[] {
  return columns.map((column, index) => {
    if (index === columnIndex) return { ...column, field, isAmbiguous: false };
    return column.field === field ? { ...column, field: null, isAmbiguous: false } : column;
  });
}

/** Whether `table` is the app's own CSV export with every column on. */
export function isFullExport({ headers }: Table): boolean {
  return ALL_COLUMNS.every((column) => headers.includes(COLUMN_LABELS[column]));
}
