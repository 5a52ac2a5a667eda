import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ApiError,
  selectLanguage,
  settingsActions,
  useAppSelector,
  useServices,
  type Schemas,
} from '../../../../core';
import { useErrorText, useFormatters } from '../../../../shared';
import { signIn } from '../../services/auth.service';

export function useSignInViewModel() {
  const { t } = useTranslation('auth');
  const services = useServices();
  const format = useFormatters();
  const getErrorText = useErrorText();
  const language = useAppSelector(selectLanguage);
  const hasExpired = useAppSelector(state => state.session.hasExpired);
  const form = useForm({
    defaultValues: { staffId: '', password: '' },
    resolver: zodResolver(
      z.object({
        staffId: z.string().trim().min(1, t('staffIdMissing')),
        password: z.string().min(1, t('passwordMissing')),
      }),
    ),
  });
  const { error, isPending, mutate } = useMutation({
    mutationFn: (body: Schemas['LoginRequest']) => signIn(services, body),
    // The mutation's variables hold the password.
    gcTime: 0,
  });

  const lockedUntil = error instanceof ApiError && error.details.lockedUntil;
  const errorText =
    typeof lockedUntil === 'string'
      ? // Rounded up, so that the lockout has ended at the time shown.
        t('locked', {
          time: format.formatTime(Date.parse(lockedUntil) + 59_999),
        })
      : error && getErrorText(error);

  return {
    control: form.control,
    appVersion: services.adapters.device.appVersion,
    errorText,
    hasExpired,
    isPending,
    focusPassword: () => form.setFocus('password'),
    submitForm: form.handleSubmit(values => mutate(values)),
    toggleLanguage: () =>
      services.store.dispatch(
        settingsActions.setLanguage(language === 'ar' ? 'en' : 'ar'),
      ),
  };
}
