import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  useFormatters,
} from '../../../../shared';
import { ReportRow } from '../../components/report-row.component';
import { useMyReportsViewModel } from './my-reports.view-model';

export function MyReportsScreen(): ReactElement {
  const { t } = useTranslation('report');
  const format = useFormatters();
  const { reports, openNewReport } = useMyReportsViewModel();
  return (
    <Screen
      title={t('own.title')}
      footer={
        <Button icon="add" label={t('form.title')} onPress={openNewReport} />
      }
    >
      <PagedList
        query={reports}
        getKey={report => report.localId}
        renderRow={report => (
          <ReportRow
            report={report}
            status={report.status}
            subtitle={format.formatDayTime(report.createdAt)}
          />
        )}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('own.emptyTitle')}
            message={t('own.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
