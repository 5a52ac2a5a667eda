import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  openTab,
  Screen,
  useAppNavigation,
  useScreenParams,
} from '../../../../shared';
import { BroadcastList, ThreadList, useUnreadMessages } from '../../../message';
import { useOpenReportCount } from '../../hooks/open-report-count.hook';
import { ReportList } from './report-list.component';
import { SectionTabs } from './section-tabs.component';

const SECTION_LISTS = {
  reports: ReportList,
  threads: ThreadList,
  broadcasts: BroadcastList,
};

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useAppNavigation();
  // The section and status are screen parameters, so that the Board always opens the open reports.
  const section = useScreenParams<'Inbox'>()?.tab ?? 'reports';
  const counts = {
    reports: useOpenReportCount(),
    threads: useUnreadMessages().unreadCount,
  };
  const SectionList = SECTION_LISTS[section];
  return (
    <Screen
      title={t('inbox.title')}
      actions={
        <Button
          variant="link"
          icon="megaphone-outline"
          label={t('inbox.broadcast')}
          onPress={() => navigation.navigate('Broadcast')}
        />
      }
    >
      <SectionTabs
        value={section}
        counts={counts}
        onChange={tab => openTab(navigation, 'Inbox', { tab })}
      />
      <SectionList />
    </Screen>
  );
}
