import { useAppSelector } from '../../../core';
import { selectIsBusMoving } from '../store/guidance.selector';

export function useIsBusMoving(): boolean {
  return useAppSelector(selectIsBusMoving);
}
