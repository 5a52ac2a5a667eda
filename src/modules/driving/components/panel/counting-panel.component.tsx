import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../core';
import {
  AppText,
  Button,
  Column,
  ProgressBar,
  Row,
  SPACING,
  StatusChip,
} from '../../../../shared';
import { tripProgressActions } from '../../../guidance';
import type { StopPanelProps } from '../../driving.interface';
import { FaresRow } from '../fares-row.component';
import { CountSteppers } from '../stops/count-steppers.component';
import { Panel } from './panel.component';
import { buttonStyles } from './panel.style';
import { StopInstruction } from './stop-instruction.component';

function LoadMeter({
  load,
  capacity,
}: {
  load: number;
  capacity: number;
}): ReactElement {
  const { t } = useTranslation('driving');
  const excess = load - capacity;
  return (
    <Column gap={SPACING.xs}>
      <Row justify="space-between">
        <AppText>
          <AppText variant="statistic" color={excess > 0 ? 'danger' : 'text'}>
            {load}
          </AppText>{' '}
          {t('counts.onBoard')}
        </AppText>
        {excess > 0 ? (
          <Row role="alert" accessible>
            <StatusChip
              icon="warning"
              tone="danger"
              label={t('counts.overCapacity', { excess })}
            />
          </Row>
        ) : (
          <AppText variant="metadata" color="secondary">
            {t('counts.capacity', { capacity })}
          </AppText>
        )}
      </Row>
      <ProgressBar
        fraction={load / capacity}
        color={excess > 0 ? 'dangerSolid' : 'primary'}
      />
    </Column>
  );
}

export function CountingPanel({
  details,
  actions,
  stop,
  stopIndex,
}: StopPanelProps): ReactElement {
  const { shift, trip, route } = details;
  const { t } = useTranslation(['driving', 'common']);
  const { store } = useServices();
  const isLastStop = stopIndex === route.stops.length - 1;
  const hasCount = trip.counts.some(count => count.stopId === stop.id);

  return (
    <Panel
      label={t('counts.label', {
        number: stopIndex + 1,
        total: route.stops.length,
      })}
      accessory={
        hasCount && (
          <StatusChip
            icon="checkmark"
            tone="success"
            label={t('counts.saved')}
          />
        )
      }
      onOpenStopList={actions.openStopList}
      actions={
        <Row gap={10}>
          <Button
            variant={isLastStop ? 'tinted' : 'primary'}
            icon="add"
            label={t('fares.add')}
            onPress={actions.addFare}
            style={buttonStyles.half}
          />
          {isLastStop ? (
            <Button
              icon="flag"
              label={t('end.action')}
              onPress={actions.endTrip}
              style={buttonStyles.half}
            />
          ) : (
            <Button
              variant="outline"
              label={t('common:actions.done')}
              onPress={() =>
                store.dispatch(tripProgressActions.completeStop(stopIndex))
              }
              style={buttonStyles.half}
            />
          )}
        </Row>
      }
    >
      <CountSteppers trip={trip} stopId={stop.id} />
      <LoadMeter load={trip.load} capacity={shift.vehicle.capacity} />
      <FaresRow trip={trip} onPress={actions.openFares} />
      <StopInstruction text={stop.instruction} />
    </Panel>
  );
}
