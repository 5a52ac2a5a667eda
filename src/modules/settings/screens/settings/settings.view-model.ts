import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  selectLanguage,
  selectUnsentItems,
  settingsActions,
  useAppSelector,
  useCurrentUser,
  useServices,
  type Appearance,
} from '../../../../core';
import type { Language } from '../../../../platform';
import { useAppNavigation, useConfirm, useShowError } from '../../../../shared';
import { signOut } from '../../../auth';

export function useSettingsViewModel() {
  const { t } = useTranslation('settings');
  const services = useServices();
  const { dispatch } = services.store;
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const signOutMutation = useMutation({
    mutationFn: () => signOut(services),
    onError: useShowError(),
  });

  async function confirmSignOut(): Promise<void> {
    const count = selectUnsentItems(services.store.getState()).length;
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message:
        count > 0 ? t('signOut.unsent', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      signOutMutation.mutate();
    }
  }

  return {
    user: useCurrentUser(),
    appVersion: services.adapters.device.appVersion,
    language: useAppSelector(selectLanguage),
    appearance: useAppSelector(state => state.settings.appearance),
    isVoiceEnabled: useAppSelector(state => state.settings.isVoiceEnabled),
    isSigningOut: signOutMutation.isPending,
    confirmSignOut,
    openChangePassword: () => navigation.navigate('ChangePassword'),
    setLanguage: (language: Language) =>
      dispatch(settingsActions.setLanguage(language)),
    setAppearance: (appearance: Appearance) =>
      dispatch(settingsActions.setAppearance(appearance)),
    setVoiceEnabled: (isEnabled: boolean) =>
      dispatch(settingsActions.setVoiceEnabled(isEnabled)),
  };
}
