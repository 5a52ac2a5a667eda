import type { Schemas } from '../../../core';
import { clampFraction } from './plane.util';

type TripPrediction = Schemas['TripPrediction'];

/** A stop of a trip, with its times in epoch milliseconds. */
export interface TimedStop {
  id: string;
  distanceM: number;
  plannedAtMs: number;
  arrivedAtMs: number | null;
}

export interface StopEstimate {
  estimatedAtMs: number;
  delaySec: number;
}

interface TripPosition {
  nextStopIndex: number;
  /** Null when GPS does not know the position. */
  distanceM: number | null;
}

/** The next stop's arrival time if the bus drives the rest of the leg in its planned time. */
function estimateFromPlan(
  stops: TimedStop[],
  position: TripPosition,
  nextStop: TimedStop,
  nowMs: number,
): number {
  const previousStop = stops[position.nextStopIndex - 1];
  if (previousStop === undefined) {
    return Math.max(nowMs, nextStop.plannedAtMs);
  }
  const legTimeMs = nextStop.plannedAtMs - previousStop.plannedAtMs;
  if (position.distanceM === null) {
    return Math.max(
      nowMs,
      (previousStop.arrivedAtMs ?? previousStop.plannedAtMs) + legTimeMs,
    );
  }
  const legLengthM = Math.max(1, nextStop.distanceM - previousStop.distanceM);
  return (
    nowMs +
    legTimeMs *
      clampFraction((nextStop.distanceM - position.distanceM) / legLengthM)
  );
}

/**
 * The server's estimate for `stops[stopIndex]` when `prediction` has one. Otherwise the plan, shifted
 * by the delay at the bus's position. Null for a stop that is not ahead.
 */
export function estimateStop(
  stops: TimedStop[],
  stopIndex: number,
  position: TripPosition,
  prediction: TripPrediction | null,
  nowMs: number,
): StopEstimate | null {
  const stop = stops[stopIndex];
  const nextStop = stops[position.nextStopIndex];
  if (
    stop === undefined ||
    nextStop === undefined ||
    stopIndex < position.nextStopIndex
  ) {
    return null;
  }
  const predictedStop = prediction?.stops.find(
    ({ stopId }) => stopId === stop.id,
  );
  const estimatedAtMs = predictedStop
    ? Math.max(nowMs, Date.parse(predictedStop.estimatedAt))
    : estimateFromPlan(stops, position, nextStop, nowMs) +
      stop.plannedAtMs -
      nextStop.plannedAtMs;
  return {
    estimatedAtMs,
    delaySec: Math.round((estimatedAtMs - stop.plannedAtMs) / 1000),
  };
}

/** The time until which a bus that arrived early should wait at the stop, or null. */
export function getHoldUntil(
  stops: TimedStop[],
  stopIndex: number,
  nowMs: number,
  onTimeEarlySec: number,
): number | null {
  const stop = stops[stopIndex];
  if (stop?.arrivedAtMs == null || stopIndex === stops.length - 1) {
    return null;
  }
  const isEarly = stop.plannedAtMs - stop.arrivedAtMs > onTimeEarlySec * 1000;
  return isEarly && nowMs < stop.plannedAtMs ? stop.plannedAtMs : null;
}
