import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createLocalId, useServices } from '../../../core';
import { Button, Row, useConfirm } from '../../../shared';
import { VehiclePickerSheet, type Vehicle } from '../../fleet';
import type { Shift } from '../../shift';
import { useShiftChange } from '../hooks/shift-change.hook';

export function ActiveShiftActions({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { api } = useServices();
  const requestConfirmation = useConfirm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const path = { shift_id: shift.id };
  const { name } = shift.driver;

  const vehicleChange = useShiftChange(
    (vehicleId: string) =>
      api.post('/shifts/{shift_id}/change-vehicle', {
        path,
        body: { vehicleId },
      }),
    t('changeVehicle.done'),
  );
  const shiftEnd = useShiftChange(
    () =>
      api.post('/shifts/{shift_id}/end', {
        path,
        body: { localId: createLocalId() },
      }),
    t('end.done'),
  );

  async function changeVehicle({ id, fleetNo }: Vehicle): Promise<void> {
    const busName = t('common:busName', { fleetNo });
    const isConfirmed = await requestConfirmation({
      title: t('changeVehicle.title', { busName }),
      message: t('changeVehicle.message', { name, busName }),
      confirmLabel: t('changeVehicle.action'),
    });
    if (isConfirmed) {
      vehicleChange.mutate(id);
    }
  }

  async function endShift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('end.title'),
      message: t('end.message', { name }),
      confirmLabel: t('end.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      shiftEnd.mutate();
    }
  }

  return (
    <Row align="stretch">
      <Button
        variant="tinted"
        label={t('changeVehicle.action')}
        isBusy={vehicleChange.isPending}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      />
      <Button
        variant="dangerTinted"
        label={t('end.action')}
        isBusy={shiftEnd.isPending}
        onPress={endShift}
        style={styles.button}
      />
      <VehiclePickerSheet
        isInitiallyFreeOnly
        isOpen={isPickerOpen}
        period={shift}
        onClose={() => setIsPickerOpen(false)}
        onSelect={changeVehicle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
