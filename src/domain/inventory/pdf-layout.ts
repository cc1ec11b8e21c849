import { COLUMN_LABELS } from './columns';
import { formatValue } from './format-value';
import type { InventorySheet } from './sheet-model';
import { listTableColumns, listTableRows, type TableColumn, type TableRow } from './table-layout';

export interface PdfColumn extends TableColumn {
  /** The column's width in characters, without its padding. */
  lineLength: number;
}

export interface PdfLayout {
  isLandscape: boolean;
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
const AVERAGE_CHARACTER_WIDTH_EM = 0.52;
const MAX_LINE_LENGTH = 32;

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

function paginateRows(
  rows: readonly TableRow[],
  columns: readonly PdfColumn[],
  pageHeightEm: number,
): TableRow[][] {
  let page: TableRow[] = [];
  const pages = [page];
  let usedHeightEm = 0;
  for (const row of rows) {
    const rowHeightEm = estimateRowHeightEm(row, columns);
    if (page.length > 0 && usedHeightEm + rowHeightEm > pageHeightEm) {
      page = [];
      pages.push(page);
      usedHeightEm = 0;
    }
    page.push(row);
    usedHeightEm += rowHeightEm;
  }
  return pages;
}

/** Splits the rows into pages, because WebKit, which prints on iOS, does not repeat a `thead`. */
export function layOutPdf(sheet: InventorySheet): PdfLayout {
  const columns = listTableColumns(sheet).map((column) => ({
    ...column,
    lineLength: getLineLength(column),
  }));
  const tableWidthEm =
    columns.reduce((sum, { lineLength }) => sum + lineLength + CELL_PADDING_LENGTH, 0) *
    AVERAGE_CHARACTER_WIDTH_EM;

  const { shortSide, longSide } = CONTENT_SIZE_PT;
  const isLandscape = shortSide / tableWidthEm < MIN_PORTRAIT_FONT_SIZE_PT;
  const [widthPt, heightPt] = isLandscape ? [longSide, shortSide] : [shortSide, longSide];
  const fontSizePt = Math.min(MAX_FONT_SIZE_PT, widthPt / tableWidthEm);
  const pageHeightEm = (heightPt - RESERVED_HEIGHT_PT) / fontSizePt;
  const pages = paginateRows(listTableRows(sheet), columns, pageHeightEm);
  return { isLandscape, fontSizePt, columns, pages };
}
