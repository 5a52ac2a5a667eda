import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Column,
  QueryView,
  Screen,
  ScrollContent,
  SectionHeader,
  useFormatters,
} from '../../../../shared';
import { isShiftOpen, ShiftStatusChip, type Shift } from '../../../shift';
import { TripTimelineItem } from '../../../trip';
import { CoverShiftButton } from '../../components/cover-shift-button.component';
import { ShiftActions } from '../../components/shift-actions.component';
import { ShiftFacts } from '../../components/shift-facts.component';
import { usePlannedShiftViewModel } from './planned-shift.view-model';

export function PlannedShiftScreen(): ReactElement {
  const { t } = useTranslation(['planner', 'shift']);
  const format = useFormatters();
  const viewModel = usePlannedShiftViewModel();
  const { query } = viewModel;

  function renderActions(shift: Shift): ReactNode {
    if (isShiftOpen(shift)) {
      return <ShiftActions shiftId={shift.id} />;
    }
    return (
      shift.isFlagged && (
        <Button
          label={t('flagged.clear')}
          isBusy={viewModel.isClearingFlag}
          onPress={viewModel.clearFlag}
        />
      )
    );
  }

  return (
    <Screen
      title={t('shift.title')}
      subtitle={query.data && format.formatDate(query.data.plannedStart)}
      actions={query.data && <ShiftStatusChip status={query.data.status} />}
      footer={query.data && renderActions(query.data)}
    >
      <QueryView query={query}>
        {shift => (
          <ScrollContent onRefresh={query.refetch}>
            {shift.isFlagged && (
              <Banner icon="flag" text={t('flagged.explanation')} />
            )}
            <ShiftFacts shift={shift} />
            <CoverShiftButton shift={shift} />
            <Button
              variant="outline"
              icon="copy-outline"
              label={t('shift.copy')}
              onPress={() => viewModel.openCopy(shift)}
            />
            <SectionHeader
              title={t('shift:tripCount', { count: shift.trips.length })}
              action={
                shift.actualStart && !isShiftOpen(shift)
                  ? {
                      label: t('shift.summary'),
                      onPress: viewModel.openSummary,
                    }
                  : undefined
              }
            />
            <Column gap={0}>
              {shift.trips.map(trip => (
                <TripTimelineItem
                  key={trip.id}
                  shift={shift}
                  trip={trip}
                  estimate={undefined}
                />
              ))}
            </Column>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
