import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Banner,
  Card,
  Column,
  Divider,
  Icon,
  IconCircle,
  ListGroup,
  ListRow,
  RouteBadge,
  useAppNavigation,
  useFormatters,
} from '../../../../shared';
import { MessageText } from '../../../message';
import { ReportHeading } from '../../components/report-row.component';
import type { Report } from '../../report.interface';
import { getDisplayedStatus } from '../../utils/report.util';

interface ReportProps {
  report: Report;
  isDispatcher: boolean;
}

/** What the driver wrote, followed by the replies of dispatch. */
export function ReportConversation({
  report,
  isDispatcher,
}: ReportProps): ReactElement {
  const { t } = useTranslation('report');
  const format = useFormatters();
  const { text, replies, resolvedAt, resolvedBy } = report;
  return (
    <>
      {resolvedAt && resolvedBy && (
        <Banner
          icon="checkmark-circle"
          tone="success"
          text={t('detail.resolvedBy', {
            name: resolvedBy.name,
            time: format.formatDayTime(resolvedAt),
          })}
        />
      )}
      <Card>
        <ReportHeading
          report={report}
          status={isDispatcher ? getDisplayedStatus(report) : report.status}
          subtitle={format.formatDayTime(report.createdAt)}
        />
        {text ? (
          <MessageText variant="lead" body={text} />
        ) : (
          <AppText color="muted">{t('detail.noText')}</AppText>
        )}
        <Divider />
        {replies.length === 0 && (
          <AppText color="muted">{t('detail.noReplies')}</AppText>
        )}
        {replies.map(({ id, sender, body, sentAt }) => (
          <Column key={id} gap={2}>
            <AppText variant="label" color="primaryText">
              {format.joinParts(sender.name, format.formatDayTime(sentAt))}
            </AppText>
            <MessageText body={body} />
          </Column>
        ))}
      </Card>
    </>
  );
}

/** The driver, bus and trip of a report. */
export function ReportContext({
  report: { driver, vehicle, route, trip, shiftId },
  isDispatcher,
}: ReportProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const format = useFormatters();
  const navigation = useAppNavigation();
  const openThread = (): void =>
    navigation.navigate('DriverThread', { driverId: driver.id });
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar user={driver} />}
        title={driver.name}
        subtitle={driver.staffId}
        trailing={
          isDispatcher && <Icon name="chatbubble-outline" color="primaryText" />
        }
        onPress={isDispatcher ? openThread : undefined}
      />
      {vehicle && (
        <ListRow
          leading={<IconCircle icon="bus-outline" />}
          title={t('common:busName', { fleetNo: vehicle.fleetNo })}
          subtitle={vehicle.plate}
        />
      )}
      {route && shiftId && (
        <ListRow
          leading={<RouteBadge route={route} />}
          title={format.formatName(route)}
          subtitle={
            trip
              ? t('detail.trip', {
                  seq: trip.seq,
                  time: format.formatTime(trip.plannedStart),
                })
              : t('form.noTrip')
          }
          onPress={() =>
            navigation.navigate(isDispatcher ? 'PlannedShift' : 'ShiftDetail', {
              shiftId,
            })
          }
        />
      )}
    </ListGroup>
  );
}
