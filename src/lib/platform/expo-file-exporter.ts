import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import type { FileExporter } from './platform-adapters';

/** US Letter, in points. expo-print has no orientation option, so landscape swaps the sides. */
const PORTRAIT_PAGE = { width: 612, height: 792 };
const LANDSCAPE_PAGE = { width: 792, height: 612 };
/** iOS ignores the margin of CSS `@page`; Android ignores this option. */
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const expoFileExporter: FileExporter = {
  async shareCsv({ fileName, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },

  async sharePdf({ fileName, html, isLandscape }) {
    const pageSize = isLandscape ? LANDSCAPE_PAGE : PORTRAIT_PAGE;
    const printResult = await Print.printToFileAsync({
      html,
      ...pageSize,
      margins: IOS_PAGE_MARGINS,
    });
    const file = new File(Paths.cache, fileName);
    await new File(printResult.uri).move(file, { overwrite: true });
    await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
