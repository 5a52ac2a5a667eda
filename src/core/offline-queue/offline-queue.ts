import { v4 as createUuid } from 'uuid';

import type { KeyValueStorage } from '../../platform';
import type { Clock } from '../clock/clock';
import { openItemStore, type ItemStore } from './item-store';
import { createQueueSender, type SenderDependencies } from './queue-sender';
import type {
  OfflineQueue,
  QueueItem,
  Write,
  WriteKind,
} from './queue.interface';

interface QueueDependencies extends SenderDependencies {
  storage: KeyValueStorage;
  clock: Pick<Clock, 'getNowMs'>;
  onChange(items: QueueItem[]): void;
}

interface UserQueue {
  itemStore: ItemStore;
  flushQueue(): Promise<void>;
}

export function createLocalId(): string {
  return createUuid();
}

export function createOfflineQueue(
  dependencies: QueueDependencies,
): OfflineQueue {
  const { storage, clock, onChange } = dependencies;
  let userQueue: UserQueue | null = null;

  function getUserQueue(): UserQueue {
    if (userQueue === null) {
      throw new Error('The offline queue is not loaded: no user is signed in');
    }
    return userQueue;
  }

  function buildItem(items: QueueItem[], write: Write): QueueItem {
    const body = {
      ...write.body,
      localId: write.body.localId ?? createLocalId(),
      recordedAt:
        write.body.recordedAt ?? new Date(clock.getNowMs()).toISOString(),
    };
    const sequence = (items.at(-1)?.sequence ?? 0) + 1;
    return { ...write, body, sequence, status: 'waiting' } as QueueItem;
  }

  async function saveAndFlush<Kind extends WriteKind>(
    buildChangedItem: (items: QueueItem[]) => QueueItem,
  ): Promise<QueueItem<Kind>> {
    const { itemStore, flushQueue } = getUserQueue();
    const [item] = await itemStore.saveItems(() => [
      buildChangedItem(itemStore.getItems()),
    ]);
    flushQueue();
    return item as unknown as QueueItem<Kind>;
  }

  const findItem = (
    items: QueueItem[],
    localId: string | undefined,
  ): QueueItem | undefined => items.find(item => item.body.localId === localId);

  return {
    enqueueWrite: write =>
      saveAndFlush(
        items =>
          findItem(items, write.body.localId) ??
          buildItem(items, write as unknown as Write),
      ),
    mergeWrite: (mergeKey, buildWrite) =>
      saveAndFlush(items => {
        const unsentItem = items.find(
          item => item.isMergeable && item.mergeKey === mergeKey,
        );
        const write = buildWrite(
          unsentItem as Parameters<typeof buildWrite>[0],
        ) as unknown as Write;
        const item = buildItem(items, write);
        if (unsentItem) {
          item.sequence = unsentItem.sequence;
          item.body.localId = unsentItem.body.localId;
        }
        return { ...item, mergeKey, isMergeable: true };
      }),
    async retryItem(localId) {
      const { itemStore, flushQueue } = getUserQueue();
      await itemStore.saveItems(() => {
        const item = findItem(itemStore.getItems(), localId);
        return item ? [{ ...item, status: 'waiting', error: undefined }] : [];
      });
      await flushQueue();
    },
    discardItem: localId => getUserQueue().itemStore.removeItems([localId]),
    flushQueue: async () => userQueue?.flushQueue(),
    async loadItems(userId, signal) {
      const itemStore = await openItemStore(storage, userId, items => {
        if (!signal.aborted) {
          onChange(items);
        }
      });
      if (!signal.aborted) {
        const flushQueue = createQueueSender(dependencies, itemStore, signal);
        userQueue = { itemStore, flushQueue };
      }
    },
    unloadItems() {
      userQueue = null;
      onChange([]);
    },
  };
}
