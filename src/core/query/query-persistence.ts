import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { KeyValueStorage, Unsubscribe } from '../../platform';
import { listKeys, readJsonEntries } from '../storage.util';

const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

// One key per query, because Android limits the size of a stored value.
function getKeyPrefix(userId: string): string {
  return `cache/v1/${userId}/`;
}

export async function restoreQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const prefix = getKeyPrefix(userId);
  const entries = await readJsonEntries<StoredQuery>(storage, prefix);
  const newestMs = Math.max(...entries.map(([, query]) => query.updatedAt));
  for (const [key, { queryKey, data, updatedAt }] of entries) {
    // Age is measured from the newest entry, so a wrong phone clock expires nothing.
    if (newestMs - updatedAt > MAX_AGE_MS) {
      await storage.removeItem(key);
    } else {
      queryClient
        .getQueryCache()
        .build(queryClient, { queryKey, gcTime: Infinity })
        .setData(data, { updatedAt, manual: true });
    }
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

export async function removeStoredQueries(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  await storage.removeMany(await listKeys(storage, getKeyPrefix(userId)));
}

/** Stores each new value of the queries marked `meta.isPersisted`. */
export function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    const { meta, queryHash, queryKey, state } = event.query;
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      meta?.isPersisted
    ) {
      const storedQuery: StoredQuery = {
        queryKey,
        data: state.data,
        updatedAt: state.dataUpdatedAt,
      };
      // The server has this data, and the next fetch writes it again.
      storage
        .setItem(getKeyPrefix(userId) + queryHash, JSON.stringify(storedQuery))
        .catch(() => undefined);
    }
  });
}
