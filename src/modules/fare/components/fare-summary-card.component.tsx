import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  Column,
  RADIUS,
  Row,
  SPACING,
  useFormatters,
  useTheme,
} from '../../../shared';
import { FARE_METHODS, METHOD_APPEARANCES } from '../fare.constant';
import type { FareMethod, FareSummary } from '../fare.interface';

interface FareSummaryCardProps {
  caption: string;
  summary: FareSummary;
}

/** The total and its split by method. */
export function FareSummaryCard({
  caption,
  summary: { filsByMethod, totalFils },
}: FareSummaryCardProps): ReactElement {
  const { t } = useTranslation('fare');
  const { colors } = useTheme();
  const format = useFormatters();
  const getFill = (method: FareMethod) => ({
    backgroundColor: colors[METHOD_APPEARANCES[method].chartColor],
  });
  return (
    <Card>
      <Column gap={0}>
        <AppText variant="metadata" color="secondary">
          {caption}
        </AppText>
        <AppText variant="display">{format.formatMoney(totalFils)}</AppText>
      </Column>
      {totalFils > 0 && (
        <Row aria-hidden gap={SPACING.xs}>
          {FARE_METHODS.filter(method => filsByMethod[method] > 0).map(
            method => (
              <View
                key={method}
                style={[
                  styles.mark,
                  getFill(method),
                  { flexGrow: filsByMethod[method] },
                ]}
              />
            ),
          )}
        </Row>
      )}
      <Row align="flex-start">
        {FARE_METHODS.map(method => (
          <Column accessible key={method} flex={1} gap={0}>
            <AppText variant="barTitle" numberOfLines={1} adjustsFontSizeToFit>
              {format.formatAmount(filsByMethod[method])}
            </AppText>
            <Row gap={6}>
              <View style={[styles.mark, getFill(method)]} />
              <AppText variant="metadata" color="secondary">
                {t(`methods.${method}`)}
              </AppText>
            </Row>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
