import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../core';
import { Card, Row, Statistic, useFormatters } from '../../../shared';
import type { Trip } from '../../shift';
import { summarizeTrips } from '../../trip';

const NO_VALUE = '—';

interface TripStatisticsProps {
  trips: Trip[];
  lastStatistic: { label: string; value: string | undefined };
}

export function TripStatistics({
  trips,
  lastStatistic,
}: TripStatisticsProps): ReactElement {
  const { t } = useTranslation('today');
  const format = useFormatters();
  const { passengerCount, onTimePercent } = summarizeTrips(
    trips,
    useServerConfig(),
  );
  return (
    <Card>
      <Row align="flex-start">
        <Statistic
          label={t('statistics.passengers')}
          value={format.formatNumber(passengerCount)}
        />
        <Statistic
          label={t('statistics.onTime')}
          value={onTimePercent === null ? NO_VALUE : `${onTimePercent}%`}
        />
        <Statistic
          label={lastStatistic.label}
          value={lastStatistic.value ?? NO_VALUE}
        />
      </Row>
    </Card>
  );
}
