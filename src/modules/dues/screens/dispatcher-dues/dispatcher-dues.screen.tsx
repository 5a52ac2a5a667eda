import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  EmptyState,
  IconButton,
  NoResults,
  PagedList,
  Screen,
  SIZE,
  useFormatters,
  useTheme,
} from '../../../../shared';
import { NotificationBell } from '../../../notification';
import { AccountRow } from '../../components/account-row.component';
import { SettlementRow } from '../../components/settlement-row.component';
import { DispatcherDuesHeader } from './dispatcher-dues-header.component';
import { useDispatcherDuesViewModel } from './dispatcher-dues.view-model';

export function DispatcherDuesScreen(): ReactElement {
  const { t } = useTranslation('dues');
  const { colors } = useTheme();
  const format = useFormatters();
  const viewModel = useDispatcherDuesViewModel();
  const { filter, search, summary } = viewModel;

  function getSubtitle(): string | undefined {
    const checkedAt = summary?.remindersCheckedAt;
    if (!checkedAt) {
      return summary && t('dispatcher.neverChecked');
    }
    return summary.isReminderJobStale
      ? t('dispatcher.lastChecked', { time: format.formatDayTime(checkedAt) })
      : t('dispatcher.checkedAt', { time: format.formatTime(checkedAt) });
  }

  function renderEmptyState(): ReactElement {
    if (search.text) {
      return <NoResults />;
    }
    const isNarrowed = filter.bucket || viewModel.isNotificationFiltered;
    const kind = isNarrowed ? 'filtered' : filter.status;
    return (
      <EmptyState
        icon={kind === 'settled' ? 'receipt-outline' : 'checkmark-done-outline'}
        tone={kind === 'settled' ? 'primary' : 'success'}
        title={t(`dispatcher.emptyTitles.${kind}`)}
        message={t(`dispatcher.emptyMessages.${kind}`)}
      />
    );
  }

  const listProps = {
    header: <DispatcherDuesHeader viewModel={viewModel} />,
    empty: renderEmptyState(),
    onRefresh: viewModel.refreshAll,
  };
  return (
    <Screen
      title={t('title')}
      subtitle={getSubtitle()}
      search={search}
      searchPlaceholder={t('dispatcher.searchPlaceholder')}
      actions={
        <>
          {viewModel.isSendingEmail ? (
            <ActivityIndicator color={colors.primary} style={styles.spinner} />
          ) : (
            <IconButton
              icon="mail-outline"
              label={t('email.action')}
              onPress={viewModel.sendEmail}
            />
          )}
          <NotificationBell variant="plain" />
        </>
      }
    >
      {filter.status === 'settled' ? (
        <PagedList
          {...listProps}
          query={viewModel.settlementsQuery}
          getKey={settlement => settlement.id}
          renderRow={settlement => (
            <SettlementRow
              settlement={settlement}
              onPress={() => viewModel.openAccount(settlement.accounts[0])}
            />
          )}
        />
      ) : (
        <PagedList
          {...listProps}
          query={viewModel.accountsQuery}
          getKey={account => account.accountKey}
          renderRow={account => (
            <AccountRow
              account={account}
              nowMs={viewModel.nowMs}
              onPress={() => viewModel.openAccount(account)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { width: SIZE.touch } });
