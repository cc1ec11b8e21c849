import Papa from 'papaparse';

import { formatPlainCents } from '../money';
import { COLUMN_LABELS } from './columns';
import { formatValue } from './format-value';
import type { InventorySheet, SheetColumn, SheetValue } from './sheet-model';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const DISRUPTION_HEADER = 'Schedule change';

/** Also matches text that looks escaped, so that removing one apostrophe restores any text. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

function formatCsvValue(column: SheetColumn, value: SheetValue): string {
  if (typeof value === 'number') return formatPlainCents(value);
  if (typeof value !== 'string' || column === 'status') return formatValue(column, value);
  return FORMULA_PATTERN.test(value) ? `'${value}` : value;
}

/** Removes the apostrophe that `formatSheetCsv` puts before text that starts like a formula. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Writes one row per ticket. A last column labels cancelled and postponed games, if any. */
export function formatSheetCsv({ columns, events }: InventorySheet): string {
  const hasDisruption = events.some((event) => event.disruptionLabel !== null);
  const header = columns.map((column) => COLUMN_LABELS[column]);
  if (hasDisruption) header.push(DISRUPTION_HEADER);

  const records = events.flatMap((event) =>
    event.rows.map((row) => {
      const record = columns.map((column, index) => formatCsvValue(column, row[index] ?? null));
      return hasDisruption ? [...record, event.disruptionLabel ?? ''] : record;
    }),
  );
  return BYTE_ORDER_MARK + Papa.unparse([header, ...records], { newline: LINE_BREAK }) + LINE_BREAK;
}
