import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  FormField,
  Screen,
  ScrollContent,
} from '../../../../shared';
import { useChangePasswordViewModel } from './change-password.view-model';

const PASSWORD_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { control, minLength, isPending, focusField, submitForm } =
    useChangePasswordViewModel();
  return (
    <Screen
      title={t('password.title')}
      footer={
        <Button
          label={t('password.submit')}
          isBusy={isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <FormField
          {...PASSWORD_PROPS}
          control={control}
          name="currentPassword"
          label={t('password.current')}
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => focusField('newPassword')}
        />
        <FormField
          {...PASSWORD_PROPS}
          control={control}
          name="newPassword"
          label={t('password.new')}
          hint={t('password.tooShort', { minLength })}
          autoComplete="new-password"
          returnKeyType="next"
          onSubmitEditing={() => focusField('repeatedPassword')}
        />
        <FormField
          {...PASSWORD_PROPS}
          control={control}
          name="repeatedPassword"
          label={t('password.repeat')}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <Banner
          tone="primary"
          icon="information-circle-outline"
          text={t('password.note')}
        />
      </ScrollContent>
    </Screen>
  );
}
