import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServices } from '../../../core';
import {
  AppText,
  Button,
  FormField,
  Sheet,
  showToast,
  useShowFormError,
} from '../../../shared';
import { PASSWORD_INPUT_PROPS } from '../fleet.constant';
import type { Driver } from '../fleet.interface';
import { usePasswordRule } from '../hooks/password-rule.hook';
import { resetPassword } from '../repositories/driver.repository';

interface PasswordFormProps {
  driver: Driver;
  onClose(): void;
}

function PasswordForm({ driver, onClose }: PasswordFormProps): ReactElement {
  const { t } = useTranslation('fleet');
  const services = useServices();
  const { schema, hint } = usePasswordRule();
  const form = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(z.object({ password: schema })),
  });
  const { isPending, mutate } = useMutation({
    mutationFn: (password: string) =>
      resetPassword(services, driver.id, password),
    // The mutation's variables hold the password.
    gcTime: 0,
    onSuccess() {
      showToast('success', t('password.changed'));
      onClose();
    },
    onError: useShowFormError(form),
  });
  const submitForm = form.handleSubmit(({ password }) => mutate(password));
  return (
    <>
      <AppText color="secondary">
        {t('password.resetMessage', { name: driver.name })}
      </AppText>
      <FormField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('password.newLabel')}
        hint={hint}
        icon="key-outline"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('password.submit')}
        isBusy={isPending}
        onPress={submitForm}
      />
    </>
  );
}

export function PasswordResetSheet({
  isOpen,
  ...formProps
}: PasswordFormProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation('fleet');
  return (
    <Sheet
      isPersistent
      isOpen={isOpen}
      title={t('password.reset')}
      onClose={formProps.onClose}
    >
      <PasswordForm {...formProps} />
    </Sheet>
  );
}
