import type { KeyValueStorage } from '../../src/platform';

// Android's limit for one value.
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setItem(key, value) {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(
          `key=${key} has length=${value.length}, over the limit`,
        );
      }
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
