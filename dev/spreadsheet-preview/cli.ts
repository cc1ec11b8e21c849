import { readFile, stat } from 'node:fs/promises';

import { formatIsoDate } from '@/domain/date-format';
import { getEventStart } from '@/domain/event-time';
import { buildPreview, createDefaultOptions } from '@/domain/spreadsheet/build-preview';
import { parseTable } from '@/domain/spreadsheet/parse-table';
import type { PreviewRow } from '@/domain/spreadsheet/preview-model';
import { readTableFile } from '@/domain/spreadsheet/read-table';

import { createSampleContext } from './sample-context';

const USAGE = `Prints, as JSON, what importing a CSV or TSV file into a sample season would do.

Usage: npm run --silent dev:spreadsheet -- <file>`;

/** Omits the number of a matched row, so that equivalent files print the same output. */
function describeRow(row: PreviewRow): object {
  if (row.kind === 'unmatched') return { rowNumber: row.rowNumber, reason: row.reason };
  return {
    date: formatIsoDate(getEventStart(row.event)),
    opponent: row.event.opponent,
    isIncluded: row.isIncluded,
    warnings: row.warnings,
    tickets: row.changes.map(({ before, after }) => ({
      seat: after.seat,
      ...Object.fromEntries(
        Object.entries(after).filter(
          ([key, value]) => before[key as keyof typeof before] !== value,
        ),
      ),
    })),
  };
}

async function printPreview(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) throw new Error(USAGE);
  const result = await readTableFile({
    name: filePath,
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  if (!result.isValid) throw new Error(result.message);

  const context = createSampleContext();
  const options = createDefaultOptions(result.value, context.seasonData.season);
  const parsedTable = parseTable(result.value, options, context);
  const { rows, otherLocations, totals } = buildPreview(parsedTable, options);
  console.log(JSON.stringify({ rows: rows.map(describeRow), otherLocations, totals }, null, 2));
}

printPreview(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
