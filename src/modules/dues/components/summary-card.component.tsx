import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AGE_SCALE_COLORS,
  AppText,
  Card,
  Column,
  Row,
  SPACING,
  StatusChip,
  toFils,
  Touchable,
  useFormatters,
} from '../../../shared';
import type { AgeBucket, DuesSummary } from '../dues.interface';

const MAX_BAR_HEIGHT = 62;
const MIN_BAR_HEIGHT = 4;
const AMOUNT_HEIGHT = 24;

interface SummaryCardProps {
  summary: DuesSummary;
  selectedBucket: AgeBucket | undefined;
  onBucketPress(bucket: AgeBucket): void;
}

function BucketChart({
  summary,
  selectedBucket,
  onBucketPress,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation('dues');
  const format = useFormatters();
  const maxFils = Math.max(
    1,
    ...summary.buckets.map(total => toFils(total.amount)),
  );
  return (
    <Row gap={SPACING.xs} align="stretch" style={styles.chart}>
      {summary.buckets.map(({ bucket, amount }, index) => {
        const fils = toFils(amount);
        const label = t(`buckets.${bucket}`);
        const isSelected = bucket === selectedBucket;
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * fils) / maxFils),
          backgroundColor: AGE_SCALE_COLORS[index],
          opacity: selectedBucket === undefined || isSelected ? 1 : 0.3,
        };
        return (
          <Touchable
            key={bucket}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${label}, ${format.formatMoney(fils)}`}
            onPress={() => onBucketPress(bucket)}
            style={styles.column}
          >
            <Column gap={3} justify="flex-end" style={styles.plot}>
              <AppText
                variant="chip"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {format.formatNumber(Math.ceil(fils / 100))}
              </AppText>
              <View style={[styles.bar, barStyle]} />
            </Column>
            <AppText
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'text' : 'secondary'}
              align="center"
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function SummaryCard(props: SummaryCardProps): ReactElement {
  const { t } = useTranslation(['dues', 'notification']);
  const format = useFormatters();
  const { outstanding, overdue } = props.summary;
  return (
    <Card style={styles.card}>
      <Column gap={0}>
        <AppText variant="metadata" color="secondary">
          {format.joinParts(
            t('dispatcher.outstanding'),
            t('notification:fareCount', { count: outstanding.fareCount }),
          )}
        </AppText>
        <Row gap={SPACING.xs} justify="space-between" style={styles.total}>
          <AppText variant="display">
            {format.formatMoney(toFils(outstanding.amount))}
          </AppText>
          {overdue.fareCount > 0 && (
            <StatusChip
              tone="warning"
              label={t('dispatcher.overdueAmount', {
                amount: format.formatAmount(toFils(overdue.amount)),
              })}
            />
          )}
        </Row>
      </Column>
      <BucketChart {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.gap },
  total: { flexWrap: 'wrap' },
  chart: { marginHorizontal: -SPACING.sm },
  column: { flex: 1, gap: 3 },
  // A fixed height keeps the bars on one baseline when a label wraps.
  plot: { height: MAX_BAR_HEIGHT + AMOUNT_HEIGHT },
  bar: { marginHorizontal: 2, borderRadius: 8 },
});
