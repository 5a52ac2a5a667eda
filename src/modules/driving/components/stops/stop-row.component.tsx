import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Column,
  createStyles,
  Icon,
  RADIUS,
  SPACING,
  StatusChip,
  Touchable,
  useFormatters,
} from '../../../../shared';
import type { StopEstimate, TripStop } from '../../../guidance';
import { DelayChip, type StopCounts } from '../../../trip';

export type StopStatus = 'arrived' | 'skipped' | 'next' | 'ahead';

interface StopRowProps {
  stop: TripStop;
  status: StopStatus;
  counts: StopCounts;
  estimate: StopEstimate | null;
  isFirst: boolean;
  isLast: boolean;
  onPress?(): void;
  /** Shown under the row while it is expanded. */
  children?: ReactNode;
}

export function StopRow({
  stop,
  status,
  counts,
  estimate,
  isFirst,
  isLast,
  onPress,
  children,
}: StopRowProps): ReactElement {
  const { t } = useTranslation('driving');
  const styles = useStyles();
  const format = useFormatters();
  const timeMs = stop.arrivedAtMs ?? estimate?.estimatedAtMs;
  const isPassed = status === 'arrived' || status === 'skipped';

  return (
    <View>
      <Touchable
        role={onPress ? 'button' : 'listitem'}
        aria-expanded={onPress && Boolean(children)}
        disabled={!onPress}
        onPress={onPress}
        style={styles.row}
      >
        <Column align="center" gap={0} style={styles.rail}>
          <View
            style={[
              styles.track,
              (isPassed || status === 'next') && styles.passedTrack,
              isFirst && styles.hidden,
            ]}
          />
          <View style={[styles.ahead, styles[status]]}>
            {status === 'arrived' && (
              <Icon name="checkmark" color="white" size={15} />
            )}
          </View>
          <View
            style={[
              styles.track,
              isPassed && styles.passedTrack,
              isLast && styles.hidden,
            ]}
          />
        </Column>
        <Column flex={1} gap={0} style={styles.text}>
          <AppText
            variant="title"
            color={status === 'skipped' ? 'secondary' : 'text'}
            numberOfLines={2}
          >
            {format.formatName(stop)}
          </AppText>
          <AppText variant="metadata" color="secondary">
            {format.joinParts(
              status === 'next' && t('stops.next'),
              t('stops.planned', { time: format.formatTime(stop.plannedAtMs) }),
              counts.boarded + counts.alighted > 0 && t('stops.counts', counts),
            )}
          </AppText>
        </Column>
        {status === 'skipped' && (
          <StatusChip tone="neutral" label={t('stops.skipped')} />
        )}
        {timeMs !== undefined && (
          <Column align="flex-end" gap={0} style={styles.text}>
            <AppText variant="title">{format.formatTime(timeMs)}</AppText>
            <DelayChip delaySec={(timeMs - stop.plannedAtMs) / 1000} />
          </Column>
        )}
      </Touchable>
      {children ? <Column style={styles.details}>{children}</Column> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  rail: { width: 24, alignSelf: 'stretch' },
  track: { flex: 1, width: 3, backgroundColor: colors.routeLine },
  passedTrack: { backgroundColor: colors.border },
  hidden: { opacity: 0 },
  ahead: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.routeLine,
  },
  next: { width: 24, height: 24, borderWidth: 7 },
  arrived: {
    width: 22,
    height: 22,
    borderWidth: 0,
    backgroundColor: colors.successSolid,
  },
  skipped: { borderColor: colors.routeLineDriven },
  text: { paddingVertical: SPACING.sm },
  details: { paddingVertical: SPACING.sm },
}));
