import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Button,
  IconCircle,
  ListGroup,
  ListRow,
  OptionTiles,
  Screen,
  ScrollContent,
  SectionHeader,
  SwitchRow,
  useFormatters,
} from '../../../../shared';
import { OwnDeletionRow } from '../../components/own-deletion-row.component';
import { PermissionRow } from '../../components/permission-row.component';
import { useSettingsViewModel } from './settings.view-model';

const LANGUAGES = ['en', 'ar'] as const;
const APPEARANCES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormatters();
  const viewModel = useSettingsViewModel();
  const { user } = viewModel;
  const isDriver = user.role === 'driver';
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <ListGroup>
          <ListRow
            leading={<Avatar user={user} variant="navy" />}
            title={user.name}
            subtitle={format.joinParts(
              t(`common:roles.${user.role}`),
              user.staffId,
            )}
          />
        </ListGroup>

        <SectionHeader title={t('language.title')} />
        <OptionTiles
          options={LANGUAGES.map(value => ({
            value,
            label: t(`language.${value}`),
          }))}
          value={viewModel.language}
          onChange={viewModel.setLanguage}
        />
        <AppText variant="metadata" color="muted">
          {t('language.note')}
        </AppText>

        <SectionHeader title={t('appearance.title')} />
        <OptionTiles
          options={APPEARANCES.map(option => ({
            ...option,
            label: t(`appearance.${option.value}`),
          }))}
          value={viewModel.appearance}
          onChange={viewModel.setAppearance}
        />

        <SectionHeader title={t('phone.title')} />
        <ListGroup>
          {isDriver && (
            <SwitchRow
              leading={<IconCircle icon="volume-high-outline" />}
              title={t('phone.voice')}
              subtitle={t('phone.voiceDetail')}
              value={viewModel.isVoiceEnabled}
              onChange={viewModel.setVoiceEnabled}
            />
          )}
          {isDriver && <PermissionRow name="location" />}
          <PermissionRow name="notifications" />
        </ListGroup>

        <SectionHeader title={t('account')} />
        <ListGroup>
          <ListRow
            leading={<IconCircle icon="key-outline" />}
            title={t('password.title')}
            onPress={viewModel.openChangePassword}
          />
          <OwnDeletionRow />
        </ListGroup>

        <Button
          variant="outline"
          icon="log-out-outline"
          label={t('signOut.action')}
          isBusy={viewModel.isSigningOut}
          onPress={viewModel.confirmSignOut}
        />
        <AppText variant="metadata" color="muted" align="center">
          {t('version', { version: viewModel.appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
