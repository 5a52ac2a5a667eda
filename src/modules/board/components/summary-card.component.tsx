import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  openTab,
  Row,
  SIZE,
  SPACING,
  Statistic,
  Touchable,
  useAppNavigation,
} from '../../../shared';
import { useOpenReportCount } from '../../report';
import type { FleetSummary } from '../utils/entries.util';

export function SummaryCard({
  onTimePercent,
  lateCount,
  earlyCount,
}: FleetSummary): ReactElement {
  const { t } = useTranslation('board');
  const navigation = useAppNavigation();
  const openReportCount = useOpenReportCount();
  return (
    <Card style={styles.card}>
      <Row align="flex-start" gap={SPACING.sm}>
        <Statistic
          flex={1.3}
          value={onTimePercent === null ? '—' : `${onTimePercent}%`}
          label={t('summary.onTime')}
        />
        <Statistic
          value={lateCount}
          label={t('summary.late')}
          color={lateCount > 0 ? 'warning' : 'text'}
        />
        <Statistic
          value={earlyCount}
          label={t('summary.early')}
          color={earlyCount > 0 ? 'danger' : 'text'}
        />
        <Touchable
          aria-label={`${t('summary.openReports')}: ${openReportCount}`}
          onPress={() => openTab(navigation, 'Inbox', { tab: 'reports' })}
          style={styles.reports}
        >
          <Statistic
            value={openReportCount}
            label={t('summary.openReports')}
            color={openReportCount > 0 ? 'danger' : 'text'}
          />
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.gap },
  reports: { flex: 1.5, flexDirection: 'row', minHeight: SIZE.touch },
});
