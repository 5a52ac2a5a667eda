import { shallowEqual } from 'react-redux';

import type { ServerConfig } from '../../../core';
import { classifyDelay } from '../../trip';
import type {
  BoardEntry,
  BoardRoute,
  BoardSnapshot,
  BoardVehicle,
  LivePositions,
} from '../board.interface';
import { applyPosition } from './position.util';
import {
  calculateSilenceMs,
  classifyVehicle,
  EXCEPTION_STATUSES,
} from './status.util';

export interface FleetSummary {
  inServiceCount: number;
  /** Null when no bus is on a trip. */
  onTimePercent: number | null;
  lateCount: number;
  earlyCount: number;
}

type EntrySelector = (
  snapshot: BoardSnapshot,
  positions: LivePositions,
  nowMs: number,
  config: ServerConfig,
) => BoardEntry[];

function buildEntry(
  vehicle: BoardVehicle,
  route: BoardRoute,
  nowMs: number,
  config: ServerConfig,
): BoardEntry {
  const status = classifyVehicle(vehicle, nowMs, config);
  return {
    ...vehicle,
    route,
    status,
    silentMinutes:
      status === 'noSignal'
        ? Math.floor(calculateSilenceMs(vehicle, nowMs) / 60_000)
        : null,
    needsAttention:
      vehicle.reportId !== null || EXCEPTION_STATUSES.includes(status),
  };
}

function getRank({
  reportCategory,
  status,
  needsAttention,
}: BoardEntry): number {
  if (reportCategory === 'accident' || reportCategory === 'breakdown') {
    return -1;
  }
  const index = EXCEPTION_STATUSES.indexOf(status);
  return index >= 0
    ? index
    : EXCEPTION_STATUSES.length + Number(!needsAttention);
}

// Whole minutes, so that rows do not trade places with every position.
function getDeviationMinutes({ status, delaySec }: BoardEntry): number {
  const isOffPlan = status === 'late' || status === 'early';
  return isOffPlan ? Math.round(Math.abs(delaySec) / 60) : 0;
}

function compareEntries(first: BoardEntry, second: BoardEntry): number {
  return (
    getRank(first) - getRank(second) ||
    getDeviationMinutes(second) - getDeviationMinutes(first) ||
    first.fleetNo.length - second.fleetNo.length ||
    Number(first.fleetNo > second.fleetNo) -
      Number(first.fleetNo < second.fleetNo)
  );
}

/** The selector sorts exceptions first, and returns an unchanged bus as the same object. */
export function createEntrySelector(): EntrySelector {
  let previousEntries = new Map<string, BoardEntry>();
  return (snapshot, positions, nowMs, config) => {
    const routes = new Map(snapshot.routes.map(route => [route.id, route]));
    const entries = new Map<string, BoardEntry>();
    for (const vehicle of snapshot.vehicles) {
      const route = routes.get(vehicle.routeId);
      if (route) {
        const current = applyPosition(vehicle, positions[vehicle.shiftId]);
        const entry = buildEntry(current, route, nowMs, config);
        const previous = previousEntries.get(vehicle.shiftId);
        const isUnchanged = previous && shallowEqual(previous, entry);
        entries.set(vehicle.shiftId, isUnchanged ? previous : entry);
      }
    }
    previousEntries = entries;
    return [...entries.values()].sort(compareEntries);
  };
}

/** Keeps the buses that match every word of `searchText`. */
export function searchEntries(
  entries: BoardEntry[],
  searchText: string,
): BoardEntry[] {
  const words = searchText.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return entries;
  }
  return entries.filter(({ fleetNo, plate, driverName, staffId, route }) => {
    const text = [
      fleetNo,
      plate,
      driverName,
      staffId,
      route.code,
      route.name,
      route.nameAr,
    ]
      .join(' ')
      .toLowerCase();
    return words.every(word => text.includes(word));
  });
}

export function summarizeFleet(
  entries: BoardEntry[],
  config: ServerConfig,
): FleetSummary {
  const counts = { early: 0, onTime: 0, late: 0 };
  for (const { tripStatus, status, delaySec } of entries) {
    // The delay of a bus without a signal is unknown.
    if (tripStatus === 'running' && status !== 'noSignal') {
      counts[classifyDelay(delaySec, config)] += 1;
    }
  }
  const runningCount = counts.early + counts.onTime + counts.late;
  return {
    inServiceCount: entries.filter(entry => entry.shiftStatus === 'active')
      .length,
    onTimePercent: runningCount
      ? Math.round((100 * counts.onTime) / runningCount)
      : null,
    lateCount: counts.late,
    earlyCount: counts.early,
  };
}
