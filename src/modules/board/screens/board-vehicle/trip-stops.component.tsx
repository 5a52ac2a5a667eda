import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServerConfig, type Schemas } from '../../../../core';
import {
  AppText,
  Card,
  Column,
  SPACING,
  TONE_COLORS,
  useFormatters,
  useTheme,
} from '../../../../shared';
import { calculateDelaySec, type Trip } from '../../../shift';
import { classifyDelay, PUNCTUALITY_TONES } from '../../../trip';
import type { VehicleStatus } from '../../board.interface';
import { LadderRow } from '../../components/ladder-row.component';

interface TripStopsProps {
  trip: Trip;
  version: Schemas['RouteVersionResponse'];
  prediction: Schemas['TripPrediction'] | null;
  busStatus?: VehicleStatus;
}

/** The trip's stops with their actual, estimated or planned times, and the bus between them. */
export function TripStops({
  trip,
  version,
  prediction,
  busStatus,
}: TripStopsProps): ReactElement {
  const { t } = useTranslation('board');
  const format = useFormatters();
  const config = useServerConfig();
  const { colors } = useTheme();
  const nextStop = version.stops.find(
    stop => stop.id === prediction?.stops[0]?.stopId,
  );
  return (
    <Card style={styles.card}>
      {version.stops.map((stop, index) => {
        const { plannedAt = trip.plannedStart, arrivedAt } =
          trip.stopEvents.find(event => event.stopId === stop.id) ?? {};
        const estimate = prediction?.stops.find(
          ({ stopId }) => stopId === stop.id,
        );
        const time = arrivedAt ?? estimate?.estimatedAt;
        const tone = time
          ? PUNCTUALITY_TONES[
              classifyDelay(calculateDelaySec(plannedAt, time), config)
            ]
          : 'neutral';
        const isPassed = nextStop
          ? stop.seq < nextStop.seq
          : Boolean(arrivedAt);
        return (
          <Fragment key={stop.id}>
            {stop === nextStop && busStatus && (
              <LadderRow color={version.route.color} busStatus={busStatus}>
                <AppText variant="label" style={styles.name}>
                  {prediction?.trafficDelaySec &&
                  prediction.trafficDelaySec >= 60
                    ? t('vehicle.traffic', {
                        duration: format.formatDuration(
                          prediction.trafficDelaySec,
                        ),
                      })
                    : t('vehicle.onTheWay')}
                </AppText>
              </LadderRow>
            )}
            <LadderRow
              color={isPassed ? colors.routeLineDriven : version.route.color}
              isFirst={index === 0}
              isLast={index === version.stops.length - 1}
            >
              <Column flex={1} gap={0}>
                <AppText
                  variant="title"
                  color={isPassed ? 'secondary' : 'text'}
                >
                  {format.formatName(stop)}
                </AppText>
                <AppText variant="metadata" color="secondary">
                  {format.joinParts(
                    t('vehicle.planned', {
                      time: format.formatTime(plannedAt),
                    }),
                    estimate?.isSlow && t('vehicle.slow'),
                  )}
                </AppText>
              </Column>
              {time && (
                <Column gap={0} align="flex-end">
                  <AppText variant="title" color={TONE_COLORS[tone].foreground}>
                    {format.formatTime(time)}
                  </AppText>
                  <AppText variant="metadata" color="secondary">
                    {t(arrivedAt ? 'vehicle.arrived' : 'vehicle.estimated')}
                  </AppText>
                </Column>
              )}
            </LadderRow>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  name: { flex: 1, paddingVertical: SPACING.xs },
});
