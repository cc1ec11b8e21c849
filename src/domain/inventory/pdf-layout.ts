import { sumBy } from '../collections';
import { COLUMN_LABELS } from './columns';
import { formatValue } from './format-value';
import type { InventorySheet } from './sheet-model';
import {
  EVENT_DETAIL_COLUMNS,
  listTableColumns,
  listTableRows,
  type TableColumn,
  type TableRow,
} from './table-layout';

export interface PdfColumn extends TableColumn {
  /** The column's width in characters, without its padding. */
  lineLength: number;
}

export interface PdfLayout {
  isLandscape: boolean;
  /** Whether each event's opponent and details form a line above its rows, instead of columns. */
  hasEventHeadings: boolean;
  fontSizePt: number;
  columns: PdfColumn[];
  pages: TableRow[][];
}

/** US Letter, less the page margins. */
const CONTENT_SIZE_PT = { shortSide: 540, longSide: 720 };
/** The title, the table's header and totals, and the page footer. */
const RESERVED_HEIGHT_PT = 112;
const MAX_FONT_SIZE_PT = 10;
const MIN_PORTRAIT_FONT_SIZE_PT = 8;
/** A sheet whose columns need a smaller font gets event headings. */
const MIN_FONT_SIZE_PT = 7;
const AVERAGE_CHARACTER_WIDTH_EM = 0.52;
const MAX_LINE_LENGTH = 28;

export const LINE_HEIGHT_EM = 1.25;
export const ROW_PADDING_EM = 0.7;
/** In characters. */
export const CELL_PADDING_LENGTH = 2;

/** A header wraps between words, and its bold text needs an extra character. */
function getLineLength({ column, valueLength, totalLength }: TableColumn): number {
  const headerWordLengths = COLUMN_LABELS[column].split(' ').map((word) => word.length + 1);
  return Math.max(...headerWordLengths, totalLength + 1, Math.min(valueLength, MAX_LINE_LENGTH));
}

/** Word wrapping leaves part of each full line unused, so wrapped text counts a quarter longer. */
function estimateLineCount(text: string, lineLength: number): number {
  return text
    .split('\n')
    .map((line) => (line.length <= lineLength ? 1 : Math.ceil((line.length * 1.25) / lineLength)))
    .reduce((sum, lineCount) => sum + lineCount);
}

function estimateRowHeightEm({ event, values }: TableRow, columns: readonly PdfColumn[]): number {
  const lineCounts = columns.map(({ column, index, lineLength }) => {
    if (column === 'date') return 1;
    const labelLineCount = column === 'opponent' && event.disruptionLabel !== null ? 1 : 0;
    return (
      estimateLineCount(formatValue(column, values[index] ?? null), lineLength) + labelLineCount
    );
  });
  return Math.max(...lineCounts) * LINE_HEIGHT_EM + ROW_PADDING_EM;
}

/** Every page starts with a heading, so that an event that continues on it is named again. */
function paginateRows(
  rows: readonly TableRow[],
  columns: readonly PdfColumn[],
  pageHeightEm: number,
  headingHeightEm: number,
): TableRow[][] {
  let page: TableRow[] = [];
  const pages = [page];
  let usedHeightEm = 0;
  for (const row of rows) {
    const rowHeightEm =
      estimateRowHeightEm(row, columns) + (row.isFirstOfEvent ? headingHeightEm : 0);
    if (page.length > 0 && usedHeightEm + rowHeightEm > pageHeightEm) {
      page = [];
      pages.push(page);
      usedHeightEm = row.isFirstOfEvent ? 0 : headingHeightEm;
    }
    page.push(row);
    usedHeightEm += rowHeightEm;
  }
  return pages;
}

/** Returns the width of the table in characters. */
export function getTableLength(columns: readonly PdfColumn[]): number {
  return sumBy(columns, ({ lineLength }) => lineLength + CELL_PADDING_LENGTH);
}

function getFittingFontSizePt(columns: readonly PdfColumn[], widthPt: number): number {
  const tableWidthEm = getTableLength(columns) * AVERAGE_CHARACTER_WIDTH_EM;
  return Math.min(MAX_FONT_SIZE_PT, widthPt / tableWidthEm);
}

/** Splits the rows into pages, because WebKit, which prints on iOS, does not repeat a `thead`. */
export function layOutPdf(sheet: InventorySheet): PdfLayout {
  const { shortSide, longSide } = CONTENT_SIZE_PT;
  const allColumns = listTableColumns(sheet).map((column) => ({
    ...column,
    lineLength: getLineLength(column),
  }));
  const hasEventHeadings = getFittingFontSizePt(allColumns, longSide) < MIN_FONT_SIZE_PT;
  const columns = hasEventHeadings
    ? allColumns.filter(
        ({ column }) => column !== 'opponent' && !EVENT_DETAIL_COLUMNS.includes(column),
      )
    : allColumns;

  const isLandscape = getFittingFontSizePt(columns, shortSide) < MIN_PORTRAIT_FONT_SIZE_PT;
  const [widthPt, heightPt] = isLandscape ? [longSide, shortSide] : [shortSide, longSide];
  const fontSizePt = getFittingFontSizePt(columns, widthPt);
  const pageHeightEm = (heightPt - RESERVED_HEIGHT_PT) / fontSizePt;
  const headingHeightEm = hasEventHeadings ? LINE_HEIGHT_EM + ROW_PADDING_EM : 0;
  const pages = paginateRows(listTableRows(sheet), columns, pageHeightEm, headingHeightEm);
  return { isLandscape, hasEventHeadings, fontSizePt, columns, pages };
}
