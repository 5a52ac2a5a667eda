import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ListGroup,
  ListRow,
  RouteBadge,
  useFormatters,
} from '../../../shared';
import type { ShiftHeader } from '../shift.interface';

/** The route, hours and bus of a shift, and its flag. */
export function ShiftHeaderCard({
  shift,
}: {
  shift: ShiftHeader;
}): ReactElement {
  const { t } = useTranslation(['shift', 'common']);
  const format = useFormatters();
  const { route, vehicle } = shift;
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<RouteBadge route={route} />}
          title={format.formatName(route)}
          subtitle={format.joinParts(
            format.formatTimeRange(shift.plannedStart, shift.plannedEnd),
            t('common:busName', { fleetNo: vehicle.fleetNo }),
            t('capacity', { capacity: vehicle.capacity }),
          )}
        />
      </ListGroup>
      {shift.isFlagged && <Banner icon="flag" text={t('flagged')} />}
    </>
  );
}
