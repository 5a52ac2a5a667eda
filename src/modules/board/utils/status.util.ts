import type { ServerConfig } from '../../../core';
import type { ColorName, Tone } from '../../../shared';
import { classifyDelay, PUNCTUALITY_TONES } from '../../trip';
import type { BoardVehicle, VehicleStatus } from '../board.interface';

const NO_SIGNAL_AFTER_MS = 3 * 60_000;
const NOT_STARTED_AFTER_MS = 5 * 60_000;

/** The most urgent first. */
export const EXCEPTION_STATUSES: VehicleStatus[] = [
  'noSignal',
  'notStarted',
  'overCapacity',
  'early',
  'late',
];

export const STATUS_TONES: Record<VehicleStatus, Tone> = {
  ...PUNCTUALITY_TONES,
  noSignal: 'neutral',
  notStarted: 'danger',
  overCapacity: 'danger',
  waiting: 'primary',
  finished: 'primary',
};

const SOLID_COLORS: Record<Tone, ColorName> = {
  neutral: 'neutralSolid',
  primary: 'navy',
  success: 'successSolid',
  warning: 'warningSolid',
  danger: 'dangerSolid',
};

/** A background for white text. */
export function getStatusColor(status: VehicleStatus): ColorName {
  return SOLID_COLORS[STATUS_TONES[status]];
}

/** A shift without a position counts from its start. */
export function calculateSilenceMs(
  { recordedAt, startedAt }: BoardVehicle,
  nowMs: number,
): number {
  const lastContact = recordedAt ?? startedAt;
  return lastContact === null ? 0 : nowMs - Date.parse(lastContact);
}

export function classifyVehicle(
  vehicle: BoardVehicle,
  nowMs: number,
  config: ServerConfig,
): VehicleStatus {
  const { tripStatus } = vehicle;
  if (tripStatus === 'completed' || tripStatus === 'cancelled') {
    return 'finished';
  }
  if (calculateSilenceMs(vehicle, nowMs) >= NO_SIGNAL_AFTER_MS) {
    return 'noSignal';
  }
  if (tripStatus === 'scheduled') {
    const overdueMs = nowMs - Date.parse(vehicle.tripPlannedStart);
    return overdueMs >= NOT_STARTED_AFTER_MS ? 'notStarted' : 'waiting';
  }
  return vehicle.load > vehicle.capacity
    ? 'overCapacity'
    : classifyDelay(vehicle.delaySec, config);
}
