import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../core';
import {
  EmptyState,
  FilterChips,
  openTab,
  PagedList,
  useAppNavigation,
  useFormatters,
  useScreenParams,
} from '../../../../shared';
import { formatTimeOrDay } from '../../../message';
import { ReportRow } from '../../components/report-row.component';
import type { Report } from '../../report.interface';
import { buildInboxReportsQuery } from '../../repositories/report.repository';
import { getDisplayedStatus } from '../../utils/report.util';

const STATUSES: Report['status'][] = ['open', 'resolved'];

export function ReportList(): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const format = useFormatters();
  const navigation = useAppNavigation();
  const status = useScreenParams<'Inbox'>()?.status ?? 'open';
  const describeReport = ({ vehicle, driver, createdAt }: Report): string =>
    format.joinParts(
      vehicle && t('common:busName', { fleetNo: vehicle.fleetNo }),
      driver.name,
      formatTimeOrDay(format, createdAt),
    );
  return (
    <PagedList
      query={useInfiniteQuery(buildInboxReportsQuery(useServices(), status))}
      getKey={report => report.id}
      renderRow={report => (
        <ReportRow
          report={report}
          status={getDisplayedStatus(report)}
          subtitle={describeReport(report)}
        />
      )}
      header={
        <FilterChips<Report['status']>
          options={STATUSES.map(value => ({
            value,
            label: t(`status.${value}`),
          }))}
          value={status}
          onChange={value => openTab(navigation, 'Inbox', { status: value })}
        />
      }
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t(`inbox.empty.${status}.title`)}
          message={t(`inbox.empty.${status}.message`)}
        />
      }
    />
  );
}
