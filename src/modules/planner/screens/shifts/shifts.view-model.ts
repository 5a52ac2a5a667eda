import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import { useServices, type Schemas } from '../../../../core';
import {
  openTab,
  useAppNavigation,
  useScreenParams,
  useSearch,
} from '../../../../shared';
import { useCurrentDay } from '../../hooks/current-day.hook';
import {
  buildDayShiftsQuery,
  buildShiftCountsQuery,
} from '../../repositories/planner.repository';
import { addDays, listAlignedWeekDays, type Day } from '../../utils/day.util';

type Status = Schemas['ShiftStatus'];

const STATUSES: Status[] = [
  'active',
  'assigned',
  'missed',
  'completed',
  'cancelled',
];

export function useShiftsViewModel() {
  const services = useServices();
  const navigation = useAppNavigation();
  const today = useCurrentDay();
  // The day and status are route parameters so that the planner can show what it has saved.
  const params = useScreenParams<'Shifts'>();
  const { day = today, status } = params ?? {};
  const search = useSearch();

  const query = useInfiniteQuery(
    buildDayShiftsQuery(services, { date: day, search: search.text, status }),
  );
  const { data: counts, refetch: refetchCounts } = useQuery({
    ...buildShiftCountsQuery(services, { date: day, search: search.text }),
    placeholderData: keepPreviousData,
  });

  return {
    query,
    day,
    weekDays: listAlignedWeekDays(day, addDays(today, -1)),
    status,
    statusCounts: STATUSES.map(value => ({ value, count: counts?.[value] })),
    totalCount:
      counts && STATUSES.reduce((sum, value) => sum + counts[value], 0),
    flaggedCount: counts?.flagged ?? 0,
    search,
    refreshDay: () => Promise.all([query.refetch(), refetchCounts()]),
    // Today is stored as no day, so that the tab follows the date past midnight.
    selectDay: (newDay: Day) =>
      openTab(navigation, 'Shifts', {
        day: newDay === today ? undefined : newDay,
        status,
      }),
    selectStatus: (newStatus?: Status) =>
      openTab(navigation, 'Shifts', { ...params, status: newStatus }),
    openPlanner: () => navigation.navigate('ShiftPlanner', { day }),
    openFlaggedShifts: () => navigation.navigate('FlaggedShifts'),
  };
}
