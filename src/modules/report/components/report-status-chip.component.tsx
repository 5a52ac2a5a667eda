import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip, type Tone } from '../../../shared';
import type { DisplayedStatus } from '../report.interface';

const STATUS_TONES: Record<DisplayedStatus, Tone> = {
  queued: 'warning',
  open: 'primary',
  urgent: 'danger',
  resolved: 'success',
};

export function ReportStatusChip({
  status,
}: {
  status: DisplayedStatus;
}): ReactElement {
  const { t } = useTranslation('report');
  return (
    <StatusChip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
  );
}
