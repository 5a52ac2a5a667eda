import type { IconName, Tone } from '../../../shared';
import type { ShiftHeader } from '../../shift';

export const OUTCOME_ICONS = {
  active: { icon: 'time', tone: 'primary' },
  assigned: { icon: 'calendar', tone: 'primary' },
  driver: { icon: 'checkmark-circle', tone: 'success' },
  dispatcher: { icon: 'headset', tone: 'warning' },
  job: { icon: 'timer', tone: 'warning' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  missed: { icon: 'alert-circle', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/** The shift's status, with `completed` replaced by who ended it. */
export function getOutcome({
  status,
  endSource,
}: ShiftHeader): keyof typeof OUTCOME_ICONS {
  return status === 'completed' ? endSource ?? 'driver' : status;
}
