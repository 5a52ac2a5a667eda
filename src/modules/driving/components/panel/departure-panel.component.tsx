import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  openTab,
  RouteBadge,
  Row,
  SPACING,
  Statistic,
  useAppNavigation,
  useFormatters,
} from '../../../../shared';
import { findOpenTrip } from '../../../trip';
import type { TripActions, TripDetails } from '../../driving.interface';
import { Panel } from './panel.component';
import { buttonStyles } from './panel.style';
import { StopInstruction } from './stop-instruction.component';

interface DeparturePanelProps {
  details: TripDetails;
  actions: TripActions;
}

export function DeparturePanel({
  details: { shift, trip, route },
  actions,
}: DeparturePanelProps): ReactElement {
  const { t } = useTranslation('driving');
  const format = useFormatters();
  const navigation = useAppNavigation();
  const openTrip = findOpenTrip(shift) ?? trip;

  function getPrerequisite(): { text: string; onPress(): void } | null {
    if (shift.status !== 'active') {
      return {
        text: t('departure.needsShift'),
        onPress: () => openTab(navigation, 'Today'),
      };
    }
    if (openTrip.id !== trip.id) {
      return {
        text: t('departure.needsPreviousTrip', { seq: openTrip.seq }),
        onPress: () =>
          navigation.setParams({ shiftId: shift.id, tripId: openTrip.id }),
      };
    }
    return null;
  }

  const prerequisite = getPrerequisite();
  return (
    <Panel
      label={t('tripNumber', { seq: trip.seq, total: shift.trips.length })}
      title={format.formatName(route.version.route)}
      accessory={<RouteBadge route={route.version.route} />}
      onOpenStopList={actions.openStopList}
      actions={
        <Button
          icon="play"
          label={t('departure.start')}
          isDisabled={prerequisite !== null}
          onPress={actions.startTrip}
          style={buttonStyles.main}
        />
      }
    >
      <Row gap={SPACING.sm}>
        <Statistic
          value={format.formatTime(trip.plannedStart)}
          label={t('departure.departs')}
        />
        <Statistic
          value={format.formatTime(trip.plannedEnd)}
          label={t('departure.arrives')}
        />
        <Statistic
          flex={0.8}
          value={route.stops.length}
          label={t('departure.stops')}
        />
        <Statistic
          value={format.formatDistance(route.version.lengthM)}
          label={t('departure.length')}
        />
      </Row>
      {prerequisite ? (
        <Banner icon="information-circle" tone="primary" {...prerequisite} />
      ) : (
        <StopInstruction text={route.stops[0]?.instruction} />
      )}
    </Panel>
  );
}
