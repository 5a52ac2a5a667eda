import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isolateText } from '../../../core';
import {
  AppText,
  Column,
  IconCircle,
  Row,
  SPACING,
  Touchable,
  useAppNavigation,
} from '../../../shared';
import { MessageText } from '../../message';
import type { DisplayedStatus, ReportItem } from '../report.interface';
import { CATEGORY_ICONS } from '../utils/report.util';
import { ReportStatusChip } from './report-status-chip.component';

interface ReportHeadingProps {
  report: Pick<ReportItem, 'category'>;
  status: DisplayedStatus;
  subtitle: string;
}

export function ReportHeading({
  report: { category },
  status,
  subtitle,
}: ReportHeadingProps): ReactElement {
  const { t } = useTranslation('report');
  return (
    <Row>
      <IconCircle
        icon={CATEGORY_ICONS[category]}
        tone={status === 'urgent' ? 'danger' : 'primary'}
      />
      <Column flex={1} gap={1}>
        <Row gap={SPACING.sm}>
          <AppText variant="title" style={styles.title}>
            {t(`category.${category}`)}
          </AppText>
          <ReportStatusChip status={status} />
        </Row>
        <AppText variant="metadata" color="secondary">
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}

interface ReportRowProps extends ReportHeadingProps {
  report: ReportItem;
}

/** A queued report has no page of its own yet, so its row does not open. */
export function ReportRow(props: ReportRowProps): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useAppNavigation();
  const { id: reportId, text, replies } = props.report;
  const lastReply = replies.at(-1);
  return (
    <Touchable
      disabled={reportId === null}
      onPress={() =>
        reportId && navigation.navigate('ReportDetail', { reportId })
      }
      style={styles.row}
    >
      <ReportHeading {...props} />
      {text !== '' && <MessageText body={text} numberOfLines={2} />}
      {lastReply && (
        <AppText variant="label" color="primaryText" numberOfLines={2}>
          {t('lastReply', { body: isolateText(lastReply.body) })}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: 14 },
  title: { flex: 1 },
});
