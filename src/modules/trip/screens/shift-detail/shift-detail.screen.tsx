import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  QueryView,
  Screen,
  ScrollContent,
  SectionHeader,
  useFormatters,
} from '../../../../shared';
import { isShiftOpen, ShiftHeaderCard, ShiftStatusChip } from '../../../shift';
import { TripTimelineItem } from '../../components/trip-timeline-item.component';
import { useShiftDetailViewModel } from './shift-detail.view-model';

export function ShiftDetailScreen(): ReactElement {
  const { t } = useTranslation(['trip', 'shift']);
  const format = useFormatters();
  const { query, findEstimate, refreshShift, openTrip, openSummary } =
    useShiftDetailViewModel();
  return (
    <Screen
      title={t('detail.title')}
      subtitle={query.data && format.formatDate(query.data.plannedStart)}
      actions={query.data && <ShiftStatusChip status={query.data.status} />}
    >
      <QueryView query={query} skeletonCardHeight={64}>
        {shift => (
          <ScrollContent onRefresh={refreshShift}>
            <ShiftHeaderCard shift={shift} />
            <SectionHeader
              title={t('shift:tripCount', { count: shift.trips.length })}
              action={
                shift.actualStart && !isShiftOpen(shift)
                  ? { label: t('detail.summary'), onPress: openSummary }
                  : undefined
              }
            />
            <Column gap={0}>
              {shift.trips.map(trip => (
                <TripTimelineItem
                  key={trip.id}
                  shift={shift}
                  trip={trip}
                  estimate={findEstimate(trip.id)}
                  onPress={openTrip && (() => openTrip(trip.id))}
                />
              ))}
            </Column>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
