import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../core';
import {
  Banner,
  Button,
  RouteBadge,
  Row,
  useAwaitWrite,
  useFormatters,
} from '../../../../shared';
import { recordArrival } from '../../../trip';
import type { StopPanelProps } from '../../driving.interface';
import { useIsInstructionPrioritized } from '../../hooks/layout.hook';
import { NextStopStatistics } from './next-stop-statistics.component';
import { Panel } from './panel.component';
import { buttonStyles } from './panel.style';
import { StopInstruction } from './stop-instruction.component';

export function NextStopPanel({
  details,
  actions,
  stop,
  stopIndex,
}: StopPanelProps): ReactElement {
  const { shift, trip, route } = details;
  const { t } = useTranslation('driving');
  const format = useFormatters();
  const services = useServices();
  const awaitWrite = useAwaitWrite();
  const isInstructionPrioritized = useIsInstructionPrioritized();
  const excess = trip.load - shift.vehicle.capacity;

  return (
    <Panel
      label={t('nextStop.label', {
        number: stopIndex + 1,
        total: route.stops.length,
      })}
      title={format.formatName(stop)}
      accessory={<RouteBadge route={route.version.route} />}
      onOpenStopList={actions.openStopList}
      actions={
        <>
          <Button
            icon="location"
            label={t('nextStop.arrived')}
            onPress={() =>
              awaitWrite(
                recordArrival(services, { tripId: trip.id, stopId: stop.id }),
              )
            }
            style={buttonStyles.main}
          />
          {!isInstructionPrioritized && (
            <Row gap={10}>
              <Button
                variant="tinted"
                icon="add"
                label={t('fares.add')}
                onPress={actions.addFare}
                style={buttonStyles.half}
              />
              <Button
                variant="outline"
                icon="flag-outline"
                label={t('end.action')}
                onPress={actions.endTrip}
                style={buttonStyles.half}
              />
            </Row>
          )}
        </>
      }
    >
      <NextStopStatistics details={details} stop={stop} stopIndex={stopIndex} />
      <StopInstruction text={stop.instruction} />
      {excess > 0 && (
        <Banner
          icon="warning"
          tone="danger"
          text={t('counts.overCapacity', { excess })}
        />
      )}
    </Panel>
  );
}
