import { useQuery } from '@tanstack/react-query';

import {
  selectIsOnline,
  useAppSelector,
  useNowMs,
  useServices,
} from '../../../core';
import { buildStaffTokenQuery } from '../repositories/profile.repository';

const TICK_INTERVAL_MS = 1_000;

type StaffTokenState =
  | { status: 'loading' }
  | {
      status: 'unavailable';
      isOffline: boolean;
      error: unknown;
      isRetrying: boolean;
      retryFetch(): void;
    }
  | {
      status: 'valid';
      token: string;
      remainingSec: number;
      remainingFraction: number;
    };

export function useStaffToken(): StaffTokenState {
  const services = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const nowMs = useNowMs(TICK_INTERVAL_MS);
  const { data, error, isFetching, refetch } = useQuery(
    buildStaffTokenQuery(services),
  );
  if (error || !isOnline) {
    return {
      status: 'unavailable',
      isOffline: !isOnline,
      error,
      isRetrying: isFetching,
      retryFetch: refetch,
    };
  }
  // A token that would expire before the next tick is withdrawn on this one.
  if (!data || nowMs + TICK_INTERVAL_MS >= Date.parse(data.expiresAt)) {
    return { status: 'loading' };
  }
  const remainingSec = Math.min(
    Math.max((Date.parse(data.refreshAt) - nowMs) / 1000, 0),
    data.refreshIntervalSec,
  );
  return {
    status: 'valid',
    token: data.token,
    remainingSec: Math.round(remainingSec),
    remainingFraction: remainingSec / data.refreshIntervalSec,
  };
}
