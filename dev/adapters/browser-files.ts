import type { FileExporter, FilePicker } from '@/lib/platform/platform-adapters';

function downloadFile(fileName: string, content: string, type: string): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type }));
  anchor.download = fileName;
  anchor.click();
}

/** Downloads the file. A browser cannot write a PDF, so it downloads the PDF's HTML. */
export const browserFileExporter: FileExporter = {
  shareCsv: async ({ fileName, content }) => downloadFile(fileName, content, 'text/csv'),
  sharePdf: async ({ fileName, html }) => downloadFile(`${fileName}.html`, html, 'text/html'),
};

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
