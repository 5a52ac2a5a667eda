import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Column,
  FormField,
  OptionTiles,
  QueryView,
  Screen,
  ScrollContent,
} from '../../../../shared';
import {
  DriverAccess,
  LockoutBanner,
} from '../../components/driver-access.component';
import { DriverStatusChip } from '../../components/driver-row.component';
import { PhotoField } from '../../components/photo-field.component';
import {
  IDENTIFIER_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from '../../fleet.constant';
import { LOCALES, useDriverEditorViewModel } from './driver-editor.view-model';

export function DriverEditorScreen(): ReactElement {
  const { t } = useTranslation(['fleet', 'common']);
  const viewModel = useDriverEditorViewModel();
  const { control, isNew, query, focusField, submitForm } = viewModel;
  const driver = query.data;
  const isDispatcher = driver?.role === 'dispatcher';
  const editTitle = t(
    isDispatcher ? 'driver.editDispatcherTitle' : 'driver.editTitle',
  );

  const content = (
    <ScrollContent>
      {driver && <LockoutBanner driver={driver} />}
      <PhotoField
        driver={driver}
        value={viewModel.photo}
        onChange={viewModel.setPhoto}
      />
      <FormField
        control={control}
        name="name"
        label={t('driver.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={120}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField('staffId')}
      />
      <FormField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="staffId"
        label={t('driver.staffId')}
        hint={t('driver.staffIdHint')}
        icon="id-card-outline"
        returnKeyType={isNew ? 'next' : 'done'}
        onSubmitEditing={() => (isNew ? focusField('password') : submitForm())}
      />
      {isNew && (
        <FormField
          {...PASSWORD_INPUT_PROPS}
          control={control}
          name="password"
          label={t('password.label')}
          hint={viewModel.passwordHint}
          icon="key-outline"
        />
      )}
      <Column gap={6}>
        <AppText variant="label" color="secondary">
          {t('driver.language')}
        </AppText>
        <OptionTiles
          options={LOCALES.map(value => ({
            value,
            label: t(`driver.languages.${value}`),
          }))}
          value={viewModel.locale}
          onChange={viewModel.setLocale}
        />
      </Column>
      {driver && <DriverAccess driver={driver} />}
    </ScrollContent>
  );

  return (
    <Screen
      title={isNew ? t('driver.newTitle') : editTitle}
      subtitle={driver?.name}
      actions={driver && <DriverStatusChip driver={driver} />}
      footer={
        (isNew || driver) && (
          <Button
            label={t(isDispatcher ? 'common:actions.save' : 'driver.save')}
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
