import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNowMs, useServerConfig } from '../../../core';
import { Icon, useFormatters } from '../../../shared';
import { GuidanceCard } from '../../guidance';
import { classifyDelay } from '../../trip';

const SECONDS_PER_HOUR = 3600;

export function CountdownCard({
  plannedStart,
}: {
  plannedStart: string;
}): ReactElement {
  const { t } = useTranslation('driving');
  const format = useFormatters();
  const delaySec = Math.floor(
    (useNowMs(1_000) - Date.parse(plannedStart)) / 1000,
  );
  const isLate = classifyDelay(delaySec, useServerConfig()) === 'late';
  const durationSec = Math.abs(delaySec);
  const minutesAndSeconds = `${Math.floor(durationSec / 60)}:${String(
    durationSec % 60,
  ).padStart(2, '0')}`;
  return (
    <GuidanceCard
      isTitleLarge
      color={isLate ? 'warningSolid' : 'navy'}
      graphic={
        <Icon
          name={delaySec > 0 ? 'alarm-outline' : 'timer-outline'}
          color="white"
          size={46}
        />
      }
      title={
        durationSec < SECONDS_PER_HOUR
          ? minutesAndSeconds
          : format.formatDuration(durationSec)
      }
      text={t(delaySec > 0 ? 'departure.overdue' : 'departure.upcoming', {
        time: format.formatTime(plannedStart),
      })}
    />
  );
}
