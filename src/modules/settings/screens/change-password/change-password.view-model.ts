import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServerConfig, useServices, type Schemas } from '../../../../core';
import {
  showToast,
  useAppNavigation,
  useDiscardGuard,
  useShowFormError,
} from '../../../../shared';

export function useChangePasswordViewModel() {
  const { t } = useTranslation(['settings', 'common']);
  const { api } = useServices();
  const navigation = useAppNavigation();
  const minLength = useServerConfig().minPasswordLength;
  const form = useForm({
    defaultValues: {
      currentPassword: '',
      newPassword: '',
      repeatedPassword: '',
    },
    resolver: zodResolver(
      z
        .object({
          currentPassword: z.string().min(1, t('common:errors.missing')),
          newPassword: z
            .string()
            .min(minLength, t('password.tooShort', { minLength })),
          repeatedPassword: z.string(),
        })
        .refine(values => values.newPassword === values.repeatedPassword, {
          path: ['repeatedPassword'],
          message: t('password.mismatch'),
        }),
    ),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { isPending, mutate } = useMutation({
    mutationFn: (body: Schemas['PasswordChange']) =>
      api.post('/me/password', { body }),
    // The mutation's variables hold the passwords.
    gcTime: 0,
    onError: useShowFormError(form),
    onSuccess: () => showToast('success', t('password.changed')),
  });

  function leaveScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  return {
    control: form.control,
    minLength,
    isPending,
    focusField: form.setFocus,
    submitForm: form.handleSubmit(({ currentPassword, newPassword }) =>
      mutate({ currentPassword, newPassword }, { onSuccess: leaveScreen }),
    ),
  };
}
