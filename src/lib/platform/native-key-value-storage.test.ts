import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeKeyValueStorage } from './native-key-value-storage';

const entries = Array.from({ length: 600 }, (_, index) => [`key-${index}`, `value-${index}`]);
const keys = entries.map(([key]) => key);

beforeEach(async () => {
  await nativeKeyValueStorage.multiSet(entries);
  jest.clearAllMocks();
});

it('reads many entries in the order of their keys', async () => {
  expect(await nativeKeyValueStorage.multiGet(keys)).toEqual(entries);
});

it('passes at most 250 keys to each native read', async () => {
  await nativeKeyValueStorage.multiGet(keys);
  expect(AsyncStorage.multiGet.mock.calls.map(([chunk]) => chunk.length)).toEqual([250, 250, 100]);
});
