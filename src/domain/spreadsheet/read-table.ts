import Papa from 'papaparse';

import { unescapeFormula } from '../inventory/sheet-csv';
import type { ParseResult } from '../parse-result';
import { findHeaderRules } from './header-rules';
import { EVENT_KEY_FIELDS } from './import-fields';

const MAX_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_ROW_COUNT = 10_000;
const MAX_COLUMN_COUNT = 200;
/** The header is searched for in this many characters and rows at the start of the text. */
const HEADER_SEARCH_LENGTH = 20_000;
const HEADER_SEARCH_ROW_COUNT = 30;
const DELIMITERS = ['\t', ',', ';', '|'];
const WORKBOOK_NAME_PATTERN = /\.(?:xls[xmb]?|numbers|ods)$/i;

const SAVE_AS_CSV_HINT =
  'In Excel, choose File, Save As, CSV UTF-8. In Google Sheets or Numbers, download or export it as CSV.';
const MESSAGES = {
  workbook: `This is a workbook, not a CSV file. ${SAVE_AS_CSV_HINT}`,
  encoding: `This file isn’t UTF-8 text. ${SAVE_AS_CSV_HINT}`,
  byteCount: 'A spreadsheet can be up to 2 MB. Keep only this season’s rows and try again.',
  rowCount: 'A spreadsheet can have up to 10,000 rows. Keep only this season’s rows and try again.',
  columnCount: 'A spreadsheet can have up to 200 columns. Remove some and try again.',
  empty: 'There are no rows to import. It needs column names, then a row for each game or sale.',
};

export interface TableRow {
  /** The number that a spreadsheet program shows beside the row. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

interface SpreadsheetFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

interface Layout {
  delimiter: string;
  /** 0 when the table has no recognizable header. */
  headerRowNumber: number;
}

/** Returns the number of recognized column names in `cells`, or 0 if they are not a header. */
function scoreHeader(cells: readonly string[]): number {
  const fields = cells.flatMap((cell) => findHeaderRules(cell)[0]?.field ?? []);
  const hasEventKey = fields.some((field) => EVENT_KEY_FIELDS.includes(field));
  return hasEventKey || fields.length >= 3 ? fields.length : 0;
}

/** Chooses the delimiter by the header, because titles and decimal commas mislead Papa's guess. */
function detectLayout(text: string): Layout {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const [bestCandidate] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells, index) => ({ delimiter, headerRowNumber: index + 1, score: scoreHeader(cells) }),
    ),
  )
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
  if (bestCandidate) return bestCandidate;

  const { meta } = Papa.parse(sample, { delimitersToGuess: DELIMITERS, skipEmptyLines: true });
  return { delimiter: meta.delimiter, headerRowNumber: 0 };
}

/** Returns the non-empty rows from the header on, stopping as soon as the limit is exceeded. */
function parseRows(text: string, { delimiter, headerRowNumber }: Layout): ParseResult<TableRow[]> {
  const headerRowCount = headerRowNumber > 0 ? 1 : 0;
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let message: string | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
      if (rowNumber >= headerRowNumber && cells.some(Boolean)) rows.push({ rowNumber, cells });
      if (errors.length > 0) {
        message = `Row ${rowNumber} has a quotation mark (") that doesn’t enclose a whole cell. Remove it and try again.`;
      } else if (rows.length > MAX_ROW_COUNT + headerRowCount) {
        message = MESSAGES.rowCount;
      } else if (cells.length > MAX_COLUMN_COUNT) {
        message = MESSAGES.columnCount;
      }
      if (message) parser.abort();
    },
  });
  return message ? { isValid: false, message } : { isValid: true, value: rows };
}

/** Removes the empty last cell that a delimiter at the end of every row produces. */
function trimTrailingDelimiter(rows: TableRow[], columnCount: number): TableRow[] {
  const isPresent = rows.every(({ cells }) => cells.length > columnCount && cells.at(-1) === '');
  return isPresent ? rows.map((row) => ({ ...row, cells: row.cells.slice(0, -1) })) : rows;
}

/** Reads CSV or TSV `text`. Without a recognizable header, every row is data. */
export function readTable(text: string): ParseResult<Table> {
  if (text.length > MAX_BYTE_COUNT) return { isValid: false, message: MESSAGES.byteCount };
  if (text.includes('\0')) return { isValid: false, message: MESSAGES.encoding };

  const normalizedText = text.replace(/\r\n?/g, '\n');
  const layout = detectLayout(normalizedText);
  const result = parseRows(normalizedText, layout);
  if (!result.isValid) return result;

  const hasHeader = layout.headerRowNumber > 0;
  const rows = result.value.slice(hasHeader ? 1 : 0);
  const firstCells = result.value[0]?.cells;
  if (!firstCells || rows.length === 0) return { isValid: false, message: MESSAGES.empty };

  const headers = hasHeader
    ? firstCells
    : Array<string>(Math.max(...rows.map(({ cells }) => cells.length))).fill('');
  return { isValid: true, value: { headers, rows: trimTrailingDelimiter(rows, headers.length) } };
}

/** Reads a UTF-8 CSV or TSV file. A workbook or an oversized file is refused without reading it. */
export async function readTableFile(file: SpreadsheetFile): Promise<ParseResult<Table>> {
  if (WORKBOOK_NAME_PATTERN.test(file.name)) return { isValid: false, message: MESSAGES.workbook };
  if (file.byteCount > MAX_BYTE_COUNT) return { isValid: false, message: MESSAGES.byteCount };

  const bytes = await file.readBytes();
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { isValid: false, message: MESSAGES.encoding };
  }
  return readTable(text);
}
