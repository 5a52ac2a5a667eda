import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createLocalId, useServerConfig, useServices } from '../../../../core';
import {
  buildAccountKey,
  normalizeDigits,
  showToast,
  toDecimalString,
  toFils,
  useAwaitWrite,
  useConfirm,
  useConfirmDiscard,
  useFormatters,
} from '../../../../shared';
import { FARE_METHODS } from '../../fare.constant';
import type { FareMethod } from '../../fare.interface';
import { parseAmount } from '../../utils/amount.util';

/** The preset tile that opens the amount field. */
export const OTHER_AMOUNT = 'other';
const CONFIRMATION_FACTOR = 10;

function useFareSchema() {
  const { t } = useTranslation('fare');
  const format = useFormatters();
  const maxFils = toFils(useServerConfig().maxFareAmount);
  return z
    .object({
      method: z.enum(FARE_METHODS),
      preset: z.string(),
      amount: z.string(),
      accountRef: z.string(),
    })
    .transform(({ method, preset, amount, accountRef }, context) => {
      const addIssue = (field: string, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      const { fils = 0, problem } = parseAmount(
        preset === OTHER_AMOUNT ? amount : preset,
        maxFils,
      );
      if (problem) {
        const max = format.formatMoney(maxFils);
        addIssue('amount', t(`amountProblems.${problem}`, { max }));
      }
      const isPostpaid = method === 'postpaid';
      if (isPostpaid && buildAccountKey(accountRef) === '') {
        addIssue('accountRef', t('accountMissing'));
      }
      return {
        method,
        fils,
        accountRef: isPostpaid ? normalizeDigits(accountRef) : undefined,
      };
    });
}

export function useAddFareViewModel(tripId: string, onClose: () => void) {
  const { t } = useTranslation('fare');
  const { adapters, queue } = useServices();
  const { farePresets, maxAccountRefLength } = useServerConfig();
  const format = useFormatters();
  const awaitWrite = useAwaitWrite();
  const requestConfirmation = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  // One id for as long as the sheet is open, so a double tap on Save stores one fare.
  const [localId] = useState(createLocalId);
  const form = useForm({
    defaultValues: {
      method: 'cash' as FareMethod,
      preset: farePresets[0] ?? OTHER_AMOUNT,
      amount: '',
      accountRef: '',
    },
    resolver: zodResolver(useFareSchema()),
  });
  const [method, preset, amount, accountRef] = useWatch({
    control: form.control,
    name: ['method', 'preset', 'amount', 'accountRef'],
  });

  const saveFare = form.handleSubmit(async ({ fils, ...fields }) => {
    const money = format.formatMoney(fils);
    const limitFils =
      Math.max(...farePresets.map(toFils)) * CONFIRMATION_FACTOR;
    const isConfirmed =
      fils <= limitFils ||
      (await requestConfirmation({
        title: t('largeAmount.title', { money }),
        message: t('largeAmount.message'),
        confirmLabel: t('largeAmount.confirm'),
        cancelLabel: t('largeAmount.cancel'),
      }));
    const body = { ...fields, localId, tripId, amount: toDecimalString(fils) };
    if (
      isConfirmed &&
      (await awaitWrite(queue.enqueueWrite({ kind: 'fare.create', body })))
    ) {
      adapters.haptics.trigger('success');
      showToast('success', t('saved', { money }));
      onClose();
    }
  });

  return {
    control: form.control,
    method,
    preset,
    accountRef,
    farePresets,
    maxAccountRefLength,
    isSaving: form.formState.isSubmitting,
    saveFare,
    selectMethod: (value: FareMethod) => form.setValue('method', value),
    selectPreset: (value: string) => form.setValue('preset', value),
    selectAccount: (value: string) =>
      form.setValue('accountRef', value, { shouldValidate: true }),
    async requestClose(): Promise<void> {
      if (!(amount || accountRef) || (await confirmDiscard())) {
        onClose();
      }
    },
  };
}
