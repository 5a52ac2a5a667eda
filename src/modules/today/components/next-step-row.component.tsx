import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNowMs } from '../../../core';
import { IconCircle, ListRow, useFormatters } from '../../../shared';
import type { Shift, Trip } from '../../shift';
import {
  DelayChip,
  findNextStopEvent,
  findOpenTrip,
  getTripStops,
  useTripPrediction,
} from '../../trip';

function NextStopRow({
  shift,
  trip,
}: {
  shift: Shift;
  trip: Trip;
}): ReactElement {
  const { t } = useTranslation('today');
  const format = useFormatters();
  const nowMs = useNowMs();
  const prediction = useTripPrediction(trip.id);
  const stops = getTripStops(shift, trip);
  const event = findNextStopEvent(trip);
  const stop = stops.find(({ id }) => id === event?.stopId) ?? stops.at(-1);

  let { delaySec } = trip;
  let subtitle: string = t('step.lastStopReached');
  if (event) {
    const plannedMs = Date.parse(event.plannedAt);
    delaySec =
      prediction?.stops.find(({ stopId }) => stopId === event.stopId)
        ?.delaySec ?? Math.max(trip.delaySec, (nowMs - plannedMs) / 1000);
    const time = format.formatTime(plannedMs + delaySec * 1000);
    subtitle = format.joinParts(t('step.nextStop'), time);
  }
  return (
    <ListRow
      leading={<IconCircle icon="location" />}
      title={stop ? format.formatName(stop) : ''}
      subtitle={subtitle}
      trailing={<DelayChip delaySec={delaySec} />}
    />
  );
}

interface NextStepRowProps {
  shift: Shift;
  onPress(): void;
}

/** Where the driver must be next: the first stop of the coming trip, or the next stop. */
export function NextStepRow({
  shift,
  onPress,
}: NextStepRowProps): ReactElement {
  const { t } = useTranslation('today');
  const format = useFormatters();
  const trip = findOpenTrip(shift);
  if (!trip) {
    return (
      <ListRow
        leading={<IconCircle icon="checkmark-done" tone="success" />}
        title={t('step.allTripsDone')}
        subtitle={t('step.allTripsDoneHint')}
        onPress={onPress}
      />
    );
  }
  if (trip.status === 'running') {
    return <NextStopRow shift={shift} trip={trip} />;
  }
  const [firstStop] = getTripStops(shift, trip);
  return (
    <ListRow
      leading={<IconCircle icon="flag" />}
      title={format.formatName(firstStop ?? shift.route)}
      subtitle={t(trip.seq === 1 ? 'step.firstTrip' : 'step.nextTrip', {
        time: format.formatTime(trip.plannedStart),
      })}
      onPress={onPress}
    />
  );
}
