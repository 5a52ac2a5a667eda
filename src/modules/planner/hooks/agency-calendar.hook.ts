import { useNowMs, useServerConfig } from '../../../core';
import { useFormatters } from '../../../shared';
import { DAY_MINUTES, toDay, toInstant, type Day } from '../utils/day.util';

interface AgencyCalendar {
  today: Day;
  /** An instant within `day`, for the formatters. */
  getNoon(day: Day): string;
}

export function useAgencyCalendar(): AgencyCalendar {
  const { agencyTimeZone } = useServerConfig();
  const now = useFormatters().toAgencyTime(useNowMs(60_000));
  return {
    today: toDay(now),
    getNoon: day => toInstant(day, DAY_MINUTES / 2, agencyTimeZone),
  };
}
