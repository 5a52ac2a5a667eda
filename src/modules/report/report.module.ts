import type { Schemas } from '../../core';
import type { AppModule } from '../../shared';
import type { InboxSection } from './report.interface';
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
      Inbox: { tab?: InboxSection } | undefined;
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
};
