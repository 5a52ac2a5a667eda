import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppSelector, useNowMs, useServerConfig } from '../../../core';
import {
  AppText,
  Icon,
  SIZE,
  SPACING,
  Touchable,
  useFormatters,
} from '../../../shared';
import {
  DirectionCard,
  getHoldUntil,
  GuidanceCard,
  selectCurrentStopIndex,
  selectGpsStatus,
  useDirection,
  useIsBusMoving,
  useLocationAccess,
  type TripRoute,
} from '../../guidance';
import { classifyDelay } from '../../trip';

/** A moving bus sees a turn this near instead of the stop that it is leaving. */
const URGENT_MANEUVER_M = 100;

function ArrivalCard({
  route,
  stopIndex,
}: {
  route: TripRoute;
  stopIndex: number;
}): ReactElement | null {
  const { t } = useTranslation('driving');
  const format = useFormatters();
  const config = useServerConfig();
  const nowMs = useNowMs(5_000);
  const stop = route.stops[stopIndex];
  if (stop === undefined) {
    return null;
  }

  const holdUntilMs = getHoldUntil(
    route.stops,
    stopIndex,
    nowMs,
    config.onTimeEarlySec,
  );
  if (holdUntilMs !== null) {
    return (
      <GuidanceCard
        color="warningSolid"
        graphic={<Icon name="hand-left" color="white" size={42} />}
        title={t('arrival.hold', { time: format.formatTime(holdUntilMs) })}
        text={t('arrival.holdReason', { stop: format.formatName(stop) })}
      />
    );
  }
  const arrivedAtMs = stop.arrivedAtMs ?? nowMs;
  const delaySec = (arrivedAtMs - stop.plannedAtMs) / 1000;
  return (
    <GuidanceCard
      color="successSolid"
      graphic={<Icon name="checkmark-circle" color="white" size={48} />}
      title={format.formatName(stop)}
      text={t(`arrival.${classifyDelay(delaySec, config)}`, {
        time: format.formatTime(arrivedAtMs),
        duration: format.formatDuration(Math.abs(delaySec)),
      })}
    />
  );
}

function LocationOffCard(): ReactElement {
  const { t } = useTranslation('guidance');
  const { actionLabel, requestAccess } = useLocationAccess();
  return (
    <GuidanceCard
      color="neutralSolid"
      graphic={<Icon name="location-outline" color="white" size={42} />}
      title={t('access.title')}
      text={t('access.message')}
      footer={
        <Touchable onPress={requestAccess} style={styles.action}>
          <Icon name="settings-outline" color="white" />
          <AppText variant="subheading" weight="semibold" color="white">
            {actionLabel}
          </AppText>
        </Touchable>
      }
    />
  );
}

/** The top card of a running trip: the stop just reached, a location problem, or the next direction. */
export function StatusCard({ route }: { route: TripRoute }): ReactElement {
  const { t } = useTranslation('driving');
  const { isLocationOff } = useLocationAccess();
  const gpsStatus = useAppSelector(selectGpsStatus);
  const stopIndex = useAppSelector(state =>
    selectCurrentStopIndex(state, route.geometry),
  );
  const direction = useDirection(route);
  const isDirectionUrgent =
    useIsBusMoving() &&
    (direction.kind === 'returnToRoute' ||
      (direction.kind === 'maneuver' &&
        direction.distanceM <= URGENT_MANEUVER_M));

  if (stopIndex !== null && !isDirectionUrgent) {
    return <ArrivalCard route={route} stopIndex={stopIndex} />;
  }
  if (isLocationOff) {
    return <LocationOffCard />;
  }
  if (gpsStatus !== 'active') {
    const isLost = gpsStatus === 'lost';
    return (
      <GuidanceCard
        color={isLost ? 'warningSolid' : 'navy'}
        graphic={<Icon name="locate-outline" color="white" size={42} />}
        title={t(isLost ? 'gps.lost' : 'gps.searching')}
        text={isLost ? t('gps.message') : undefined}
      />
    );
  }
  return <DirectionCard direction={direction} stops={route.stops} />;
}

const styles = StyleSheet.create({
  action: {
    minHeight: SIZE.tripTouch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
