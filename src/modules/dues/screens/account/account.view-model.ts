import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNowMs, useServices, type Schemas } from '../../../../core';
import {
  showToast,
  toFils,
  useDiscardGuard,
  useFormatters,
  useOpenCount,
  useScreenParams,
  useShowError,
  useShowFormError,
} from '../../../../shared';
import type { Due } from '../../dues.interface';
import { useDuesMutation } from '../../hooks/dues-mutation.hook';
import {
  buildAccountQuery,
  buildHistoryQuery,
  refetchDues,
} from '../../repositories/dispatcher-dues.repository';

/** A sheet keeps the fares that it was opened with, whatever syncs meanwhile. */
export type AccountAction =
  | { name: 'void' | 'correct' | 'remind'; dues: Due[] }
  | { name: 'pause' }
  | { name: 'undo'; settlementId: string };

function useSettlement(selectedDues: Due[], onSettled: () => void) {
  const { t } = useTranslation('dues');
  const { api } = useServices();
  const format = useFormatters();
  const form = useForm({ defaultValues: { receiptNumber: '' } });
  const { control } = form;
  const receiptNumber = useWatch({ control, name: 'receiptNumber' }).trim();
  useDiscardGuard(receiptNumber !== '' && selectedDues.length > 0);
  const { isPending, mutate } = useDuesMutation(
    (fields: Omit<Schemas['SettlementCreate'], 'localId'>, localId) =>
      api.post('/settlements', { body: { ...fields, localId } }),
    {
      onSuccess(settlement) {
        const amount = format.formatMoney(toFils(settlement.amount));
        showToast('success', t('history.settled', { amount }));
        form.reset();
        onSettled();
      },
      onError: useShowFormError(form),
    },
  );
  return {
    control,
    isSettling: isPending,
    settleSelected: form.handleSubmit(() =>
      mutate({
        fareIds: selectedDues.map(due => due.id),
        receiptNumber: receiptNumber || null,
      }),
    ),
  };
}

export function useAccountViewModel() {
  const { t } = useTranslation('dues');
  const services = useServices();
  const { accountKey, accountRef } = useScreenParams<'DueAccount'>();
  const query = useQuery(buildAccountQuery(services, accountKey));
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const [action, setAction] = useState<AccountAction | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dues = query.data?.dues ?? [];
  const selectedDues = dues.filter(due => selectedIds.has(due.id));
  const selectDues = (newDues: Due[]): void =>
    setSelectedIds(new Set(newDues.map(due => due.id)));
  const resumeMutation = useDuesMutation(
    (account: string) =>
      services.api.delete('/dues/accounts/{account}/pause', {
        path: { account },
      }),
    {
      onSuccess: () => showToast('success', t('history.resumed')),
      onError: useShowError(),
    },
  );

  function openSheet(newAction: AccountAction): void {
    setAction(newAction);
    setIsSheetOpen(true);
  }

  function openSelectionSheet(name: 'void' | 'correct'): void {
    const targetDues = dues.length === 1 ? dues : selectedDues;
    if (targetDues.length === 0) {
      showToast('danger', t('account.selectFirst'));
    } else {
      openSheet({ name, dues: targetDues });
    }
  }

  return {
    ...useSettlement(selectedDues, () => selectDues([])),
    accountKey,
    accountRef,
    query,
    historyQuery: useInfiniteQuery(buildHistoryQuery(services, accountKey)),
    dues,
    selectedDues,
    nowMs: useNowMs(),
    action,
    isSheetOpen,
    sheetOpenCount: useOpenCount(isSheetOpen),
    selectDues,
    openSheet,
    openSelectionSheet,
    closeSheet: () => setIsSheetOpen(false),
    resumeReminders: () => resumeMutation.mutate(accountKey),
    refreshAll: () => refetchDues(services),
  };
}
