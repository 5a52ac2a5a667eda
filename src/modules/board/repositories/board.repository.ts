import { queryOptions, skipToken } from '@tanstack/react-query';

import type { AppServices } from '../../../core';
import type { BoardSnapshot, LivePositions } from '../board.interface';

const MIN_POLL_INTERVAL_MS = 5_000;
const REFETCH_GAP_PER_VEHICLE_MS = 10;

/** The cost of a snapshot grows with the fleet, so a larger fleet is refetched less often. */
export function getRefetchGapMs(snapshot: BoardSnapshot | undefined): number {
  return (snapshot?.vehicles.length ?? 0) * REFETCH_GAP_PER_VEHICLE_MS;
}

export function buildBoardQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: ['board', 'snapshot'],
    queryFn: () => api.get('/board'),
    staleTime: 0,
    refetchInterval: query =>
      Math.max(getRefetchGapMs(query.state.data), MIN_POLL_INTERVAL_MS),
  });
}

/** Has no request. Writing positions into the snapshot would restart its poll timer each time. */
export const LIVE_POSITIONS_QUERY = queryOptions<LivePositions>({
  queryKey: ['board', 'positions'],
  queryFn: skipToken,
  refetchInterval: false,
  structuralSharing: false,
});
