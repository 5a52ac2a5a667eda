import type { Schemas } from '../../core';
import type { Punctuality } from '../trip';

export type BoardSnapshot = Schemas['BoardSnapshot'];
export type BoardVehicle = Schemas['BoardVehicle'];
export type BoardRoute = Schemas['BoardRoute'];
export type BoardPosition = Schemas['BoardPosition'];

/** The newest position that the socket has delivered, by shift id. */
export type LivePositions = Record<string, BoardPosition>;

export type VehicleStatus =
  | Punctuality
  | 'noSignal'
  | 'notStarted'
  | 'overCapacity'
  | 'waiting'
  | 'finished';

/** A bus as the Board shows it. Its identity changes only when one of its fields does. */
export interface BoardEntry extends BoardVehicle {
  route: BoardRoute;
  status: VehicleStatus;
  /** Null unless `status` is `noSignal`. */
  silentMinutes: number | null;
  needsAttention: boolean;
}

export type LocatedEntry = BoardEntry & { lat: number; lng: number };
