import type { LocationFix } from '../../platform';
import type { PlanePoint } from './utils/plane.util';

/** A fix in the plane of a route's line. */
export type PlaneFix = PlanePoint & Omit<LocationFix, 'lat' | 'lng'>;

/** The detector's whole state for one trip. Serializable, so that it survives an app restart. */
export interface RouteProgress {
  /** Position along the line. */
  distanceM: number;
  /** Index of the furthest stop with an arrival, or -1. */
  arrivedStopIndex: number;
  previousFix: PlaneFix | null;
  /** Fixes since the last match that contradict the position. 0 when `previousFix` matched. */
  unmatchedFixCount: number;
  /** First fix on a distant part of the line, kept until later fixes confirm or refute it. */
  rejoinFix: PlaneFix | null;
}

export interface DetectedArrival {
  stopIndex: number;
  timestampMs: number;
}

export interface DetectionThresholds {
  arrivalRadiusM: number;
  maxFixAccuracyM: number;
  gpsTimeoutSec: number;
}
