import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../core';
import {
  AppText,
  Button,
  ListGroup,
  Row,
  Sheet,
  useAppNavigation,
  useConfirm,
} from '../../../shared';
import type { ShiftHeader } from '../../shift';
import { useShiftChange } from '../hooks/shift-change.hook';
import { DriverChoiceRow, VehicleChoiceRow } from './choice-rows.component';

interface ReassignFormProps {
  shift: ShiftHeader;
  onReassigned(replacementId: string): void;
}

function ReassignForm({
  shift,
  onReassigned,
}: ReassignFormProps): ReactElement {
  const { t } = useTranslation('planner');
  const { api } = useServices();
  const [driver, setDriver] = useState(shift.driver);
  const [vehicle, setVehicle] = useState(shift.vehicle);
  const reassignment = useShiftChange(async () => {
    const replacement = await api.post('/shifts/{shift_id}/reassign', {
      path: { shift_id: shift.id },
      body: { driverId: driver.id, vehicleId: vehicle.id },
    });
    onReassigned(replacement.id);
  }, t('reassign.done'));
  return (
    <>
      <AppText color="secondary">{t('reassign.message')}</AppText>
      <ListGroup>
        <DriverChoiceRow
          isInitiallyFreeOnly
          value={driver}
          detail={driver.staffId}
          period={shift}
          onChange={setDriver}
        />
        <VehicleChoiceRow
          isInitiallyFreeOnly
          value={vehicle}
          period={shift}
          onChange={setVehicle}
        />
      </ListGroup>
      <Button
        label={t('reassign.submit')}
        isDisabled={
          driver.id === shift.driverId && vehicle.id === shift.vehicleId
        }
        isBusy={reassignment.isPending}
        onPress={reassignment.mutate}
      />
    </>
  );
}

export function AssignedShiftActions({
  shift,
}: {
  shift: ShiftHeader;
}): ReactElement {
  const { t } = useTranslation('planner');
  const { api } = useServices();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const [isReassignOpen, setIsReassignOpen] = useState(false);
  const cancellation = useShiftChange(
    () =>
      api.post('/shifts/{shift_id}/cancel', { path: { shift_id: shift.id } }),
    t('cancel.done'),
  );

  async function cancelShift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancel.title'),
      message: t('cancel.message', { name: shift.driver.name }),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate();
    }
  }

  return (
    <Row align="stretch">
      <Button
        variant="tinted"
        label={t('reassign.action')}
        onPress={() => setIsReassignOpen(true)}
        style={styles.button}
      />
      <Button
        variant="dangerTinted"
        label={t('cancel.action')}
        isBusy={cancellation.isPending}
        onPress={cancelShift}
        style={styles.button}
      />
      <Sheet
        isOpen={isReassignOpen}
        title={t('reassign.title')}
        onClose={() => setIsReassignOpen(false)}
      >
        <ReassignForm
          shift={shift}
          onReassigned={shiftId =>
            navigation.replace('PlannedShift', { shiftId })
          }
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
