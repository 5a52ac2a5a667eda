import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Icon,
  IconCircle,
  ListGroup,
  ListRow,
  useFormatters,
  type IconName,
} from '../../../../shared';
import type { ReportAttachments } from '../../hooks/report-attachments.hook';
import { findNearbyStop } from '../../utils/nearby-stop.util';

interface AttachmentRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isAttached?: boolean;
}

function AttachmentRow({
  icon,
  isAttached,
  ...text
}: AttachmentRowProps): ReactElement {
  return (
    <ListRow
      {...text}
      leading={
        <IconCircle icon={icon} tone={isAttached ? 'primary' : 'neutral'} />
      }
      trailing={isAttached && <Icon name="checkmark-circle" color="success" />}
    />
  );
}

export function AttachmentList({
  shift,
  trip,
  fix,
  isLocating,
}: ReportAttachments): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const format = useFormatters();
  const versions = shift?.routeVersions ?? [];
  const stops = versions.flatMap(version => version.stops);
  const nearbyStop = fix && findNearbyStop(stops, fix);
  const tripRoute = versions.find(
    ({ id }) => id === trip?.routeVersionId,
  )?.route;
  return (
    <ListGroup>
      {fix ? (
        <AttachmentRow
          isAttached
          icon="location-outline"
          title={
            nearbyStop
              ? t('form.nearStop', { name: format.formatName(nearbyStop) })
              : t('form.location')
          }
          subtitle={t('form.accuracy', { meters: Math.round(fix.accuracyM) })}
        />
      ) : (
        <AttachmentRow
          icon="location-outline"
          title={t(isLocating ? 'form.locating' : 'form.noLocation')}
          subtitle={t('form.noLocationHint')}
        />
      )}
      {shift ? (
        <AttachmentRow
          isAttached
          icon="bus-outline"
          title={
            trip && tripRoute
              ? t('tripLabel', { seq: trip.seq, code: tripRoute.code })
              : t('routeLabel', { code: shift.route.code })
          }
          subtitle={t('common:busName', { fleetNo: shift.vehicle.fleetNo })}
        />
      ) : (
        <AttachmentRow
          icon="bus-outline"
          title={t('form.noTrip')}
          subtitle={t('form.noTripHint')}
        />
      )}
    </ListGroup>
  );
}
