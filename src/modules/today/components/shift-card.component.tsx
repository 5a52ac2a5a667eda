import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNowMs, useServerConfig } from '../../../core';
import {
  Button,
  createStyles,
  RADIUS,
  Row,
  SPACING,
  useFormatters,
} from '../../../shared';
import { getWindowStartMs, type Shift } from '../../shift';
import { findOpenTrip } from '../../trip';
import { NextStepRow } from './next-step-row.component';
import { ShiftCardHeader } from './shift-card-header.component';

interface ShiftCardProps {
  shift: Shift;
  onOpenDetail(): void;
  onOpenTrip(tripId: string): void;
  onStart(): void;
  onEnd(): void;
}

function StartButton({ shift, onStart }: ShiftCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const format = useFormatters();
  const nowMs = useNowMs(1_000);
  const windowStartMs = getWindowStartMs(shift, useServerConfig());
  const isTooEarly = nowMs < windowStartMs;
  const isToday = format.toAgencyTime(windowStartMs).isSame(nowMs, 'day');
  const tooEarlyLabel = t(isToday ? 'startFrom' : 'startTomorrowFrom', {
    time: format.formatTime(windowStartMs),
  });
  return (
    <Button
      label={isTooEarly ? tooEarlyLabel : t('startShift')}
      icon={isTooEarly ? 'time-outline' : 'play'}
      isDisabled={isTooEarly}
      onPress={onStart}
      style={styles.mainButton}
    />
  );
}

function ActiveButtons({
  shift,
  onOpenTrip,
  onEnd,
}: ShiftCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const trip = findOpenTrip(shift);
  return (
    <>
      {trip && (
        <Button
          label={
            trip.status === 'running'
              ? t('continueTrip')
              : t('openTrip', { seq: trip.seq })
          }
          icon="navigate"
          onPress={() => onOpenTrip(trip.id)}
          style={styles.mainButton}
        />
      )}
      <Button
        label={t('endShift')}
        variant={trip ? 'outline' : 'primary'}
        onPress={onEnd}
        style={styles.endButton}
      />
    </>
  );
}

export function ShiftCard(props: ShiftCardProps): ReactElement {
  const styles = useStyles();
  const { shift, onOpenDetail } = props;
  return (
    <View style={styles.card}>
      <ShiftCardHeader shift={shift} onPress={onOpenDetail} />
      <View style={styles.body}>
        <NextStepRow shift={shift} onPress={onOpenDetail} />
        <Row gap={10} align="stretch" style={styles.buttons}>
          {shift.status === 'active' ? (
            <ActiveButtons {...props} />
          ) : (
            <StartButton {...props} />
          )}
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.card },
  body: {
    paddingTop: SPACING.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { flexWrap: 'wrap', padding: 14, paddingTop: 2 },
  mainButton: { flexGrow: 2, flexShrink: 1 },
  endButton: { flexGrow: 1 },
}));
