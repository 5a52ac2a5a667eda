import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ListGroup,
  Screen,
  ScrollContent,
} from '../../../../shared';
import {
  DriverChoiceRow,
  RouteChoiceRow,
  VehicleChoiceRow,
} from '../../components/choice-rows.component';
import { ConflictBanner } from '../../components/conflict-banner.component';
import { PreviewCard } from '../../components/preview-card.component';
import { ScheduleFields } from '../../components/schedule-fields.component';
import { useShiftPlannerViewModel } from './shift-planner.view-model';

export function ShiftPlannerScreen(): ReactElement {
  const { t } = useTranslation('planner');
  const viewModel = useShiftPlannerViewModel();
  const { plan, periods, blockerText, changePlan, getProblem } = viewModel;
  const preview = viewModel.previewQuery.data;
  const isDriverFree = preview?.refusal === null && !getProblem('driver');
  const freeText = t(
    periods.length > 1 ? 'form.freeRepeatedly' : 'form.freeOnce',
  );
  return (
    <Screen
      title={t('planShift')}
      footer={
        <Button
          label={blockerText ?? t('form.submit', { count: periods.length })}
          isDisabled={blockerText !== undefined}
          isBusy={viewModel.isSaving}
          onPress={viewModel.submitPlan}
        />
      }
    >
      <ScrollContent>
        <ListGroup>
          <DriverChoiceRow
            value={plan.driver}
            detail={isDriverFree ? freeText : plan.driver?.staffId}
            problem={getProblem('driver')}
            period={periods[0]}
            onChange={driver => changePlan({ driver })}
          />
          <VehicleChoiceRow
            value={plan.vehicle}
            problem={getProblem('vehicle')}
            period={periods[0]}
            onChange={vehicle => changePlan({ vehicle })}
          />
          <RouteChoiceRow
            value={plan.route}
            detail={
              preview &&
              t(
                preview.hasReturnRoute ? 'form.runTimeEachWay' : 'form.runTime',
                {
                  minutes: preview.minHeadwayMinutes,
                },
              )
            }
            problem={getProblem('route')}
            onChange={route => changePlan({ route, headwayText: undefined })}
          />
        </ListGroup>
        <ScheduleFields
          plan={plan}
          errorText={viewModel.periodErrorText}
          onChange={changePlan}
        />
        {preview?.conflicts.map(shift => (
          <ConflictBanner
            key={shift.id}
            shift={shift}
            driverId={plan.driver?.id}
          />
        ))}
        {preview?.isStartOverdue && !preview.refusal && (
          <Banner icon="time-outline" text={t('preview.startOverdue')} />
        )}
        <PreviewCard
          plan={plan}
          query={viewModel.previewQuery}
          isStale={viewModel.isPreviewStale}
          headwayErrorText={viewModel.headwayErrorText}
          onHeadwayChange={headwayText => changePlan({ headwayText })}
        />
      </ScrollContent>
    </Screen>
  );
}
