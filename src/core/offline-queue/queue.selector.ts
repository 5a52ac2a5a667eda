import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { AppState } from '../state.interface';
import type { QueueItem, WriteKind } from './queue.interface';

/** What a driver enters by hand, as opposed to starts, ends, arrivals and acknowledgements. */
const ENTERED_KINDS: WriteKind[] = [
  'trip.count',
  'fare.create',
  'report.create',
  'message.send',
];

const selectItems = (state: AppState): QueueItem[] => state.queue.items;

/**
 * Selects the waiting and synced items of `kinds`, in order. The server's data may already
 * contain any of them, so apply them idempotently, by `localId`.
 */
export function createWritesSelector<Kind extends WriteKind>(
  ...kinds: Kind[]
): (state: AppState) => QueueItem<Kind>[] {
  return createSelector(
    [selectItems],
    items =>
      items.filter(
        item => item.status !== 'refused' && kinds.includes(item.kind as Kind),
      ) as unknown as QueueItem<Kind>[],
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
}

/** Every item that the server does not have: waiting or refused. */
export const selectUnsentItems = createSelector([selectItems], items =>
  items.filter(item => item.status !== 'synced'),
);

export const selectRefusedCount = createSelector(
  [selectItems],
  items => items.filter(item => item.status === 'refused').length,
);

export const selectEnteredWaitingCount = createSelector(
  [selectItems],
  items =>
    new Set(
      items
        .filter(
          item =>
            item.status === 'waiting' && ENTERED_KINDS.includes(item.kind),
        )
        .map(item => item.mergeKey ?? item.body.localId),
    ).size,
);
