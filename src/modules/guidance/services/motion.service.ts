import type { AppServices } from '../../../core';
import type { LocationFix } from '../../../platform';
import { selectIsBusMoving, selectLastFix } from '../store/guidance.selector';

export function isBusMoving({ store }: AppServices): boolean {
  return selectIsBusMoving(store.getState());
}

/** Null outside a shift, without the permission, and once GPS is lost. */
export function getLastFix({ store }: AppServices): LocationFix | null {
  return selectLastFix(store.getState());
}
