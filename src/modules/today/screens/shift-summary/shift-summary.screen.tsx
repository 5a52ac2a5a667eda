import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Column,
  IconCircle,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  useFormatters,
} from '../../../../shared';
import { ShiftHeaderCard, type Shift } from '../../../shift';
import { FareTotals } from '../../components/fare-totals.component';
import { TripStatistics } from '../../components/trip-statistics.component';
import { getOutcome, OUTCOME_ICONS } from '../../utils/outcome.util';
import { useShiftSummaryViewModel } from './shift-summary.view-model';

function OutcomeHeading({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation('today');
  const format = useFormatters();
  const outcome = getOutcome(shift);
  const { actualStart, actualEnd } = shift;
  return (
    <Row>
      <IconCircle {...OUTCOME_ICONS[outcome]} size={56} />
      <Column flex={1} gap={0}>
        <AppText role="heading" variant="barTitle">
          {t(`outcome.${outcome}`)}
        </AppText>
        {actualStart && actualEnd ? (
          <AppText color="secondary">
            {format.joinParts(
              format.formatTimeRange(actualStart, actualEnd),
              format.formatDuration(
                (Date.parse(actualEnd) - Date.parse(actualStart)) / 1000,
              ),
            )}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

export function ShiftSummaryScreen(): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const format = useFormatters();
  const viewModel = useShiftSummaryViewModel();
  const { query, faresQuery, hasUnsentItems } = viewModel;
  return (
    <Screen
      title={t('summary.title')}
      subtitle={query.data && format.formatDate(query.data.plannedStart)}
      footer={
        query.data && (
          <Button
            label={t('common:actions.done')}
            onPress={viewModel.closeSummary}
          />
        )
      }
    >
      <QueryView query={query} skeletonCardHeight={160}>
        {shift => (
          <ScrollContent onRefresh={faresQuery.refetch}>
            <OutcomeHeading shift={shift} />
            {hasUnsentItems && (
              <ListGroup>
                <ListRow
                  leading={
                    <IconCircle icon="cloud-upload-outline" tone="warning" />
                  }
                  title={t('summary.unsent')}
                  subtitle={t('summary.unsentHint')}
                  onPress={viewModel.openQueue}
                />
              </ListGroup>
            )}
            <TripStatistics
              trips={shift.trips}
              lastStatistic={{
                label: t('statistics.trips'),
                value: `${
                  shift.trips.filter(trip => trip.status === 'completed').length
                }/${shift.trips.length}`,
              }}
            />
            <FareTotals query={faresQuery} />
            <ShiftHeaderCard shift={shift} />
            <ListGroup>
              <ListRow
                leading={<IconCircle icon="list" />}
                title={t('summary.viewTrips')}
                subtitle={t('summary.viewTripsHint')}
                onPress={viewModel.openDetail}
              />
              {!hasUnsentItems && (
                <ListRow
                  leading={
                    <IconCircle icon="cloud-done-outline" tone="success" />
                  }
                  title={t('summary.allSent')}
                  subtitle={t('summary.allSentHint')}
                />
              )}
            </ListGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
