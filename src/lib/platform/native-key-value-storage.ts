import AsyncStorage from '@react-native-async-storage/async-storage';

import { splitIntoChunks } from '@/domain/collections';

import type { KeyValueStorage } from './platform-adapters';

/** The time of `AsyncStorage.multiGet` is quadratic in the keys of all its concurrent calls. */
const MAX_READ_KEY_COUNT = 250;

export const nativeKeyValueStorage: KeyValueStorage = {
  ...AsyncStorage,
  async multiGet(keys) {
    const entries = [];
    for (const chunk of splitIntoChunks(keys, MAX_READ_KEY_COUNT)) {
      entries.push(...(await AsyncStorage.multiGet(chunk)));
    }
    return entries;
  },
};
