import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig, useServices, type Schemas } from '../../../../core';
import {
  openTab,
  parseInteger,
  showToast,
  useAppNavigation,
  useDebouncedValue,
  useDiscardGuard,
  useErrorText,
  useFormatters,
  useScreenParams,
  useShowError,
} from '../../../../shared';
import {
  buildPreviewQuery,
  SHIFTS_KEY,
} from '../../repositories/planner.repository';
import { DAY_MINUTES } from '../../utils/day.util';
import {
  buildPeriods,
  copyPlan,
  createCoverPlan,
  createPlan,
  type Plan,
} from '../../utils/plan.util';

const PREVIEW_DELAY_MS = 150;

/** Returns undefined for no text, and null for text that is no headway. */
function parseHeadway(text: string | undefined): number | null | undefined {
  if (text === undefined) {
    return undefined;
  }
  const minutes = parseInteger(text);
  return minutes && minutes <= DAY_MINUTES ? minutes : null;
}

export function useShiftPlannerViewModel() {
  const { t } = useTranslation('planner');
  const services = useServices();
  const navigation = useAppNavigation();
  const format = useFormatters();
  const getErrorText = useErrorText();
  const params = useScreenParams<'ShiftPlanner'>();
  const { agencyTimeZone } = useServerConfig();
  const derivePlan = params?.isCover ? createCoverPlan : copyPlan;
  const [initialPlan] = useState(() =>
    params?.sourceShift
      ? derivePlan(params.sourceShift, format.toAgencyTime(), agencyTimeZone)
      : createPlan(format.toAgencyTime(), params?.day),
  );
  const [plan, setPlan] = useState(initialPlan);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const allowLeaving = useDiscardGuard(plan !== initialPlan);

  const periods = useMemo(
    () => buildPeriods(plan, agencyTimeZone),
    [plan, agencyTimeZone],
  );
  const typedHeadway = parseHeadway(plan.headwayText);
  const request = useMemo(
    () =>
      plan.route && {
        driverId: plan.driver?.id,
        vehicleId: plan.vehicle?.id,
        routeId: plan.route.id,
        periods,
        headwayMinutes: typedHeadway,
      },
    [plan, periods, typedHeadway],
  );

  const save = useMutation({
    async mutationFn(
      body: Omit<Schemas['ShiftSeriesCreate'], 'headwayMinutes'>,
    ) {
      const headwayMinutes =
        typedHeadway ??
        (
          await services.queryClient.fetchQuery(
            buildPreviewQuery(services, request),
          )
        ).headwayMinutes;
      return services.api.post('/shift-series', {
        body: { ...body, headwayMinutes },
      });
    },
    onSuccess({ shifts }) {
      showToast('success', t('form.assigned', { count: shifts.length }));
      allowLeaving();
      if (params) {
        openTab(navigation, 'Shifts', { day: plan.day });
      } else {
        navigation.goBack();
      }
    },
    onError: useShowError(),
    onSettled() {
      services.queryClient.invalidateQueries({ queryKey: SHIFTS_KEY });
    },
  });

  const debouncedRequest = useDebouncedValue(request, PREVIEW_DELAY_MS);
  const previewQuery = useQuery({
    ...buildPreviewQuery(services, debouncedRequest),
    // Once saved, the plan would conflict with its own shifts.
    enabled: save.isIdle || save.isError,
    placeholderData: keepPreviousData,
  });
  const preview = previewQuery.data;
  const conflicts = preview?.conflicts ?? [];
  const refusal = preview?.refusal ?? undefined;
  const refusalText = refusal && getErrorText(refusal);
  const isHeadwayRefused = refusal?.fields[0]?.field === 'headwayMinutes';

  function getHeadwayErrorText(): string | undefined {
    if (typedHeadway === null) {
      return t('preview.headwayInvalid', { maxMinutes: DAY_MINUTES });
    }
    return isHeadwayRefused ? refusalText : undefined;
  }

  function getBlockerText(): string | undefined {
    if (refusal || typedHeadway === null) {
      return t('form.blockedByTimes');
    }
    return conflicts.length > 0 ? t('form.blockedByConflict') : undefined;
  }

  function getProblem(
    name: 'driver' | 'vehicle' | 'route',
  ): 'missing' | 'conflict' | undefined {
    const id = plan[name]?.id;
    if (id === undefined) {
      return wasSubmitted ? 'missing' : undefined;
    }
    const isConflict =
      name !== 'route' && conflicts.some(shift => shift[name].id === id);
    return isConflict ? 'conflict' : undefined;
  }

  function submitPlan(): void {
    const { driver, vehicle, route } = plan;
    setWasSubmitted(true);
    if (driver && vehicle && route) {
      save.mutate({
        driverId: driver.id,
        vehicleId: vehicle.id,
        routeId: route.id,
        periods,
      });
    } else {
      showToast('danger', t('form.incomplete'));
    }
  }

  return {
    plan,
    periods,
    previewQuery,
    isPreviewStale:
      request !== debouncedRequest || previewQuery.isPlaceholderData,
    isSaving: save.isPending,
    blockerText: getBlockerText(),
    headwayErrorText: getHeadwayErrorText(),
    periodErrorText: isHeadwayRefused ? undefined : refusalText,
    getProblem,
    submitPlan,
    changePlan: (changes: Partial<Plan>) =>
      setPlan(current => ({ ...current, ...changes })),
  };
}
