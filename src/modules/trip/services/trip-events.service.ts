import type { SessionTask } from '../../../core';
import { shiftKeys } from '../../shift';
import { buildPredictionQuery } from '../repositories/trip.repository';
import { findCachedTrip } from './trip-writes.service';

/** Stores predictions, and refetches the shift when an event tells more than the phone knows. */
export const followTripEvents: SessionTask = services =>
  services.realtime.onEvent('trip:updated', event => {
    const { queryClient } = services;
    const { tripId, prediction } = event;
    if (prediction) {
      queryClient.setQueryData(
        buildPredictionQuery(tripId).queryKey,
        prediction,
      );
      return;
    }
    const trip = findCachedTrip(services, tripId);
    if (trip?.status !== event.status || trip.delaySec !== event.delaySec) {
      // A long sync emits many events; they share the fetch that is in flight.
      queryClient.invalidateQueries(
        { queryKey: shiftKeys.today },
        { cancelRefetch: false },
      );
    }
  });
