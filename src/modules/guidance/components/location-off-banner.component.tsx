import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared';
import { useLocationAccess } from '../hooks/location-access.hook';

/** For an active shift. Renders nothing while the app has the location permission. */
export function LocationOffBanner(): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { isLocationOff, actionLabel, requestAccess } = useLocationAccess();
  return isLocationOff ? (
    <Banner
      icon="location-outline"
      text={t('access.banner')}
      actionLabel={actionLabel}
      onPress={requestAccess}
    />
  ) : null;
}
