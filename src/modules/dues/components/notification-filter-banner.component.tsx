import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared';

export function NotificationFilterBanner({
  onClear,
}: {
  onClear(): void;
}): ReactElement {
  const { t } = useTranslation('dues');
  return (
    <Banner
      tone="primary"
      icon="notifications-outline"
      text={t('fromNotification')}
      actionLabel={t('showAll')}
      onPress={onClear}
    />
  );
}
