import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  FilterChips,
  IconButton,
  NoResults,
  PagedList,
  Screen,
  useFormatters,
} from '../../../../shared';
import { DatePickerSheet } from '../../components/date-picker-sheet.component';
import { DayTiles } from '../../components/day-tiles.component';
import { ShiftRow } from '../../components/shift-row.component';
import { useShiftsViewModel } from './shifts.view-model';

export function ShiftsScreen(): ReactElement {
  const { t } = useTranslation(['planner', 'shift']);
  const format = useFormatters();
  const viewModel = useShiftsViewModel();
  const { day, status, flaggedCount, search } = viewModel;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const emptyState = status ? (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('planShift'),
        icon: 'add',
        onPress: viewModel.openPlanner,
      }}
    />
  );

  return (
    <Screen
      title={t('tab')}
      subtitle={format.formatDate(day)}
      search={search}
      searchPlaceholder={t('list.search')}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label={t('pickers.date')}
            onPress={() => setIsCalendarOpen(true)}
          />
          <IconButton
            icon="add"
            variant="tinted"
            label={t('planShift')}
            onPress={viewModel.openPlanner}
          />
        </>
      }
    >
      <PagedList
        query={viewModel.query}
        onRefresh={viewModel.refreshDay}
        getKey={shift => shift.id}
        renderRow={shift => <ShiftRow shift={shift} listDay={day} />}
        empty={search.text ? <NoResults /> : emptyState}
        header={
          <>
            <DayTiles
              role="radio"
              days={viewModel.weekDays}
              selectedDays={[day]}
              onPress={viewModel.selectDay}
            />
            <FilterChips
              options={[
                {
                  value: 'all',
                  label: t('list.all'),
                  count: viewModel.totalCount,
                },
                ...viewModel.statusCounts.map(({ value, count }) => ({
                  value,
                  label: t(`shift:status.${value}`),
                  count,
                })),
              ]}
              value={status ?? 'all'}
              onChange={value =>
                viewModel.selectStatus(value === 'all' ? undefined : value)
              }
            />
            {flaggedCount > 0 && (
              <Banner
                icon="flag"
                text={t('list.flaggedCount', { count: flaggedCount })}
                onPress={viewModel.openFlaggedShifts}
              />
            )}
          </>
        }
      />
      <DatePickerSheet
        isOpen={isCalendarOpen}
        value={day}
        onChange={viewModel.selectDay}
        onClose={() => setIsCalendarOpen(false)}
      />
    </Screen>
  );
}
