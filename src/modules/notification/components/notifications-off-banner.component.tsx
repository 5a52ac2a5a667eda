import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../core';
import { Banner, usePermission } from '../../../shared';

/** Renders nothing while notifications are allowed. */
export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useTranslation('notification');
  const { role } = useCurrentUser();
  const { status, requestPermission } = usePermission('notifications');
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="notifications-off-outline"
      text={t(`off.${role}`)}
      actionLabel={t('turnOn')}
      onPress={requestPermission}
    />
  );
}
