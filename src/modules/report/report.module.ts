import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../core';
import type { AppModule } from '../../shared';
import { useUnreadMessages } from '../message';
import { useOpenReportCount } from './hooks/open-report-count.hook';
import type { InboxSection, Report } from './report.interface';
import { InboxScreen } from './screens/inbox/inbox.screen';
import { MyReportsScreen } from './screens/my-reports/my-reports.screen';
import { NewReportScreen } from './screens/new-report/new-report.screen';
import { ReportDetailScreen } from './screens/report-detail/report-detail.screen';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      report: typeof en;
    }
    interface WriteBodies {
      'report.create': Schemas['ReportCreate'];
    }
    interface TabParams {
      Inbox: { tab?: InboxSection; status?: Report['status'] } | undefined;
    }
    interface ScreenParams {
      NewReport: undefined;
      MyReports: undefined;
      ReportDetail: { reportId: string };
    }
  }
}

export const reportModule: AppModule = {
  name: 'report',
  translations: { en, ar },
  tabs: [
    {
      name: 'Inbox',
      role: 'dispatcher',
      index: 2,
      icon: 'file-tray',
      component: InboxScreen,
      useLabel: () => useTranslation('report').t('inbox.title'),
      useBadgeCount: () =>
        useOpenReportCount() + useUnreadMessages().unreadCount,
    },
  ],
  screens: [
    { name: 'NewReport', role: 'driver', component: NewReportScreen },
    { name: 'MyReports', role: 'driver', component: MyReportsScreen },
    { name: 'ReportDetail', component: ReportDetailScreen },
  ],
};
