import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';

import {
  CURSOR_PAGING,
  type AppServices,
  type QueryMeta,
  type Schemas,
} from '../../../core';
import type { Day } from '../utils/day.util';

export type ShiftPreview = Schemas['ShiftPreviewResponse'];

interface DayFilter {
  date: Day;
  search: string;
}

/** The prefix of every query that shows shifts. */
export const SHIFTS_KEY = ['shifts'] as const;

const SHIFT_META: QueryMeta = { events: ['shift:updated'] };

export function buildDayShiftsQuery(
  { api }: AppServices,
  filter: DayFilter & { status?: Schemas['ShiftStatus'] },
) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...SHIFTS_KEY, 'day', filter],
    queryFn: ({ pageParam }) =>
      api.get('/shifts', { query: { ...filter, cursor: pageParam } }),
    meta: SHIFT_META,
  });
}

export function buildShiftCountsQuery({ api }: AppServices, filter: DayFilter) {
  return queryOptions({
    queryKey: [...SHIFTS_KEY, 'counts', filter],
    queryFn: () => api.get('/shift-counts', { query: filter }),
    meta: SHIFT_META,
  });
}

export function buildFlaggedShiftsQuery({ api }: AppServices) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...SHIFTS_KEY, 'flagged'],
    queryFn: ({ pageParam }) =>
      api.get('/flagged-shifts', { query: { cursor: pageParam } }),
    meta: SHIFT_META,
  });
}

export function buildPreviewQuery(
  { api }: AppServices,
  body: Schemas['ShiftPreviewRequest'] | undefined,
) {
  return queryOptions({
    queryKey: [...SHIFTS_KEY, 'preview', body],
    queryFn: body ? () => api.post('/shift-previews', { body }) : skipToken,
    gcTime: 0,
    meta: SHIFT_META,
  });
}
