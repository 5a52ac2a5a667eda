import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServices, type Schemas } from '../../../../core';
import {
  parseInteger,
  showToast,
  useAppNavigation,
  useDiscardGuard,
  useScreenParams,
  useShowFormError,
} from '../../../../shared';
import {
  buildVehicleQuery,
  createVehicle,
  updateVehicle,
} from '../../repositories/vehicle.repository';

const MAX_CAPACITY = 500;

export function useVehicleEditorViewModel() {
  const { t } = useTranslation(['fleet', 'common']);
  const services = useServices();
  const navigation = useAppNavigation();
  const vehicleId = useScreenParams<'VehicleEditor'>()?.vehicleId;
  const query = useQuery(buildVehicleQuery(services, vehicleId));
  const vehicle = query.data;

  const capacityError = t('vehicle.capacityInvalid', {
    maxCapacity: MAX_CAPACITY,
  });
  const form = useForm({
    values: {
      fleetNo: vehicle?.fleetNo ?? '',
      plate: vehicle?.plate ?? '',
      capacity: String(vehicle?.capacity ?? ''),
    },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(
      z.object({
        fleetNo: z.string().trim().min(1, t('vehicle.fleetNoMissing')),
        plate: z.string().trim().min(1, t('vehicle.plateMissing')),
        capacity: z
          .string()
          .transform(parseInteger)
          .pipe(z.number(capacityError).min(1).max(MAX_CAPACITY)),
      }),
    ),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const { isPending, mutate } = useMutation({
    mutationFn: (body: Schemas['VehicleCreate']) =>
      vehicleId
        ? updateVehicle(services, vehicleId, body)
        : createVehicle(services, body),
    onSuccess({ fleetNo }) {
      const name = t('common:busName', { fleetNo });
      showToast('success', t('saved', { name }));
      allowLeaving();
      navigation.goBack();
    },
    onError: useShowFormError(form),
  });

  return {
    control: form.control,
    isNew: vehicleId === undefined,
    isPending,
    query,
    focusField: form.setFocus,
    submitForm: form.handleSubmit(values => mutate(values)),
    sendActive: (id: string, active: boolean) =>
      updateVehicle(services, id, { active }),
  };
}
