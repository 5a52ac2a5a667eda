import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServices, type Schemas } from '../../../../core';
import {
  showToast,
  useAppNavigation,
  useDiscardGuard,
  useErrorText,
  useScreenParams,
  useShowFormError,
} from '../../../../shared';
import type { PhotoChange } from '../../components/photo-field.component';
import type { Driver } from '../../fleet.interface';
import { usePasswordRule } from '../../hooks/password-rule.hook';
import {
  buildDriverQuery,
  createDriver,
  replacePhoto,
  updateDriver,
} from '../../repositories/driver.repository';

export const LOCALES = ['en', 'ar'] as const;

export function useDriverEditorViewModel() {
  const { t } = useTranslation('fleet');
  const services = useServices();
  const navigation = useAppNavigation();
  const getErrorText = useErrorText();
  const passwordRule = usePasswordRule();
  const driverId = useScreenParams<'DriverEditor'>()?.driverId;
  const query = useQuery(buildDriverQuery(services, driverId));
  const [photo, setPhoto] = useState<PhotoChange>();

  const form = useForm({
    values: {
      name: query.data?.name ?? '',
      staffId: query.data?.staffId ?? '',
      locale: query.data?.locale ?? 'en',
      password: '',
    },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(
      z.object({
        name: z.string().trim().min(1, t('driver.nameMissing')),
        staffId: z.string().trim().min(1, t('driver.staffIdMissing')),
        locale: z.enum(LOCALES),
        password: driverId ? z.string() : passwordRule.schema,
      }),
    ),
  });
  const locale = useController({ control: form.control, name: 'locale' }).field;
  const allowLeaving = useDiscardGuard(
    form.formState.isDirty || photo !== undefined,
  );

  async function savePhotoAndLeave({ id, name }: Driver): Promise<void> {
    allowLeaving();
    try {
      if (photo !== undefined) {
        await replacePhoto(services, id, photo);
      }
      showToast('success', t('saved', { name }));
      navigation.goBack();
    } catch (error) {
      showToast('danger', t('photo.notSaved', { reason: getErrorText(error) }));
      // The driver exists by now, so another attempt must edit instead of create.
      navigation.replace('DriverEditor', { driverId: id });
    }
  }

  const { isPending, mutate } = useMutation({
    mutationFn: ({ password, ...details }: Schemas['UserCreate']) =>
      driverId
        ? updateDriver(services, driverId, details)
        : createDriver(services, { ...details, password }),
    // The mutation's variables hold the password.
    gcTime: 0,
    onSuccess: savePhotoAndLeave,
    onError: useShowFormError(form),
  });

  return {
    control: form.control,
    isNew: driverId === undefined,
    isPending,
    locale: locale.value,
    passwordHint: passwordRule.hint,
    photo,
    query,
    focusField: form.setFocus,
    setLocale: locale.onChange,
    setPhoto,
    submitForm: form.handleSubmit(values => mutate(values)),
  };
}
