import type { TripRoute, TripStop } from '../guidance';
import type { Shift, Trip } from '../shift';

/** The trip on screen. No part of it changes with a fix. */
export interface TripDetails {
  shift: Shift;
  trip: Trip;
  route: TripRoute;
}

/** `free` means that the driver has panned the map. */
export type CameraMode = 'follow' | 'overview' | 'free';

export interface TripActions {
  startTrip(): void;
  endTrip(): void;
  addFare(): void;
  openFares(): void;
  openStopList(): void;
}

export interface StopPanelProps {
  details: TripDetails;
  actions: TripActions;
  stop: TripStop;
  stopIndex: number;
}
