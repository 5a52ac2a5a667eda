import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip, type Tone } from '../../../shared';
import type { ShiftStatus } from '../shift.interface';

const STATUS_TONES: Record<ShiftStatus, Tone> = {
  assigned: 'primary',
  active: 'success',
  completed: 'neutral',
  cancelled: 'neutral',
  missed: 'danger',
};

export function ShiftStatusChip({
  status,
}: {
  status: ShiftStatus;
}): ReactElement {
  const { t } = useTranslation('shift');
  return (
    <StatusChip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
  );
}
