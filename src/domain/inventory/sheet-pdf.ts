import { COLUMN_LABELS } from './columns';
import { formatValue } from './format-value';
import {
  CELL_PADDING_LENGTH,
  getTableLength,
  layOutPdf,
  LINE_HEIGHT_EM,
  type PdfColumn,
  type PdfLayout,
  ROW_PADDING_EM,
} from './pdf-layout';
import {
  AFFILIATION_NOTE,
  ESTIMATED_PROFIT_NOTE,
  formatSheetDateLine,
  formatSheetSubtitle,
  formatSheetSummary,
} from './sheet-labels';
import type { InventorySheet, SheetColumn, SheetValue } from './sheet-model';
import { hasTotals, type TableRow } from './table-layout';
import { schemeColors } from '../../../theme.config';

const HEADING_DETAIL_COLUMNS: readonly SheetColumn[] = ['time', 'homeAway', 'venue'];

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderStyles({ isLandscape, fontSizePt }: PdfLayout): string {
  const { accent, border, error, foreground, muted, primary, success, surface } = schemeColors;
  return `
    @page { size: letter ${isLandscape ? 'landscape' : 'portrait'}; margin: 36pt; }
    * { margin: 0; box-sizing: border-box; -webkit-text-size-adjust: none; }
    body { color: ${foreground.light}; font: 8pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
    section + section { page-break-before: always; }
    header, footer { display: flex; justify-content: space-between; align-items: flex-end; color: ${muted.light}; }
    header { margin-bottom: 6pt; padding-bottom: 6pt; border-bottom: 2pt solid ${accent.light}; }
    header div + div { text-align: right; }
    h1, h2 { color: ${primary.light}; font-size: 16pt; }
    h2 { font-size: 10pt; }
    footer { margin-top: 8pt; font-size: 7pt; }
    table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: ${fontSizePt.toFixed(2)}pt; line-height: ${LINE_HEIGHT_EM}; font-variant-numeric: tabular-nums; }
    tr { page-break-inside: avoid; }
    th, td { padding: ${ROW_PADDING_EM / 2}em 0.35em; text-align: left; vertical-align: top; white-space: pre-wrap; overflow-wrap: break-word; }
    th { color: ${muted.light}; vertical-align: bottom; overflow-wrap: normal; }
    .amount + :not(.amount) { padding-left: 0.8em; }
    .event-start { border-top: 0.5pt solid ${border.light}; }
    .event-heading { background: ${surface.light}; -webkit-print-color-adjust: exact; }
    .event-heading mark { display: inline; }
    .totals { border-top: 1pt solid ${primary.light}; font-weight: bold; }
    .amount { text-align: right; white-space: nowrap; }
    th.amount { white-space: normal; }
    .gain { color: ${success.light}; }
    .loss, mark { color: ${error.light}; }
    mark { display: block; background: none; font-weight: bold; }`;
}

function renderCell({ column, isAmount }: PdfColumn, value: SheetValue, suffixHtml = ''): string {
  const html = escapeHtml(formatValue(column, value)) + suffixHtml;
  if (column === 'profit' && typeof value === 'number') {
    return `<td class="amount ${value < 0 ? 'loss' : 'gain'}">${html}</td>`;
  }
  return isAmount ? `<td class="amount">${html}</td>` : `<td>${html}</td>`;
}

function renderDisruption({ event: { disruptionLabel } }: TableRow): string {
  return disruptionLabel === null ? '' : `<mark>${escapeHtml(disruptionLabel)}</mark>`;
}

function renderCells(row: TableRow, columns: PdfColumn[]): string {
  return columns
    .map((column) => {
      const suffixHtml = column.column === 'opponent' ? renderDisruption(row) : '';
      return renderCell(column, row.values[column.index] ?? null, suffixHtml);
    })
    .join('');
}

/** Section and row are left out, because the title of each page has them. */
function renderEventHeading(sheet: InventorySheet, row: TableRow, columnCount: number): string {
  const details = HEADING_DETAIL_COLUMNS.flatMap(
    (column) => row.values[sheet.columns.indexOf(column)] ?? [],
  );
  const detailsHtml = escapeHtml(['', ...details].join(' · '));
  return `<tr class="event-heading"><td colspan="${columnCount}"><b>${escapeHtml(row.event.opponent)}</b>${detailsHtml} ${renderDisruption(row)}</td></tr>`;
}

function renderRows(sheet: InventorySheet, rows: TableRow[], layout: PdfLayout): string {
  const { columns, hasEventHeadings } = layout;
  return rows
    .map((row, index) => {
      const cellsHtml = renderCells(row, columns);
      if (!row.isFirstOfEvent && index > 0) return `<tr>${cellsHtml}</tr>`;
      return hasEventHeadings
        ? `${renderEventHeading(sheet, row, columns.length)}<tr>${cellsHtml}</tr>`
        : `<tr class="event-start">${cellsHtml}</tr>`;
    })
    .join('');
}

function renderHeaderRow(columns: PdfColumn[]): string {
  const tableLength = getTableLength(columns);
  const cells = columns.map(({ column, isAmount, lineLength }) => {
    const widthPercent = ((100 * (lineLength + CELL_PADDING_LENGTH)) / tableLength).toFixed(2);
    return `<th${isAmount ? ' class="amount"' : ''} style="width: ${widthPercent}%">${COLUMN_LABELS[column]}</th>`;
  });
  return `<tr>${cells.join('')}</tr>`;
}

/** The label spans the columns before the first amount, of which the date is always one. */
function renderTotalsRow(columns: PdfColumn[]): string {
  const labelColumnCount = columns.findIndex(({ isAmount }) => isAmount);
  const cells = columns
    .slice(labelColumnCount)
    .map((column) => renderCell(column, column.totalCents));
  return `<tr class="totals"><td colspan="${labelColumnCount}">Total, all pages</td>${cells.join('')}</tr>`;
}

function renderPages(sheet: InventorySheet, layout: PdfLayout): string[] {
  const { columns, pages } = layout;
  const titleHtml = `<header>
    <div><h1>${escapeHtml(sheet.team.name)}</h1>${escapeHtml(formatSheetSubtitle(sheet))}</div>
    <div><h2>${formatSheetSummary(sheet)}</h2>${escapeHtml(formatSheetDateLine(sheet))}</div>
  </header>`;
  const headerHtml = renderHeaderRow(columns);
  const totalsHtml = hasTotals(sheet) ? renderTotalsRow(columns) : '';
  const profitNote = sheet.isProfitEstimated ? `${ESTIMATED_PROFIT_NOTE} ` : '';

  return pages.map(
    (rows, pageIndex) => `<section>${titleHtml}
      <table><thead>${headerHtml}</thead><tbody>${renderRows(sheet, rows, layout)}${totalsHtml}</tbody></table>
      <footer><p>${profitNote}Made with Homestand. ${AFFILIATION_NOTE}</p><p>Page ${pageIndex + 1} of ${pages.length}</p></footer>
    </section>`,
  );
}

/** Renders the document to print. It loads nothing, so it prints offline. */
export function renderSheetPdf(sheet: InventorySheet): { html: string; isLandscape: boolean } {
  const layout = layOutPdf(sheet);
  const html = `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <title>${escapeHtml(`${sheet.team.name} ${formatSheetSubtitle(sheet)}`)}</title>
    <style>${renderStyles(layout)}</style></head>
    <body>${renderPages(sheet, layout).join('')}</body></html>`;
  return { html, isLandscape: layout.isLandscape };
}
