import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  openTab,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import { useDriverDues } from '../hooks/driver-dues.hook';
import { sumDriverDues } from '../utils/driver-dues.util';

/** Leads to the Dues tab. Renders nothing unless a due is overdue. */
export function DuesBanner(): ReactElement | null {
  const { t } = useTranslation('dues');
  const format = useFormatters();
  const navigation = useAppNavigation();
  const dues = useDriverDues().filter(due => due.isOverdue);
  if (dues.length === 0) {
    return null;
  }
  const fares = t('overdueFareCount', { count: dues.length });
  const isOnBus = dues.every(due => due.isOnCurrentBus);
  return (
    <Banner
      icon="wallet"
      text={format.joinParts(
        isOnBus ? t('onThisBus', { fares }) : fares,
        format.formatMoney(sumDriverDues(dues)),
      )}
      onPress={() => openTab(navigation, 'Dues', { notificationId: undefined })}
    />
  );
}
