export { ShiftHeaderCard } from './components/shift-header-card.component';
export { ShiftStatusChip } from './components/shift-status-chip.component';
export { useCurrentShift, useSchedule, useShift } from './hooks/shift.hook';
export { shiftKeys } from './repositories/shift.repository';
export {
  getCachedShifts,
  getCurrentShift,
  subscribeToCurrentShift,
} from './services/schedule.service';
export {
  endShift,
  enqueueOnce,
  startShift,
} from './services/shift-writes.service';
export type {
  Schedule,
  Shift,
  ShiftHeader,
  Trip,
  UpcomingShift,
} from './shift.interface';
export { shiftModule } from './shift.module';
export { calculateDelaySec } from './utils/apply-writes.util';
export { getWindowStartMs, isShiftOpen } from './utils/schedule.util';
