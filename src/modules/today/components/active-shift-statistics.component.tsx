import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared';
import { summarizeFares, useShiftFares } from '../../fare';
import type { Shift } from '../../shift';
import { TripStatistics } from './trip-statistics.component';

export function ActiveShiftStatistics({
  shift,
}: {
  shift: Shift;
}): ReactElement {
  const { t } = useTranslation('today');
  const format = useFormatters();
  const { data: fares } = useShiftFares(shift.id);
  const value =
    fares && format.formatAmount(summarizeFares(fares).filsByMethod.cash);
  return (
    <TripStatistics
      trips={shift.trips}
      lastStatistic={{ label: t('statistics.cash'), value }}
    />
  );
}
