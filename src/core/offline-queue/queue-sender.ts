import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import { ApiError } from '../api/api-error';
import type { ApiClient, Schemas } from '../api/api.interface';
import {
  calculateBackoffMs,
  retryUntilResolved,
  waitForDuration,
} from '../timing.util';
import type { ItemStore } from './item-store';
import type { QueueItem } from './queue.interface';

const BATCH_SIZE = 100;
// Lets a burst of stepper taps share one refetch.
const REFETCH_DELAY_MS = 3_000;

export interface SenderDependencies {
  api: ApiClient;
  queryClient: QueryClient;
  isOnline(): boolean;
}

/** Returns the function that sends the waiting items of `itemStore` until `signal` aborts. */
export function createQueueSender(
  { api, queryClient, isOnline }: SenderDependencies,
  itemStore: ItemStore,
  signal: AbortSignal,
): () => Promise<void> {
  let runningFlush: Promise<void> | null = null;
  let isFlushRequested = false;
  let isReleasing = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  const getBatch = (status: QueueItem['status']): QueueItem[] =>
    itemStore
      .getItems()
      .filter(item => item.status === status)
      .slice(0, status === 'waiting' ? BATCH_SIZE : undefined);

  async function sendBatch(): Promise<void> {
    if (!isOnline()) {
      // Probing first keeps items mergeable for as long as there is no connection.
      await api.get('/health', { isAnonymous: true });
    }
    let batch: QueueItem[] = [];
    await itemStore.saveItems(() => {
      batch = getBatch('waiting');
      return batch
        .filter(item => item.isMergeable)
        .map(item => ({ ...item, isMergeable: false }));
    });
    if (signal.aborted) {
      return;
    }
    const items = batch.map(({ kind, targetId, body }) => ({
      kind,
      targetId,
      body,
    }));
    const results = await postItems(api, items);
    const retryIndex = results.findIndex(isRetryableResult);
    const answeredResults =
      retryIndex < 0 ? results : results.slice(0, retryIndex);
    await itemStore.saveItems(() =>
      answeredResults.map(({ error }, index) => ({
        ...(batch[index] as QueueItem),
        isMergeable: false,
        status: error ? 'refused' : 'synced',
        error: error ?? undefined,
      })),
    );
    if (answeredResults.length < batch.length) {
      throw new Error(`Sync stopped at index=${answeredResults.length}`);
    }
  }

  async function releaseSyncedItems(): Promise<void> {
    const syncedItems = getBatch('synced');
    const kinds = new Set(syncedItems.map(item => item.kind));
    const filters: QueryFilters = {
      predicate: query =>
        query.meta?.writeKinds?.some(kind => kinds.has(kind)) ?? false,
    };
    // A fetch that started before the sync could return data without these items.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
    const staleQuery = queryClient
      .getQueryCache()
      .findAll({ ...filters, type: 'active' })
      .find(({ state }) => state.isInvalidated && !isFinalError(state.error));
    if (staleQuery || signal.aborted) {
      throw new Error(`queryHash=${staleQuery?.queryHash} was not refetched`);
    }
    await itemStore.removeItems(syncedItems.map(item => item.body.localId));
  }

  async function runReleaseLoop(): Promise<void> {
    isReleasing = true;
    while (getBatch('synced').length > 0 && !signal.aborted) {
      await waitForDuration(REFETCH_DELAY_MS, signal);
      await retryUntilResolved(releaseSyncedItems, signal);
    }
    isReleasing = false;
  }

  async function sendWaitingItems(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      while (getBatch('waiting').length > 0 && !signal.aborted) {
        await sendBatch();
        retryCount = 0;
      }
    } catch {
      if (!signal.aborted) {
        retryTimer = setTimeout(flushQueue, calculateBackoffMs(retryCount++));
      }
    }
    if (!isReleasing) {
      runReleaseLoop();
    }
  }

  async function runFlushLoop(): Promise<void> {
    while (isFlushRequested) {
      isFlushRequested = false;
      await sendWaitingItems();
    }
    runningFlush = null;
  }

  function flushQueue(): Promise<void> {
    isFlushRequested = true;
    runningFlush ??= runFlushLoop();
    return runningFlush;
  }

  return flushQueue;
}

/** A final refusal of the whole request becomes the result of each of its items. */
async function postItems(
  api: ApiClient,
  items: Schemas['SyncItem'][],
): Promise<Schemas['SyncResult'][]> {
  try {
    return (await api.post('/sync', { body: { items } })).results;
  } catch (error) {
    if (!isFinalError(error) || error.status === 401) {
      throw error;
    }
    const { status, code, message, details, fields } = error;
    return items.map(() => ({
      status,
      record: null,
      error: { code, message, details, fields },
    }));
  }
}

function isRetryableResult({ status, error }: Schemas['SyncResult']): boolean {
  return error ? new ApiError(status, error).isRetryable : false;
}

function isFinalError(error: unknown): error is ApiError & { status: number } {
  return error instanceof ApiError && !error.isRetryable;
}
