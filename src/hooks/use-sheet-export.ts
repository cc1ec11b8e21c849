import { formatSheetCsv } from '@/domain/inventory/sheet-csv';
import { formatSheetFileName } from '@/domain/inventory/sheet-labels';
import type { InventorySheet } from '@/domain/inventory/sheet-model';
import { renderSheetPdf } from '@/domain/inventory/sheet-pdf';
import { usePlatformAdapters } from '@/store/app-context';

import { useAsyncAction } from './use-async-action';

/** Returns the action that writes `sheet` to a file and opens the system share sheet. */
export function useSheetExport(
  sheet: InventorySheet,
  format: 'csv' | 'pdf',
): ReturnType<typeof useAsyncAction<[]>> {
  const { fileExporter } = usePlatformAdapters();
  return useAsyncAction(() => {
    const fileName = formatSheetFileName(sheet, format);
    return format === 'csv'
      ? fileExporter.shareCsv({ fileName, content: formatSheetCsv(sheet) })
      : fileExporter.sharePdf({ fileName, ...renderSheetPdf(sheet) });
  });
}
