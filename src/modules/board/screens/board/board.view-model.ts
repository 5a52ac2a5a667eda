import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../../core';
import {
  useAppNavigation,
  useFormatters,
  useSearch,
  type FilterOption,
} from '../../../../shared';
import type { BoardEntry } from '../../board.interface';
import { useBoard } from '../../hooks/board.hook';
import { searchEntries, summarizeFleet } from '../../utils/entries.util';
import { groupByRoute, type RouteGroup } from '../../utils/route-spacing.util';

type BoardFilter = 'attention' | 'all' | 'routes';
export type BoardItem = BoardEntry | RouteGroup;

const NO_ENTRIES: BoardEntry[] = [];

export function useBoardViewModel() {
  const { t } = useTranslation('board');
  const navigation = useAppNavigation();
  const format = useFormatters();
  const query = useBoard();
  const [chosenFilter, setChosenFilter] = useState<BoardFilter | null>(null);
  const search = useSearch();

  const { entries = NO_ENTRIES, routes = [], updatedAtMs } = query.data ?? {};
  const summary = summarizeFleet(entries, useServerConfig());
  const attentionEntries = entries.filter(entry => entry.needsAttention);
  const filter =
    chosenFilter ?? (attentionEntries.length > 0 ? 'attention' : 'all');
  const matchingEntries = useMemo(
    () => search.isOpen && searchEntries(entries, search.text),
    [entries, search.isOpen, search.text],
  );

  function listItems(): BoardItem[] {
    if (matchingEntries) {
      return matchingEntries;
    }
    if (filter === 'routes') {
      return groupByRoute(routes, entries);
    }
    return filter === 'attention' ? attentionEntries : entries;
  }

  function getSubtitle(): string | undefined {
    if (updatedAtMs === undefined) {
      return undefined;
    }
    return query.error
      ? t('lastUpdated', { time: format.formatTime(updatedAtMs) })
      : t('live', { count: summary.inServiceCount });
  }

  const filterOptions: FilterOption<BoardFilter>[] = [
    {
      value: 'attention',
      label: t('filters.attention'),
      count: attentionEntries.length,
    },
    { value: 'all', label: t('filters.all'), count: entries.length },
    { value: 'routes', label: t('filters.routes') },
  ];

  return {
    query,
    summary,
    filter,
    filterOptions,
    items: listItems(),
    mapEntries:
      filter === 'attention' && attentionEntries.length > 0
        ? attentionEntries
        : entries,
    subtitle: getSubtitle(),
    search,
    setFilter: (value: BoardFilter) => setChosenFilter(value),
    openFlaggedShifts: () => navigation.navigate('FlaggedShifts'),
    openPlanner: () => navigation.navigate('ShiftPlanner'),
    openMap: useCallback(() => navigation.navigate('FleetMap'), [navigation]),
    openVehicle: useCallback(
      (shiftId: string) => navigation.navigate('BoardVehicle', { shiftId }),
      [navigation],
    ),
  };
}
