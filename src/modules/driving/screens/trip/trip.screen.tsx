import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../../core';
import { QueryView, Screen } from '../../../../shared';
import { LiveTrip } from '../../components/live-trip.component';
import { TripRecord } from '../../components/trip-record.component';
import { useTripViewModel } from './trip.view-model';

export function TripScreen(): ReactElement {
  const { t } = useTranslation('driving');
  const query = useTripViewModel();
  const userId = useCurrentUser().id;
  const details = query.data;

  if (details === undefined) {
    return (
      <Screen title={t('title')}>
        <QueryView query={query} skeletonCardHeight={220}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const { shift, trip } = details;
  const isDrivable =
    shift.driverId === userId &&
    (trip.status === 'scheduled' || trip.status === 'running');
  return isDrivable ? (
    <LiveTrip key={trip.id} details={details} />
  ) : (
    <TripRecord details={details} onRefresh={query.refetch} />
  );
}
