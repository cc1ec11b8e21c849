import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { expoFilePicker } from './expo-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns the name, size and bytes of the picked file', async () => {
  const file = new File(Paths.cache, 'copy.csv');
  file.create();
  file.write('a,b');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'ledger.csv' }],
  });

  const { name, byteCount, readBytes } = await expoFilePicker.pickFile();

  expect([name, byteCount, [...(await readBytes())]]).toEqual(['ledger.csv', 3, [97, 44, 98]]);
});

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFilePicker.pickFile()).toBeNull();
});
