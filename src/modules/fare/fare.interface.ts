import type { Schemas } from '../../core';

export type FareMethod = Schemas['FareMethod'];

/** A fare from the server or from the offline queue. */
export interface FareView {
  localId: string;
  tripId: string;
  method: FareMethod;
  amountFils: number;
  status: Schemas['FareStatus'];
  accountRef: string | null;
  createdAt: string;
  /** Set when the fare is voided. */
  voidReason: string | null;
  isWaiting: boolean;
}

export interface FareSummary {
  count: number;
  totalFils: number;
  filsByMethod: Record<FareMethod, number>;
  pendingCount: number;
}
