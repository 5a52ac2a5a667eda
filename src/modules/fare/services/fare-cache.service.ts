import { observeQuery, type SessionTask } from '../../../core';
import type { Unsubscribe } from '../../../platform';
import { getCurrentShift, subscribeToCurrentShift } from '../../shift';
import { buildShiftFaresQuery } from '../repositories/fare.repository';

/** Keeps the current shift's fares cached, so that its totals are right offline. */
export const startFareCache: SessionTask = services => {
  let shiftId: string | undefined;
  let stopObserving: Unsubscribe | undefined;

  function followCurrentShift(): void {
    const currentShiftId = getCurrentShift(services)?.id;
    if (currentShiftId !== undefined && currentShiftId !== shiftId) {
      shiftId = currentShiftId;
      stopObserving?.();
      stopObserving = observeQuery(
        services.queryClient,
        buildShiftFaresQuery(services, shiftId),
      );
    }
  }

  const unsubscribe = subscribeToCurrentShift(services, followCurrentShift);
  return () => {
    unsubscribe();
    stopObserving?.();
  };
};
