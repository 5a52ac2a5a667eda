import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../core';
import { StatusChip } from '../../../shared';

export function DeletionStatusChip({
  status,
}: {
  status: Schemas['DeletionStatus'];
}): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <StatusChip
      label={t(`deletionStatus.${status}`)}
      tone={status === 'done' ? 'success' : 'warning'}
    />
  );
}
