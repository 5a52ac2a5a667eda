import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { useServerConfig } from '../../../core';
import {
  AppText,
  Card,
  Column,
  Row,
  SPACING,
  useFormatters,
  useTheme,
  type Colors,
} from '../../../shared';
import { MISSING_VALUE } from '../profile.constant';
import type { Metrics } from '../profile.interface';

const BAR_GAP = 10;
const CHART_HEIGHT = 90;
/** Leaves room for the label above a bar of 100%. */
const MAX_VALUE = 118;
/** Keeps the bar of a day off or of 0% visible. */
const MIN_BAR_VALUE = 5;

interface DayColumn {
  instantMs: number;
  percent: number | null;
  isToday: boolean;
}

function buildBar(
  { percent, isToday }: DayColumn,
  colors: Colors,
  t: TFunction<'profile'>,
): barDataItem {
  const workedColor = isToday ? colors.primary : colors.primarySoft;
  // Today is not a day off until it has ended.
  const emptyLabel = isToday ? MISSING_VALUE : t('chart.off');
  return {
    value: Math.max(percent ?? 0, MIN_BAR_VALUE),
    frontColor: percent === null ? colors.border : workedColor,
    topLabelComponent: () => (
      <AppText
        variant="chip"
        color={percent === null ? 'muted' : 'text'}
        maxFontSizeMultiplier={1}
      >
        {percent === null ? emptyLabel : t('percent', { value: percent })}
      </AppText>
    ),
  };
}

export function WeeklyChart({ days }: Pick<Metrics, 'days'>): ReactElement {
  const { t } = useTranslation('profile');
  const { colors, isRtl } = useTheme();
  const format = useFormatters();
  const { agencyTimeZone } = useServerConfig();
  const [width, setWidth] = useState(0);
  const columns = days.map(({ date, onTimePercent }, index) => ({
    instantMs: moment.tz(date, agencyTimeZone).valueOf(),
    percent: onTimePercent === null ? null : Math.round(onTimePercent),
    isToday: index === days.length - 1,
  }));
  const bars = columns.map(column => buildBar(column, colors, t));
  const dates = columns.map(({ instantMs }) =>
    format.formatShortDate(instantMs),
  );

  return (
    <Card>
      <Row justify="space-between">
        <AppText role="heading" variant="title" style={styles.title}>
          {t('chart.title')}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {`${dates[0]} – ${dates[dates.length - 1]}`}
        </AppText>
      </Row>
      <Column gap={SPACING.xs}>
        {/* The chart library only draws from left to right, so Arabic reverses the data. */}
        <View
          aria-hidden
          testID="weekly-chart"
          style={styles.chart}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <BarChart
              data={isRtl ? [...bars].reverse() : bars}
              width={width}
              height={CHART_HEIGHT}
              maxValue={MAX_VALUE}
              barWidth={(width + BAR_GAP) / bars.length - BAR_GAP}
              barBorderRadius={SPACING.sm}
              spacing={BAR_GAP}
              initialSpacing={0}
              endSpacing={0}
              xAxisThickness={0}
              xAxisLabelsHeight={0}
              yAxisThickness={0}
              yAxisLabelWidth={0}
              hideYAxisText
              hideRules
              disablePress
              disableScroll
            />
          )}
        </View>
        <Row gap={0} style={styles.labels}>
          {columns.map(({ instantMs, percent, isToday }) => (
            <AppText
              key={instantMs}
              aria-label={t(percent === null ? 'chart.dayOff' : 'chart.day', {
                day: format.formatWeekday(instantMs),
                value: percent ?? 0,
              })}
              variant="caption"
              weight={isToday ? 'bold' : 'regular'}
              color={isToday ? 'text' : 'secondary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {format.formatWeekday(instantMs, 'short')}
            </AppText>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  chart: { direction: 'ltr', height: CHART_HEIGHT + 12 },
  labels: { marginHorizontal: -BAR_GAP / 2 },
  label: { flex: 1 },
});
