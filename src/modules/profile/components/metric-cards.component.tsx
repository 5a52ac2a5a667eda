import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Row,
  SPACING,
  Statistic,
  Touchable,
  useFormatters,
} from '../../../shared';
import { MISSING_VALUE } from '../profile.constant';
import type { Metrics } from '../profile.interface';

interface MetricCardsProps {
  metrics: Metrics;
  onExplain(): void;
}

export function MetricCards({
  metrics,
  onExplain,
}: MetricCardsProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { formatNumber } = useFormatters();
  const { onTimePercent, completedTripCount, shiftHours, rules } = metrics;
  const statistics = [
    {
      label: t('metrics.onTime', { days: rules.onTimeWindowDays }),
      value:
        onTimePercent === null
          ? MISSING_VALUE
          : t('percent', { value: Math.round(onTimePercent) }),
    },
    { label: t('metrics.trips'), value: formatNumber(completedTripCount) },
    {
      label: t('metrics.hours'),
      value: t('common:units.hoursShort', { hours: formatNumber(shiftHours) }),
    },
  ];
  return (
    <Row align="stretch" gap={SPACING.sm}>
      {statistics.map(({ label, value }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${value}`}
          accessibilityHint={t('metrics.hint')}
          onPress={onExplain}
          style={styles.target}
        >
          <Card style={styles.card}>
            <Row>
              <Statistic label={label} value={value} />
            </Row>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: { flexGrow: 1, padding: SPACING.gap, paddingEnd: SPACING.xs },
});
