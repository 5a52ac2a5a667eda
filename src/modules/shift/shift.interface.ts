import type { QueueItem, Schemas } from '../../core';

export const SHIFT_WRITE_KINDS = [
  'shift.start',
  'shift.end',
  'trip.start',
  'trip.end',
  'trip.arrival',
  'trip.count',
] as const;

export type ShiftWrite = QueueItem<(typeof SHIFT_WRITE_KINDS)[number]>;

export type Shift = Schemas['ShiftDetailResponse'];
export type ShiftHeader = Schemas['ShiftResponse'];
export type ShiftStatus = Schemas['ShiftStatus'];
export type UpcomingShift = Schemas['UpcomingShiftResponse'];
export type Trip = Schemas['TripResponse'];
export type PassengerCount = Schemas['PassengerCountResponse'];

/** A driver's shifts with the queued writes applied. */
export interface Schedule {
  /** The active shift, else the next assigned one that is due. */
  currentShift: Shift | null;
  upcomingShifts: UpcomingShift[];
  /** The latest shift around now that was completed, cancelled or missed. */
  closedShift: ShiftHeader | null;
}
