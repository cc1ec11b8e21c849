import type { ParseResult } from '../parse-result';
import { isBlankCell, quoteCell } from './cell-text';
import { type ColumnMatch, FIELD_LABELS, type ImportField } from './import-fields';
import { splitCombinedLocation } from './parse-seats';
import type { TableRow } from './read-table';

/** Makes a row unmatched. Its message is shown to the holder. */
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
  const getCell = (field: ImportField): string => row.cells[findIndex(field)] ?? '';
  const locationField = getColumn('section') ? 'section' : 'seats';
  const location = getColumn('row') ? undefined : splitCombinedLocation(getCell(locationField));
  const getText = (field: ImportField): string => location?.[field] ?? getCell(field);
  const describeCell = (field: ImportField): string =>
    `${getColumn(field)?.header ?? FIELD_LABELS[field]} ${quoteCell(getText(field))}`;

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
