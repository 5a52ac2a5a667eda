import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNowMs, useServices, type Schemas } from '../../../../core';
import {
  showToast,
  useAppNavigation,
  useConfirm,
  useSearch,
  useShowError,
} from '../../../../shared';
import type { AgeBucket } from '../../dues.interface';
import { useDuesMutation } from '../../hooks/dues-mutation.hook';
import { useNotificationFilter } from '../../hooks/notification-filter.hook';
import {
  buildAccountsQuery,
  buildSettlementsQuery,
  buildSummaryQuery,
  refetchDues,
} from '../../repositories/dispatcher-dues.repository';

export type StatusFilter = 'pending' | 'overdue' | 'settled';

interface Filter {
  status: StatusFilter;
  bucket?: AgeBucket;
}

const DEFAULT_FILTER: Filter = { status: 'pending' };

function useSummaryEmail() {
  const { t } = useTranslation('dues');
  const { api } = useServices();
  const requestConfirmation = useConfirm();
  const { isPending, mutate } = useDuesMutation(
    (_: void) => api.post('/dues/emails'),
    {
      onSuccess: ({ recipient }) =>
        showToast('success', t('email.success', { recipient })),
      onError: useShowError(),
    },
  );

  async function sendEmail(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('email.title'),
      message: t('email.message'),
      confirmLabel: t('email.submit'),
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return { isSendingEmail: isPending, sendEmail };
}

export function useDispatcherDuesViewModel() {
  const services = useServices();
  const navigation = useAppNavigation();
  const { notificationId, clearNotificationFilter } = useNotificationFilter();
  const [chosenFilter, setChosenFilter] = useState(DEFAULT_FILTER);
  // A notification shows all of its dues, whatever was chosen before.
  const filter = notificationId ? DEFAULT_FILTER : chosenFilter;
  const { bucket, status } = filter;
  const search = useSearch();
  const searchText = (!notificationId && search.text) || undefined;
  const isOverdue = status === 'overdue';
  const accountsQuery = useInfiniteQuery({
    ...buildAccountsQuery(services, {
      bucket,
      isOverdue,
      notificationId,
      search: searchText,
    }),
    enabled: status !== 'settled',
  });
  const settlementsQuery = useInfiniteQuery({
    ...buildSettlementsQuery(services, searchText),
    enabled: status === 'settled',
  });

  function changeFilter(changes: Partial<Filter>): void {
    setChosenFilter({ ...filter, ...changes });
    if (notificationId) {
      clearNotificationFilter();
    }
  }

  return {
    ...useSummaryEmail(),
    accountsQuery,
    settlementsQuery,
    summary: useQuery(buildSummaryQuery(services)).data,
    filter,
    isNotificationFiltered: notificationId !== undefined,
    nowMs: useNowMs(),
    refreshAll: () => refetchDues(services),
    showAll: () => changeFilter(DEFAULT_FILTER),
    selectStatus: (newStatus: StatusFilter) =>
      changeFilter({ status: newStatus, bucket: undefined }),
    toggleBucket: (pressedBucket: AgeBucket) =>
      changeFilter({
        status: 'pending',
        bucket: pressedBucket === bucket ? undefined : pressedBucket,
      }),
    search: {
      ...search,
      isOpen: search.isOpen && !notificationId,
      toggle() {
        changeFilter({ bucket: undefined });
        // A search that a notification's filter hides is already open.
        if (!notificationId || !search.isOpen) {
          search.toggle();
        }
      },
    },
    openAccount(account: Schemas['AccountLabel'] | undefined) {
      if (account) {
        const { accountKey, accountRef } = account;
        navigation.navigate('DueAccount', { accountKey, accountRef });
      }
    },
  };
}

export type DispatcherDuesViewModel = ReturnType<
  typeof useDispatcherDuesViewModel
>;
