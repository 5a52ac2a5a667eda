import { selectUnsentItems, useAppSelector } from '../../../../core';
import {
  useAppNavigation,
  useScreenParams,
  type QueryState,
} from '../../../../shared';
import { useShiftFares, type FareView } from '../../../fare';
import { useShift, type Shift } from '../../../shift';

interface ShiftSummaryViewModel {
  query: QueryState<Shift>;
  faresQuery: QueryState<FareView[]>;
  /** An item that was recorded during the shift is waiting or refused. */
  hasUnsentItems: boolean;
  openQueue(): void;
  openDetail(): void;
  closeSummary(): void;
}

export function useShiftSummaryViewModel(): ShiftSummaryViewModel {
  const { shiftId } = useScreenParams<'ShiftSummary'>();
  const navigation = useAppNavigation();
  const query = useShift(shiftId);
  const { actualStart, actualEnd, endSource } = query.data ?? {};
  const startMs = actualStart ? Date.parse(actualStart) : Infinity;
  // A driver who was offline kept recording after a dispatcher or the job ended the shift.
  const endMs =
    actualEnd && endSource === 'driver' ? Date.parse(actualEnd) : Infinity;
  const hasUnsentItems = useAppSelector(selectUnsentItems).some(({ body }) => {
    const recordedMs = Date.parse(body.recordedAt);
    return recordedMs >= startMs && recordedMs <= endMs;
  });
  return {
    query,
    faresQuery: useShiftFares(shiftId),
    hasUnsentItems,
    openQueue: () => navigation.navigate('Queue'),
    openDetail: () =>
      navigation.navigate('ShiftDetail', { shiftId }, { pop: true }),
    closeSummary: navigation.goBack,
  };
}
