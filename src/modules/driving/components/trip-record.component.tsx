import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser, useServerConfig } from '../../../core';
import {
  Banner,
  Button,
  Card,
  createStyles,
  openTab,
  RouteBadge,
  Row,
  Screen,
  ScrollContent,
  SPACING,
  Statistic,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import { findOpenTrip, summarizeTrips } from '../../trip';
import type { TripDetails } from '../driving.interface';
import { FaresRow } from './fares-row.component';
import { PlannedRouteOverlay } from './map/route-overlay.component';
import { TripMap } from './map/trip-map.component';
import { StopList } from './stops/stop-list.component';

/** What the driver of an active shift does after this trip. */
function NextStep({ shift }: Pick<TripDetails, 'shift'>): ReactElement {
  const { t } = useTranslation('driving');
  const navigation = useAppNavigation();
  const openTrip = findOpenTrip(shift);
  return openTrip ? (
    <Button
      label={t('departure.openTrip', { seq: openTrip.seq })}
      onPress={() =>
        navigation.setParams({ shiftId: shift.id, tripId: openTrip.id })
      }
    />
  ) : (
    <>
      <Banner icon="flag" tone="success" text={t('record.lastTrip')} />
      <Button
        label={t('record.openToday')}
        onPress={() => openTab(navigation, 'Today')}
      />
    </>
  );
}

interface TripRecordProps {
  details: TripDetails;
  onRefresh(): Promise<unknown>;
}

/** The read-only view of a finished trip, or of any trip for a dispatcher. */
export function TripRecord({
  details,
  onRefresh,
}: TripRecordProps): ReactElement {
  const { shift, trip, route } = details;
  const { t } = useTranslation('driving');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const format = useFormatters();
  const { passengerCount, onTimePercent } = summarizeTrips(
    [trip],
    useServerConfig(),
  );
  const isOwnActiveShift =
    useCurrentUser().id === shift.driverId && shift.status === 'active';
  const arrivalCount = route.stops.filter(
    stop => stop.arrivedAtMs !== null,
  ).length;
  const start = trip.actualStart ?? trip.plannedStart;

  return (
    <Screen
      title={t('tripNumber', { seq: trip.seq, total: shift.trips.length })}
      subtitle={format.joinParts(
        format.formatDay(start),
        format.formatTimeRange(start, trip.actualEnd ?? trip.plannedEnd),
      )}
      actions={<RouteBadge route={route.version.route} />}
      footer={isOwnActiveShift && <NextStep shift={shift} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        {trip.status === 'cancelled' && (
          <Banner
            icon="close-circle"
            tone="neutral"
            text={t('record.cancelled')}
          />
        )}
        <Card style={styles.map}>
          <TripMap
            line={route.geometry.line}
            cameraMode="overview"
            isInteractive={false}
          >
            <PlannedRouteOverlay route={route} />
          </TripMap>
        </Card>
        {trip.actualStart && (
          <>
            <Card>
              <Row align="flex-start">
                <Statistic
                  value={passengerCount}
                  label={t('record.passengers')}
                />
                <Statistic
                  value={onTimePercent === null ? '—' : `${onTimePercent}%`}
                  label={t('record.onTime')}
                />
                <Statistic
                  value={`${arrivalCount}/${route.stops.length}`}
                  label={t('record.stopsServed')}
                />
              </Row>
            </Card>
            <FaresRow
              trip={trip}
              onPress={() =>
                navigation.navigate('Fares', {
                  shiftId: shift.id,
                  tripId: trip.id,
                })
              }
            />
          </>
        )}
        <Card style={styles.stops}>
          <StopList details={details} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  map: { height: 220 },
  stops: { paddingVertical: SPACING.xs },
}));
