import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createLocalId, selectIsOnline, useServices } from '../../../../core';
import {
  showToast,
  useAppNavigation,
  useAwaitWrite,
  useDiscardGuard,
} from '../../../../shared';
import { useIsBusMoving } from '../../../guidance';
import { useReportAttachments } from '../../hooks/report-attachments.hook';
import type { ReportCategory } from '../../report.interface';

export function useNewReportViewModel() {
  const { t } = useTranslation('report');
  const { adapters, queue, store } = useServices();
  const navigation = useAppNavigation();
  const awaitWrite = useAwaitWrite();
  const attachments = useReportAttachments();
  // One id per form, so that a double tap stores one report.
  const [localId] = useState(createLocalId);
  const [category, setCategory] = useState<ReportCategory | null>(null);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allowLeaving = useDiscardGuard(text.trim() !== '');

  const write = useMutation({
    mutationFn: (chosenCategory: ReportCategory) =>
      awaitWrite(
        queue.enqueueWrite({
          kind: 'report.create',
          body: {
            localId,
            category: chosenCategory,
            text: text.trim(),
            tripId: attachments.trip?.id,
            shiftId: attachments.shift?.id,
            lat: attachments.fix?.lat,
            lng: attachments.fix?.lng,
          },
        }),
      ),
    onSuccess(isStored) {
      if (isStored && navigation.isFocused()) {
        const isOnline = selectIsOnline(store.getState());
        adapters.haptics.trigger('success');
        showToast('success', t(isOnline ? 'form.sent' : 'form.queued'));
        allowLeaving();
        navigation.goBack();
      }
    },
  });

  return {
    attachments,
    category,
    setCategory,
    text,
    setText,
    isMoving: useIsBusMoving(),
    isCategoryMissing: isSubmitted && category === null,
    isSending: write.isPending,
    sendReport: () =>
      category ? write.mutate(category) : setIsSubmitted(true),
    openOwnReports: () =>
      navigation.navigate('MyReports', undefined, { pop: true }),
  };
}
