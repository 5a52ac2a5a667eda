import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListGroup, ListRow, useFormatters } from '../../../shared';
import type { ShiftHeader } from '../../shift';
import { getOutcome, OUTCOME_ICONS } from '../utils/outcome.util';

interface ClosedShiftRowProps {
  shift: ShiftHeader;
  onPress(): void;
}

/** Says why a shift has left Today. */
export function ClosedShiftRow({
  shift,
  onPress,
}: ClosedShiftRowProps): ReactElement {
  const { t } = useTranslation('today');
  const format = useFormatters();
  const outcome = getOutcome(shift);
  return (
    <ListGroup>
      <ListRow
        leading={<IconCircle {...OUTCOME_ICONS[outcome]} />}
        title={t(`outcome.${outcome}`)}
        subtitle={format.joinParts(
          shift.route.code,
          format.formatDay(shift.plannedStart),
          format.formatTimeRange(shift.plannedStart, shift.plannedEnd),
        )}
        onPress={onPress}
      />
    </ListGroup>
  );
}
