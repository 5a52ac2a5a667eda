import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormField,
  ListGroup,
  QueryView,
  Screen,
  ScrollContent,
  SectionHeader,
  StatusChip,
} from '../../../../shared';
import { ActivationRow } from '../../components/activation-row.component';
import { IDENTIFIER_INPUT_PROPS } from '../../fleet.constant';
import { useVehicleEditorViewModel } from './vehicle-editor.view-model';

export function VehicleEditorScreen(): ReactElement {
  const { t } = useTranslation(['fleet', 'common']);
  const viewModel = useVehicleEditorViewModel();
  const { control, isNew, query, focusField, submitForm } = viewModel;
  const vehicle = query.data;
  const name = t('common:busName', { fleetNo: vehicle?.fleetNo ?? '' });

  const content = (
    <ScrollContent>
      <FormField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="fleetNo"
        label={t('vehicle.fleetNo')}
        hint={t('vehicle.fleetNoHint')}
        icon="bus-outline"
        onSubmitEditing={() => focusField('plate')}
      />
      <FormField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="plate"
        label={t('vehicle.plate')}
        icon="card-outline"
        onSubmitEditing={() => focusField('capacity')}
      />
      <FormField
        control={control}
        name="capacity"
        label={t('vehicle.capacity')}
        hint={t('vehicle.capacityHint')}
        icon="people-outline"
        keyboardType="number-pad"
        maxLength={4}
        onSubmitEditing={() => submitForm()}
      />
      {vehicle && (
        <>
          <SectionHeader title={t('vehicle.service')} />
          <ListGroup>
            <ActivationRow
              kind="vehicle"
              name={name}
              isActive={vehicle.active}
              warning={t('vehicle.deactivateMessage')}
              sendActive={active => viewModel.sendActive(vehicle.id, active)}
            />
          </ListGroup>
        </>
      )}
    </ScrollContent>
  );

  return (
    <Screen
      title={t(isNew ? 'vehicle.newTitle' : 'vehicle.editTitle')}
      subtitle={vehicle && name}
      actions={
        vehicle?.active === false && (
          <StatusChip label={t('status.inactive')} tone="neutral" />
        )
      }
      footer={
        (isNew || vehicle) && (
          <Button
            label={t('vehicle.save')}
            isBusy={viewModel.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      {isNew ? content : <QueryView query={query}>{() => content}</QueryView>}
    </Screen>
  );
}
