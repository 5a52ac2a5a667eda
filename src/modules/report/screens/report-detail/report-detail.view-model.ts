import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCurrentUser, useServices } from '../../../../core';
import {
  showToast,
  useAppNavigation,
  useConfirm,
  useDiscardGuard,
  useScreenParams,
  useShowError,
} from '../../../../shared';
import { useDraft } from '../../../message';
import {
  buildReportQuery,
  replyToReport,
  resolveReport,
} from '../../repositories/report.repository';

export function useReportDetailViewModel() {
  const { t } = useTranslation('report');
  const services = useServices();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { reportId } = useScreenParams<'ReportDetail'>();
  const report = useQuery(buildReportQuery(services, reportId));
  const draft = useDraft(reply => replyToReport(services, reportId, reply));
  useDiscardGuard(!draft.isBlank);

  const resolution = useMutation({
    mutationFn: () => resolveReport(services, reportId),
    onError: useShowError(),
    onSuccess() {
      showToast('success', t('detail.resolved'));
      if (draft.isBlank && navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  async function confirmAndResolve(): Promise<void> {
    const isConfirmed =
      Boolean(report.data?.replies.length) ||
      (await requestConfirmation({
        title: t('detail.confirmTitle'),
        message: t('detail.confirmMessage'),
        confirmLabel: t('detail.resolve'),
      }));
    if (isConfirmed) {
      resolution.mutate();
    }
  }

  return {
    report,
    draft,
    isDispatcher: useCurrentUser().role === 'dispatcher',
    isResolving: resolution.isPending,
    confirmAndResolve,
  };
}
