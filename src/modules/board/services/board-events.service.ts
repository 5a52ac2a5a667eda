import type { SessionTask } from '../../../core';
import {
  buildBoardQuery,
  getRefetchGapMs,
  LIVE_POSITIONS_QUERY,
} from '../repositories/board.repository';
import { mergePositions } from '../utils/position.util';

/** Applies socket events to the Board's queries. */
export const followBoardEvents: SessionTask = services => {
  const { queryClient, realtime } = services;
  const { queryKey } = buildBoardQuery(services);

  // The poll picks up an event that comes too soon after the last snapshot.
  function refetchSnapshot(): void {
    const { data, dataUpdatedAt = 0 } =
      queryClient.getQueryState(queryKey) ?? {};
    if (Date.now() - dataUpdatedAt >= getRefetchGapMs(data)) {
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }

  const subscriptions = [
    realtime.onEvent('board:updated', ({ positions }) =>
      queryClient.setQueryData(LIVE_POSITIONS_QUERY.queryKey, previous =>
        mergePositions(previous ?? {}, positions),
      ),
    ),
    realtime.onEvent('shift:updated', refetchSnapshot),
    realtime.onEvent('report:updated', refetchSnapshot),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
