import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../core';
import { StatusChip, useFormatters } from '../../../shared';
import { classifyDelay, PUNCTUALITY_TONES } from '../utils/delay.util';

/** On time, Late 14 min, or Early 3 min. */
export function DelayChip({ delaySec }: { delaySec: number }): ReactElement {
  const { t } = useTranslation('trip');
  const duration = useFormatters().formatDuration(Math.abs(delaySec));
  const punctuality = classifyDelay(delaySec, useServerConfig());
  return (
    <StatusChip
      label={t(`delay.${punctuality}`, { duration })}
      tone={PUNCTUALITY_TONES[punctuality]}
    />
  );
}
