import type { KeyValueStorage } from '../../platform';
import { readJsonEntries } from '../storage.util';
import type { QueueItem } from './queue.interface';

/**
 * One user's queue on disk, with a copy in memory.
 *
 * Each item has its own key. redux-persist would keep all items in one value, which Android caps
 * near 2 MB, and would overwrite that value after one failed read.
 */
export interface ItemStore {
  getItems(): QueueItem[];
  /** Saves the items that `buildItems` returns. Changes run one at a time, in call order. */
  saveItems(buildItems: () => QueueItem[]): Promise<QueueItem[]>;
  removeItems(localIds: string[]): Promise<void>;
}

function sortBySequence(items: Iterable<QueueItem>): QueueItem[] {
  return [...items].sort((first, second) => first.sequence - second.sequence);
}

export async function openItemStore(
  storage: KeyValueStorage,
  userId: string,
  onChange: (items: QueueItem[]) => void,
): Promise<ItemStore> {
  const prefix = `queue/v1/${userId}/`;
  const itemsByKey = new Map(await readJsonEntries<QueueItem>(storage, prefix));
  let items = sortBySequence(itemsByKey.values());
  let lastChange: Promise<unknown> = Promise.resolve();
  onChange(items);

  function runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = lastChange.then(change);
    lastChange = result.catch(() => undefined);
    return result;
  }

  function publishItems(): void {
    items = sortBySequence(itemsByKey.values());
    onChange(items);
  }

  async function writeItem(item: QueueItem): Promise<void> {
    const key = prefix + item.body.localId;
    await storage.setItem(key, JSON.stringify(item));
    itemsByKey.set(key, item);
  }

  return {
    getItems: () => items,
    saveItems: buildItems =>
      runChange(async () => {
        const changedItems = buildItems();
        const writes = changedItems.map(writeItem);
        await Promise.allSettled(writes);
        if (writes.length > 0) {
          publishItems();
        }
        await Promise.all(writes);
        return changedItems;
      }),
    removeItems: localIds =>
      runChange(async () => {
        const keys = localIds.map(localId => prefix + localId);
        await storage.removeMany(keys);
        keys.forEach(key => itemsByKey.delete(key));
        publishItems();
      }),
  };
}
