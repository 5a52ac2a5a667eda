import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, buildAccountKey, useFormatters } from '../../../shared';
import { useDriverDues } from '../hooks/driver-dues.hook';
import { sumDriverDues } from '../utils/driver-dues.util';

/** Renders nothing unless the typed account already owes on the current bus. */
export function AccountDuesWarning({
  accountRef,
}: {
  accountRef: string;
}): ReactElement | null {
  const { t } = useTranslation('dues');
  const format = useFormatters();
  const accountKey = buildAccountKey(accountRef);
  const dues = useDriverDues().filter(
    due => due.isOnCurrentBus && buildAccountKey(due.accountRef) === accountKey,
  );
  const [oldestDue] = dues;
  if (oldestDue === undefined) {
    return null;
  }
  return (
    <Banner
      icon="alert-circle"
      text={t('accountOwes', {
        amount: format.formatMoney(sumDriverDues(dues)),
        time: format.formatDayTime(oldestDue.createdAt),
      })}
    />
  );
}
