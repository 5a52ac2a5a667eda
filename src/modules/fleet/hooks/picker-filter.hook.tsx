import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, useFormatters } from '../../../shared';
import type { FleetFilter, Period } from '../fleet.interface';

interface PickerFilter {
  filter: FleetFilter;
  /** The props of `PickerSheet` that show and change the filter. */
  sheetProps: {
    searchText: string;
    onSearchTextChange(text: string): void;
    filters: ReactNode;
  };
}

export function usePickerFilter(
  period: Period | undefined,
  isInitiallyFreeOnly = false,
): PickerFilter {
  const { t } = useTranslation('fleet');
  const format = useFormatters();
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState(isInitiallyFreeOnly ? 'free' : 'all');
  const freePeriod = scope === 'free' ? period : undefined;
  const range =
    period && format.formatTimeRange(period.plannedStart, period.plannedEnd);
  return {
    filter: {
      search,
      active: true,
      freeFrom: freePeriod?.plannedStart,
      freeUntil: freePeriod?.plannedEnd,
    },
    sheetProps: {
      searchText: search,
      onSearchTextChange: setSearch,
      filters: range && (
        <FilterChips
          options={[
            { value: 'all', label: t('filters.all') },
            { value: 'free', label: t('filters.free', { range }) },
          ]}
          value={scope}
          onChange={setScope}
        />
      ),
    },
  };
}
