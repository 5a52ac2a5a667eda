import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppSelector, useServerConfig } from '../../../../core';
import {
  AppText,
  Column,
  RADIUS,
  Row,
  SPACING,
  Statistic,
  TONE_COLORS,
  useFormatters,
  useTheme,
} from '../../../../shared';
import { selectLastFix, selectProgress, useDirection } from '../../../guidance';
import { classifyDelay, PUNCTUALITY_TONES } from '../../../trip';
import type { StopPanelProps } from '../../driving.interface';
import { useStopEstimator } from '../../hooks/estimate.hook';

function DelayTile({ delaySec }: { delaySec: number }): ReactElement {
  const { t } = useTranslation('driving');
  const { colors } = useTheme();
  const punctuality = classifyDelay(delaySec, useServerConfig());
  const { foreground, background } =
    TONE_COLORS[PUNCTUALITY_TONES[punctuality]];
  const minutes = Math.round(delaySec / 60);
  const sign = minutes > 0 ? '+' : '−';
  const duration = useFormatters().formatDuration(Math.abs(minutes) * 60);
  return (
    <Column
      accessible
      align="center"
      gap={0}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <AppText variant="barTitle" color={foreground} numberOfLines={1}>
        {minutes === 0 ? duration : `${sign}${duration}`}
      </AppText>
      <AppText variant="chip" color={foreground}>
        {t(`punctuality.${punctuality}`)}
      </AppText>
    </Column>
  );
}

/** The only part of the panel that re-renders on a fix. */
export function NextStopStatistics({
  details,
  stop,
  stopIndex,
}: Omit<StopPanelProps, 'actions'>): ReactElement {
  const { shift, trip, route } = details;
  const { t } = useTranslation('driving');
  const format = useFormatters();
  const hasFix = useAppSelector(state => selectLastFix(state) !== null);
  const progress = useAppSelector(selectProgress);
  const direction = useDirection(route);
  const estimate = useStopEstimator(details)(stopIndex);
  const distanceM =
    direction.kind === 'headToStop'
      ? direction.distanceM
      : Math.abs(stop.distanceM - progress.distanceM);
  const isDistanceKnown = hasFix && direction.kind !== 'returnToRoute';

  return (
    <Row gap={SPACING.sm}>
      <Statistic
        value={isDistanceKnown ? format.formatDistance(distanceM) : '—'}
        label={t('nextStop.distance')}
      />
      <Statistic
        value={format.formatTime(estimate?.estimatedAtMs ?? stop.plannedAtMs)}
        label={t('nextStop.arrival')}
      />
      <Statistic
        value={`${trip.load}/${shift.vehicle.capacity}`}
        label={t('nextStop.onBoard')}
        color={trip.load > shift.vehicle.capacity ? 'danger' : 'text'}
      />
      <DelayTile delaySec={estimate?.delaySec ?? trip.delaySec} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 72,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.card - 2,
  },
});
