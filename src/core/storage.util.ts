import type { KeyValueStorage } from '../platform';

// SQLite limits the number of keys in one statement.
const READ_BATCH_SIZE = 500;

export async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Returns the key and parsed value of every entry whose key starts with `prefix`. */
export async function readJsonEntries<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<[string, Value][]> {
  const keys = await listKeys(storage, prefix);
  const entries: [string, Value][] = [];
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    const batch = keys.slice(index, index + READ_BATCH_SIZE);
    for (const [key, text] of Object.entries(await storage.getMany(batch))) {
      if (text !== null) {
        entries.push([key, JSON.parse(text) as Value]);
      }
    }
  }
  return entries;
}
