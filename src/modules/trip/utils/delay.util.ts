import type { ServerConfig } from '../../../core';
import type { Tone } from '../../../shared';

export type Punctuality = 'early' | 'onTime' | 'late';

export const PUNCTUALITY_TONES: Record<Punctuality, Tone> = {
  early: 'danger',
  onTime: 'success',
  late: 'warning',
};

export function classifyDelay(
  delaySec: number,
  config: Pick<ServerConfig, 'onTimeEarlySec' | 'onTimeLateSec'>,
): Punctuality {
  if (delaySec < -config.onTimeEarlySec) {
    return 'early';
  }
  return delaySec > config.onTimeLateSec ? 'late' : 'onTime';
}
