import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import { usePermission } from '../../../shared';
import { guidanceActions } from '../store/guidance.slice';

interface LocationAccess {
  isLocationOff: boolean;
  actionLabel: string;
  /** Opens the disclosure, or the system settings once the driver has denied the permission. */
  requestAccess(): void;
}

export function useLocationAccess(): LocationAccess {
  const { t } = useTranslation(['guidance', 'common']);
  const { store } = useServices();
  const { status, requestPermission } = usePermission('location');
  const isDenied = status === 'denied';
  return {
    isLocationOff: isDenied || status === 'undetermined',
    actionLabel: isDenied
      ? t('common:actions.openSettings')
      : t('access.turnOn'),
    requestAccess: () =>
      isDenied
        ? requestPermission()
        : store.dispatch(guidanceActions.setDisclosureDismissed(false)),
  };
}
