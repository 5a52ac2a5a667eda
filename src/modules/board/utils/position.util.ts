import type {
  BoardEntry,
  BoardPosition,
  BoardVehicle,
  LivePositions,
  LocatedEntry,
} from '../board.interface';

function isNewer(
  position: BoardPosition,
  known: { recordedAt: string | null } | undefined,
): boolean {
  return (
    !known?.recordedAt ||
    Date.parse(position.recordedAt) > Date.parse(known.recordedAt)
  );
}

/** Several workers publish positions, so they can arrive out of order. */
export function mergePositions(
  known: LivePositions,
  positions: BoardPosition[],
): LivePositions {
  const merged = { ...known };
  for (const position of positions) {
    if (isNewer(position, merged[position.shiftId])) {
      merged[position.shiftId] = position;
    }
  }
  return merged;
}

export function applyPosition(
  vehicle: BoardVehicle,
  position: BoardPosition | undefined,
): BoardVehicle {
  if (position === undefined || !isNewer(position, vehicle)) {
    return vehicle;
  }
  const { lat, lng, recordedAt, routeDistanceM, delaySec } = position;
  // The progress of another trip waits for the snapshot that names that trip.
  const progress = position.tripId === vehicle.tripId && {
    routeDistanceM,
    delaySec: delaySec ?? vehicle.delaySec,
  };
  return { ...vehicle, lat, lng, recordedAt, ...progress };
}

export function isLocated(entry: BoardEntry): entry is LocatedEntry {
  return entry.lat !== null && entry.lng !== null;
}
