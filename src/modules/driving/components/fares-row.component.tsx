import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListGroup, ListRow, useFormatters } from '../../../shared';
import { summarizeFares, useShiftFares } from '../../fare';
import type { Trip } from '../../shift';

export function FaresRow({
  trip,
  onPress,
}: {
  trip: Trip;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('driving');
  const format = useFormatters();
  const { data: fares } = useShiftFares(trip.shiftId);
  const { count, totalFils, pendingCount } = summarizeFares(
    fares?.filter(fare => fare.tripId === trip.id) ?? [],
  );
  const emptyTitle = t(fares ? 'fares.none' : 'fares.title');
  return (
    <ListGroup>
      <ListRow
        leading={<IconCircle icon="receipt-outline" size={38} />}
        title={
          count > 0
            ? t('fares.total', { count, amount: format.formatMoney(totalFils) })
            : emptyTitle
        }
        subtitle={
          pendingCount > 0 ? t('fares.pending', { pendingCount }) : undefined
        }
        onPress={onPress}
      />
    </ListGroup>
  );
}
