import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Card,
  Icon,
  ListGroup,
  ListRow,
  QueryView,
  RouteBadge,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  Statistic,
  useFormatters,
} from '../../../../shared';
import { CoverShiftButton, ShiftActions } from '../../../planner';
import { isShiftOpen, ShiftStatusChip } from '../../../shift';
import type { BoardEntry } from '../../board.interface';
import { FleetMap } from '../../components/map/fleet-map.component';
import { VehicleStatusChip } from '../../components/vehicle-status-chip.component';
import { useEntryText } from '../../hooks/entry-text.hook';
import { STATUS_TONES } from '../../utils/status.util';
import { useBoardVehicleViewModel } from './board-vehicle.view-model';
import { TripStops } from './trip-stops.component';

interface SituationProps {
  entry: BoardEntry;
  onReportPress(reportId: string): void;
}

function Situation({ entry, onReportPress }: SituationProps): ReactElement {
  const { t } = useTranslation('board');
  const format = useFormatters();
  const text = useEntryText();
  const { status, tripStatus, load, capacity, delaySec, recordedAt, reportId } =
    entry;
  const isRunning = tripStatus === 'running';
  const delayMinutes = Math.round(delaySec / 60);
  return (
    <>
      {reportId && (
        <Banner
          icon="warning-outline"
          tone="danger"
          text={text.getReportText(entry) ?? ''}
          onPress={() => onReportPress(reportId)}
        />
      )}
      {(!isRunning || status === 'noSignal' || status === 'overCapacity') && (
        <Banner
          icon={entry.needsAttention ? 'alert-circle-outline' : 'time-outline'}
          tone={status === 'noSignal' ? 'warning' : STATUS_TONES[status]}
          text={text.getSituation(entry)}
        />
      )}
      {isRunning && (
        <Card>
          <Row align="flex-start">
            <Statistic
              value={format.formatDuration(Math.abs(delaySec))}
              label={t(delayMinutes < 0 ? 'vehicle.ahead' : 'vehicle.behind')}
            />
            <Statistic
              value={`${load}/${capacity}`}
              label={t('vehicle.onBoard')}
              color={load > capacity ? 'danger' : 'text'}
            />
            <Statistic
              value={recordedAt ? format.formatTime(recordedAt) : '—'}
              label={t('vehicle.lastSeen')}
            />
          </Row>
        </Card>
      )}
    </>
  );
}

export function BoardVehicleScreen(): ReactElement {
  const { t } = useTranslation('board');
  const format = useFormatters();
  const text = useEntryText();
  const model = useBoardVehicleViewModel();
  const { query, entry, trip, version } = model;
  const shift = query.data;

  return (
    <Screen
      title={shift ? text.getBusName(shift.vehicle) : t('vehicle.title')}
      subtitle={shift?.vehicle.plate}
      actions={
        entry ? (
          <VehicleStatusChip entry={entry} />
        ) : (
          shift && <ShiftStatusChip status={shift.status} />
        )
      }
      footer={
        shift && isShiftOpen(shift) && <ShiftActions shiftId={shift.id} />
      }
    >
      <QueryView query={query} skeletonCardHeight={200}>
        {({ driver, trips, plannedStart, plannedEnd }) => (
          <ScrollContent onRefresh={query.refetch}>
            {entry && (
              <Situation entry={entry} onReportPress={model.openReport} />
            )}
            {shift && <CoverShiftButton shift={shift} />}
            <FleetMap entries={model.mapEntries} onExpand={model.openMap} />
            <ListGroup>
              <ListRow
                leading={<Avatar user={driver} />}
                title={driver.name}
                subtitle={format.joinParts(
                  driver.staffId,
                  t('vehicle.message'),
                )}
                trailing={
                  <Icon
                    name="chatbubble-outline"
                    color="primaryText"
                    size={22}
                  />
                }
                onPress={() => model.openThread(driver.id)}
              />
              {version && (
                <ListRow
                  leading={<RouteBadge route={version.route} />}
                  title={format.formatName(version.route)}
                  subtitle={format.formatTimeRange(plannedStart, plannedEnd)}
                  onPress={() => model.openRoute(version.route.id)}
                />
              )}
            </ListGroup>
            {trip && version && (
              <>
                <SectionHeader
                  title={t('vehicle.trip', {
                    seq: trip.seq,
                    total: trips.length,
                  })}
                  action={{
                    label: t('vehicle.allTrips'),
                    onPress: model.openShift,
                  }}
                />
                <TripStops
                  trip={trip}
                  version={version}
                  prediction={model.prediction}
                  busStatus={entry?.status}
                />
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
