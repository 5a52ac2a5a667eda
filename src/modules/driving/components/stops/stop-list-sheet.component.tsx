import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../core';
import { AppText, Button, Sheet, useAwaitWrite } from '../../../../shared';
import type { TripStop } from '../../../guidance';
import { recordArrival } from '../../../trip';
import type { TripDetails } from '../../driving.interface';
import { FaresRow } from '../fares-row.component';
import { buttonStyles } from '../panel/panel.style';
import { StopInstruction } from '../panel/stop-instruction.component';
import { CountSteppers } from './count-steppers.component';
import { StopList } from './stop-list.component';
import type { StopStatus } from './stop-row.component';

interface StopListSheetProps {
  details: TripDetails;
  isOpen: boolean;
  onOpenFares(): void;
  onClose(): void;
}

export function StopListSheet({
  details,
  isOpen,
  onOpenFares,
  onClose,
}: StopListSheetProps): ReactElement {
  const { trip } = details;
  const { t } = useTranslation('driving');
  const services = useServices();
  const awaitWrite = useAwaitWrite();
  const isRunning = trip.status === 'running';

  async function arriveAtStop(stopId: string): Promise<void> {
    if (
      await awaitWrite(recordArrival(services, { tripId: trip.id, stopId }))
    ) {
      onClose();
    }
  }

  function renderExpansion(stop: TripStop, status: StopStatus): ReactElement {
    return status === 'arrived' || status === 'skipped' ? (
      <CountSteppers trip={trip} stopId={stop.id} />
    ) : (
      <>
        <StopInstruction text={stop.instruction} />
        <Button
          variant="tinted"
          icon="location"
          label={t('stops.arrivedHere')}
          onPress={() => arriveAtStop(stop.id)}
          style={buttonStyles.main}
        />
      </>
    );
  }

  return (
    <Sheet isTall isOpen={isOpen} title={t('stops.title')} onClose={onClose}>
      {isRunning && <FaresRow trip={trip} onPress={onOpenFares} />}
      {isRunning && (
        <AppText variant="metadata" color="secondary">
          {t('stops.hint')}
        </AppText>
      )}
      <StopList
        details={details}
        renderExpansion={isRunning ? renderExpansion : undefined}
      />
    </Sheet>
  );
}
