import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  createWritesSelector,
  useAppSelector,
  useNowMs,
  useServerConfig,
  useServices,
} from '../../../core';
import { buildAccountKey } from '../../../shared';
import { useCurrentShift } from '../../shift';
import type { DriverDue } from '../dues.interface';
import {
  buildDriverDuesQuery,
  buildRecentAccountsQuery,
} from '../repositories/driver-dues.repository';
import { buildDriverDues, selectQueuedDues } from '../utils/driver-dues.util';

const RECENT_ACCOUNT_COUNT = 6;

const selectFareWrites = createWritesSelector('fare.create', 'fare.void');

/** The driver's own dues and those of the current bus. It needs no connection. */
export function useDriverDues(): DriverDue[] {
  const { data: serverDues } = useQuery(buildDriverDuesQuery(useServices()));
  const writes = useAppSelector(selectFareWrites);
  const shift = useCurrentShift();
  const config = useServerConfig();
  const nowMs = useNowMs();
  return useMemo(
    () =>
      buildDriverDues({
        serverDues: serverDues ?? [],
        writes,
        shift,
        config,
        nowMs,
      }),
    [serverDues, writes, shift, config, nowMs],
  );
}

export function useDuesBadgeCount(): number {
  return useDriverDues().filter(due => due.isOverdue).length;
}

/** The account references that the driver used last, newest first. */
export function useRecentAccounts(): string[] {
  const { data } = useQuery(buildRecentAccountsQuery(useServices()));
  const queuedRefs = selectQueuedDues(useAppSelector(selectFareWrites))
    .map(write => write.body.accountRef ?? '')
    .reverse();
  const refsByKey = new Map(
    [...queuedRefs, ...(data?.accountRefs ?? [])].map(accountRef => [
      buildAccountKey(accountRef),
      accountRef,
    ]),
  );
  return [...refsByKey.values()].slice(0, RECENT_ACCOUNT_COUNT);
}
