export { DelayChip } from './components/delay-chip.component';
export { TripTimelineItem } from './components/trip-timeline-item.component';
export { useTripPrediction } from './hooks/prediction.hook';
export { buildEstimatesQuery } from './repositories/trip.repository';
export {
  adjustCount,
  endTrip,
  recordArrival,
  startTrip,
} from './services/trip-writes.service';
export { tripModule } from './trip.module';
export {
  classifyDelay,
  PUNCTUALITY_TONES,
  type Punctuality,
} from './utils/delay.util';
export {
  findNextStopEvent,
  findOpenTrip,
  getStopCounts,
  getTripStops,
  summarizeTrips,
  type StopCounts,
} from './utils/trip.util';
