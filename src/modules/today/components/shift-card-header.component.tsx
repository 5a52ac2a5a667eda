import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useNowMs } from '../../../core';
import {
  AppText,
  createStyles,
  Icon,
  ProgressBar,
  RouteBadge,
  Row,
  SPACING,
  Touchable,
  useFormatters,
} from '../../../shared';
import { ShiftStatusChip, type Shift, type Trip } from '../../shift';
import { findNextStopEvent, findOpenTrip } from '../../trip';

// More segments than this would be too narrow to read.
const MAX_SEGMENT_COUNT = 16;
// Below this width, the hours at display size leave no room for the bus beside them.
const MIN_DISPLAY_WIDTH = 385;

function calculateTripProgress(trip: Trip): number {
  if (trip.status !== 'running') {
    return trip.status === 'completed' ? 1 : 0;
  }
  const nextEvent = findNextStopEvent(trip);
  return nextEvent ? (nextEvent.seq - 1) / trip.stopEvents.length : 1;
}

function TripProgress({ trips }: { trips: Trip[] }): ReactElement {
  const styles = useStyles();
  const fractions = trips.map(calculateTripProgress);
  const segments =
    trips.length <= MAX_SEGMENT_COUNT
      ? fractions
      : [fractions.reduce((sum, fraction) => sum + fraction) / trips.length];
  return (
    <Row gap={SPACING.xs}>
      {segments.map((fraction, index) => (
        <ProgressBar
          key={index}
          fraction={fraction}
          color="accent"
          trackColor="onNavyTrack"
          style={styles.flexible}
        />
      ))}
    </Row>
  );
}

/** Returns the two captions under the shift's hours. */
function useCaptions(shift: Shift): [string, string] {
  const { t } = useTranslation(['today', 'shift']);
  const format = useFormatters();
  const nowMs = useNowMs();
  const tripCount = shift.trips.length;
  const isActive = shift.status === 'active';
  const remainingMs =
    Date.parse(isActive ? shift.plannedEnd : shift.plannedStart) - nowMs;
  const minutes = Math.abs(Math.ceil(remainingMs / 60_000));
  const duration = format.formatDuration(minutes * 60);
  const timing = minutes === 0 ? 'now' : remainingMs > 0 ? 'ahead' : 'past';
  if (isActive) {
    const seq = findOpenTrip(shift)?.seq ?? tripCount;
    return [
      t('card.tripProgress', { seq, tripCount }),
      t(`card.end.${timing}`, { duration }),
    ];
  }
  return [
    format.joinParts(
      t('shift:tripCount', { count: tripCount }),
      t('card.plate', { plate: shift.vehicle.plate }),
    ),
    t(`card.start.${timing}`, { duration }),
  ];
}

interface ShiftCardHeaderProps {
  shift: Shift;
  onPress(): void;
}

export function ShiftCardHeader({
  shift,
  onPress,
}: ShiftCardHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['today', 'common']);
  const format = useFormatters();
  const isNarrow = useWindowDimensions().width < MIN_DISPLAY_WIDTH;
  const [tripCaption, timeCaption] = useCaptions(shift);
  const isActive = shift.status === 'active';
  return (
    <Touchable
      accessibilityHint={t('card.openDetail')}
      onPress={onPress}
      style={styles.header}
    >
      <Row gap={10}>
        <RouteBadge route={shift.route} />
        <AppText
          variant={isNarrow ? 'title' : 'subheading'}
          weight="semibold"
          color="onNavy"
          numberOfLines={3}
          style={styles.flexible}
        >
          {format.formatName(shift.route)}
        </AppText>
        <ShiftStatusChip status={shift.status} />
      </Row>
      <Row justify="space-between" style={styles.wrapping}>
        <AppText
          variant={isNarrow ? 'heading' : 'display'}
          color="onNavy"
          maxFontSizeMultiplier={1.3}
        >
          {format.formatTimeRange(shift.plannedStart, shift.plannedEnd)}
        </AppText>
        <Row gap={SPACING.xs}>
          <Icon name="bus" color="onNavySecondary" size={16} />
          <AppText variant="label" weight="medium" color="onNavySecondary">
            {t('common:busName', { fleetNo: shift.vehicle.fleetNo })}
          </AppText>
        </Row>
      </Row>
      {isActive && <TripProgress trips={shift.trips} />}
      <Row justify="space-between" style={styles.wrapping}>
        <Row gap={2}>
          <AppText variant="metadata" color="onNavySecondary">
            {tripCaption}
          </AppText>
          {isActive && (
            <Icon name="chevron-forward" color="onNavySecondary" size={14} />
          )}
        </Row>
        <AppText variant="metadata" color="onNavySecondary">
          {timeCaption}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: SPACING.sm,
    padding: SPACING.gutter,
    backgroundColor: colors.navy,
  },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap', rowGap: 0, columnGap: SPACING.xs },
}));
