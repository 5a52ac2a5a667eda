import { useNowMs } from '../../../core';
import { useFormatters } from '../../../shared';
import { toDay, type Day } from '../utils/day.util';

export function useCurrentDay(): Day {
  return toDay(useFormatters().toAgencyTime(useNowMs(60_000)));
}
