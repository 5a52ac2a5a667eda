import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen, ScrollContent } from '../../../../shared';
import { Composer } from '../../../message';
import { ShiftActions } from '../../../planner';
import { ReportContext, ReportConversation } from './report-content.component';
import { useReportDetailViewModel } from './report-detail.view-model';
import { ReportMap } from './report-map.component';

export function ReportDetailScreen(): ReactElement {
  const { t } = useTranslation('report');
  const { report, draft, isDispatcher, isResolving, confirmAndResolve } =
    useReportDetailViewModel();
  return (
    <Screen
      title={t('detail.title')}
      actions={
        isDispatcher &&
        report.data?.status === 'open' && (
          <Button
            variant="link"
            icon="checkmark-circle-outline"
            label={t('detail.resolve')}
            isBusy={isResolving}
            onPress={confirmAndResolve}
          />
        )
      }
      footer={
        isDispatcher &&
        report.data?.driver.active && (
          <Composer label={t('detail.compose')} draft={draft} />
        )
      }
    >
      <QueryView query={report} skeletonCardHeight={150}>
        {data => (
          <ScrollContent onRefresh={report.refetch}>
            <ReportConversation report={data} isDispatcher={isDispatcher} />
            {isDispatcher && data.shiftId && data.isUrgent && (
              <ShiftActions shiftId={data.shiftId} />
            )}
            <ReportMap report={data} />
            <ReportContext report={data} isDispatcher={isDispatcher} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
