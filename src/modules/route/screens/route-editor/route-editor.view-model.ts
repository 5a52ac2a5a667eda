import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices, type ApiError, type Schemas } from '../../../../core';
import {
  showToast,
  useAppNavigation,
  useConfirm,
  useDiscardGuard,
  useShowError,
  useShowFormError,
} from '../../../../shared';
import { useRouteDeletion } from '../../hooks/route-deletion.hook';
import { useFormatRouteFigures } from '../../hooks/route-figures.hook';
import { useRoutePreview } from '../../hooks/route-preview.hook';
import { useStopEditor } from '../../hooks/stop-editor.hook';
import { saveRoute, type Route } from '../../repositories/route.repository';
import {
  buildDraft,
  buildRouteBody,
  buildRouteSchema,
} from '../../utils/route-draft.util';
import { moveStop, type DraftStop } from '../../utils/stop-list.util';

export type RouteEditorViewModel = ReturnType<typeof useRouteEditorViewModel>;

export function useRouteEditorViewModel(route: Route | undefined) {
  const { t } = useTranslation('route');
  const services = useServices();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const formatFigures = useFormatRouteFigures();
  // A refetch must not advance the version that the draft was copied from.
  const [baseVersionId] = useState(route?.versionId);
  const [isShaping, setIsShaping] = useState(false);
  const form = useForm({
    defaultValues: buildDraft(route),
    resolver: zodResolver(buildRouteSchema(t)),
  });
  const { control } = form;
  const { errors, isDirty, isSubmitted } = form.formState;
  const [color, polyline, returnRouteId, stops] = useWatch({
    control,
    name: ['color', 'polyline', 'returnRouteId', 'stops'],
  });
  const editOptions = { shouldDirty: true, shouldValidate: isSubmitted };
  const setStops = (value: DraftStop[]): void =>
    form.setValue('stops', value, editOptions);
  const preview = useRoutePreview(stops, polyline);
  const showError = useShowError();
  const showFormError = useShowFormError(form);
  const allowLeaving = useDiscardGuard(isDirty);

  function closeEditor(): void {
    // Shifts, the Board and the planner all show routes.
    services.queryClient.invalidateQueries();
    allowLeaving();
    navigation.goBack();
  }

  async function confirmOverwrite(body: Schemas['RouteUpdate']): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.changedTitle'),
      message: t('editor.changedMessage'),
      confirmLabel: t('editor.changedConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate({ ...body, baseVersionId: null });
    }
  }

  const { isPending, mutate } = useMutation({
    mutationFn: (body: Schemas['RouteUpdate']) =>
      saveRoute(services, route?.id, body),
    onSuccess() {
      showToast('success', t('editor.saved'));
      closeEditor();
    },
    onError(error, body): void {
      const { code, fields = [] } = error as Partial<ApiError>;
      if (code === 'route_changed') {
        confirmOverwrite(body);
      } else if (fields.some(({ field }) => /^(stops|polyline)/.test(field))) {
        // The preview has already marked the stop.
        showError(error);
      } else {
        showFormError(error);
      }
    },
  });

  return {
    color,
    control,
    deletion: useRouteDeletion(closeEditor),
    isSaving: isPending,
    isShaping: isShaping && stops.length >= 2,
    preview,
    returnRouteError: errors.returnRouteId?.message,
    returnRouteId,
    stopEditor: useStopEditor(stops, setStops, preview.layoutError),
    stops,
    stopsError: errors.stops?.message,
    subtitle:
      stops.length > 0
        ? formatFigures({ ...preview, stopCount: stops.length })
        : undefined,
    discardSourceLine: () => form.setValue('polyline', null, editOptions),
    reorderStops: (fromIndex: number, toIndex: number) =>
      setStops(moveStop(stops, fromIndex, toIndex)),
    setColor: (value: string) => form.setValue('color', value, editOptions),
    setIsShaping,
    setReturnRouteId: (value: string | null) =>
      form.setValue('returnRouteId', value, editOptions),
    setStops,
    submitForm: form.handleSubmit(draft =>
      mutate({ ...buildRouteBody(draft), baseVersionId }),
    ),
  };
}
