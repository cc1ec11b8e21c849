import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { expoFileExporter } from './expo-file-exporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  Print.printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'print-output.pdf');
    file.create({ overwrite: true });
    file.write(`PDF of ${html}`);
    return { uri: file.uri };
  });
});

async function readSharedFile() {
  const [uri, { mimeType }] = Sharing.shareAsync.mock.lastCall;
  return { name: uri.split('/').at(-1), mimeType, content: await new File(uri).text() };
}

it('shares the CSV under its file name', async () => {
  await expoFileExporter.shareCsv({ fileName: 'season.csv', content: 'Date,Opponent' });
  expect(await readSharedFile()).toEqual({
    name: 'season.csv',
    mimeType: 'text/csv',
    content: 'Date,Opponent',
  });
});

it('overwrites an earlier CSV with the same name', async () => {
  await expoFileExporter.shareCsv({ fileName: 'season.csv', content: 'first export' });
  await expoFileExporter.shareCsv({ fileName: 'season.csv', content: 'second' });
  expect((await readSharedFile()).content).toBe('second');
});

it('shares the printed PDF under its file name', async () => {
  await expoFileExporter.sharePdf({ fileName: 'season.pdf', html: '<table>', isLandscape: false });
  expect(await readSharedFile()).toEqual({
    name: 'season.pdf',
    mimeType: 'application/pdf',
    content: 'PDF of <table>',
  });
});

it('prints a landscape PDF on a page that is wider than tall', async () => {
  await expoFileExporter.sharePdf({ fileName: 'season.pdf', html: '', isLandscape: true });
  expect(Print.printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 792, height: 612 }),
  );
});
