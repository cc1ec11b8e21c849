import type { KeyValueStorage } from '@/lib/platform/platform-adapters';

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** AsyncStorage refuses an empty list of keys. */
export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Returns the entries under `prefix`, with `prefix` removed from their keys. */
export async function readEntries(
  storage: KeyValueStorage,
  prefix: string,
): Promise<[name: string, json: string][]> {
  const entries = await storage.multiGet(await listKeys(storage, prefix));
  return entries.flatMap(([key, json]) =>
    json === null ? [] : [[key.slice(prefix.length), json]],
  );
}
