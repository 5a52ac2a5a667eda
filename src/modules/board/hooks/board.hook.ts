import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useNowMs, useServerConfig, useServices } from '../../../core';
import type { QueryState } from '../../../shared';
import type { BoardEntry, BoardSnapshot } from '../board.interface';
import {
  buildBoardQuery,
  LIVE_POSITIONS_QUERY,
} from '../repositories/board.repository';
import { createEntrySelector } from '../utils/entries.util';

const MAX_SNAPSHOT_AGE_MS = 30_000;

export interface Board extends BoardSnapshot {
  entries: BoardEntry[];
  /** The server's time of the snapshot. */
  updatedAtMs: number;
}

/** The snapshot with live positions applied. A screen out of view receives no updates. */
export function useBoard(): QueryState<Board> {
  const services = useServices();
  const config = useServerConfig();
  const subscribed = useIsFocused();
  const {
    data: snapshot,
    dataUpdatedAt,
    error,
    refetch,
  } = useQuery({ ...buildBoardQuery(services), subscribed });
  const { data: positions } = useQuery({ ...LIVE_POSITIONS_QUERY, subscribed });
  const [selectEntries] = useState(createEntrySelector);
  const updatedAtMs = services.clock.toServerMs(dataUpdatedAt);
  // The dispatcher's own lost connection must not turn every bus into "No signal".
  const nowMs = Math.min(useNowMs(), updatedAtMs + MAX_SNAPSHOT_AGE_MS);

  const data = useMemo(
    () =>
      snapshot && {
        ...snapshot,
        updatedAtMs,
        entries: selectEntries(snapshot, positions ?? {}, nowMs, config),
      },
    [snapshot, updatedAtMs, selectEntries, positions, nowMs, config],
  );
  return { data, error, refetch };
}
