import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Column,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
  StatusChip,
  TONE_COLORS,
  Touchable,
  useFormatters,
  type Tone,
} from '../../../shared';
import type { Shift, Trip } from '../../shift';
import type { TripEstimate } from '../utils/estimate.util';
import { getTripStops } from '../utils/trip.util';

const MARKER_SIZE = 30;

const STATUS_TONES: Record<Trip['status'], Tone> = {
  scheduled: 'neutral',
  running: 'primary',
  completed: 'success',
  cancelled: 'neutral',
};

interface TripTimelineItemProps {
  shift: Shift;
  trip: Trip;
  estimate: TripEstimate | undefined;
  onPress?(): void;
}

function TripMarker({ trip }: { trip: Trip }): ReactElement {
  const styles = useStyles();
  const { status } = trip;
  const color = TONE_COLORS[STATUS_TONES[status]].foreground;
  return (
    <View style={[styles.marker, styles[status]]}>
      {status === 'completed' || status === 'cancelled' ? (
        <Icon
          name={status === 'completed' ? 'checkmark' : 'close'}
          color={color}
          size={17}
        />
      ) : (
        <AppText
          variant="label"
          color={status === 'running' ? 'onPrimary' : color}
          maxFontSizeMultiplier={1.2}
        >
          {trip.seq}
        </AppText>
      )}
    </View>
  );
}

export function TripTimelineItem({
  shift,
  trip,
  estimate,
  onPress,
}: TripTimelineItemProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('trip');
  const format = useFormatters();
  const lastStop = getTripStops(shift, trip).at(-1);

  function getTimesText(): string | null {
    if (estimate) {
      const { estimatedStart, estimatedEnd } = estimate;
      const range = format.formatTimeRange(estimatedStart, estimatedEnd);
      return t('detail.estimated', { range });
    }
    if (trip.actualStart && trip.actualEnd) {
      const range = format.formatTimeRange(trip.actualStart, trip.actualEnd);
      return t('detail.ran', { range });
    }
    return (
      trip.actualStart &&
      t('detail.started', { time: format.formatTime(trip.actualStart) })
    );
  }

  const timesText = getTimesText();
  return (
    <Row gap={10} align="stretch">
      <Column aria-hidden align="center" gap={0}>
        <View style={[styles.line, trip.seq === 1 && styles.hidden]} />
        <TripMarker trip={trip} />
        <View
          style={[styles.line, trip === shift.trips.at(-1) && styles.hidden]}
        />
      </Column>
      <Touchable
        disabled={!onPress}
        onPress={onPress}
        style={[styles.card, trip.status === 'running' && styles.runningCard]}
      >
        <Column flex={1} gap={1}>
          <Row justify="space-between" gap={SPACING.xs} style={styles.heading}>
            <AppText
              variant="subheading"
              color={trip.status === 'cancelled' ? 'muted' : 'text'}
            >
              {format.formatTimeRange(trip.plannedStart, trip.plannedEnd)}
            </AppText>
            <StatusChip
              label={t(`status.${trip.status}`)}
              tone={STATUS_TONES[trip.status]}
            />
          </Row>
          {lastStop && (
            <AppText variant="label" weight="medium" numberOfLines={2}>
              {t('destination', { name: format.formatName(lastStop) })}
            </AppText>
          )}
          {timesText ? (
            <AppText variant="metadata" color="secondary">
              {timesText}
            </AppText>
          ) : null}
        </Column>
        {onPress && <Icon name="chevron-forward" color="muted" size={18} />}
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  scheduled: { backgroundColor: colors.border },
  cancelled: { backgroundColor: colors.border },
  running: { backgroundColor: colors.primary, boxShadow: shadows.focus },
  completed: { backgroundColor: colors.successTint },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: 5,
    paddingStart: 14,
    paddingEnd: 10,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: { flexWrap: 'wrap' },
  runningCard: { borderColor: colors.primary },
}));
