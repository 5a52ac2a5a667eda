import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../core';
import {
  AppText,
  Column,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Touchable,
  useAwaitWrite,
} from '../../../../shared';
import type { Trip } from '../../../shift';
import { adjustCount, getStopCounts, type StopCounts } from '../../../trip';

const FIELDS = [
  { field: 'boarded', icon: 'enter-outline' },
  { field: 'alighted', icon: 'exit-outline' },
] as const;

/** Every tap is stored at once. The number changes only after the write is on disk. */
export function CountSteppers({
  trip,
  stopId,
}: {
  trip: Trip;
  stopId: string;
}): ReactElement {
  const { t } = useTranslation('driving');
  const styles = useStyles();
  const services = useServices();
  const awaitWrite = useAwaitWrite();
  const counts = getStopCounts(trip, stopId);

  function changeCount(field: keyof StopCounts, delta: number): void {
    services.adapters.haptics.trigger('selection');
    awaitWrite(
      adjustCount(services, { tripId: trip.id, stopId, field, delta }),
    );
  }

  return (
    <Column gap={SPACING.sm}>
      {FIELDS.map(({ field, icon }) => (
        <Row key={field} gap={0}>
          <Icon name={icon} color="secondary" size={24} />
          <AppText
            variant="subheading"
            weight="semibold"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {t(`counts.${field}`)}
          </AppText>
          <Touchable
            aria-label={t(`counts.remove.${field}`)}
            disabled={counts[field] === 0}
            onPress={() => changeCount(field, -1)}
            style={styles.button}
          >
            <Icon
              name="remove"
              color={counts[field] === 0 ? 'muted' : 'text'}
              size={34}
            />
          </Touchable>
          <AppText
            aria-label={`${t(`counts.${field}`)}: ${counts[field]}`}
            aria-live="polite"
            variant="display"
            align="center"
            style={styles.value}
          >
            {counts[field]}
          </AppText>
          <Touchable
            aria-label={t(`counts.add.${field}`)}
            onPress={() => changeCount(field, 1)}
            style={[styles.button, styles.addButton]}
          >
            <Icon name="add" color="onPrimary" size={40} />
          </Touchable>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { flex: 1, marginStart: SPACING.sm },
  value: { minWidth: 60 },
  button: {
    width: SIZE.stepper,
    height: SIZE.stepper,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card + 4,
    backgroundColor: colors.fill,
  },
  addButton: { backgroundColor: colors.primary },
}));
