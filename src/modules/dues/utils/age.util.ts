import type { ServerConfig } from '../../../core';
import type { Tone } from '../../../shared';

const HOUR_MS = 60 * 60_000;
const URGENT_AGE_MS = 7 * 24 * HOUR_MS;

export function isOverdueAge(ageMs: number, config: ServerConfig): boolean {
  return ageMs > config.overdueAfterHours * HOUR_MS;
}

export function getAgeTone(ageMs: number, config: ServerConfig): Tone {
  if (ageMs > URGENT_AGE_MS) {
    return 'danger';
  }
  return isOverdueAge(ageMs, config) ? 'warning' : 'neutral';
}
