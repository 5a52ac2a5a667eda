import type { AppServices } from '../../../core';
import { selectIsBusMoving } from '../store/guidance.selector';

export function isBusMoving({ store }: AppServices): boolean {
  return selectIsBusMoving(store.getState());
}
