import type { Schemas } from '../../core';
import type { SheetProps } from '../../shared';

export type Due = Schemas['DueResponse'];
export type AgeBucket = Schemas['AgeBucket'];
export type DuesSummary = Schemas['DuesSummaryResponse'];
export type AccountSummary = Schemas['AccountSummaryResponse'];
export type AccountEvent = Schemas['AccountEventResponse'];
export type Settlement = Schemas['SettlementResponse'];

/** A due as a driver sees it: from the server, or still in the offline queue. */
export interface DriverDue {
  /** The fare's id, or its `localId` until the server has it. */
  id: string;
  accountRef: string;
  amountFils: number;
  ageMs: number;
  routeCode: string | null;
  fleetNo: string | null;
  isOnCurrentBus: boolean;
  isOverdue: boolean;
  isOwn: boolean;
  isWaiting: boolean;
  createdAt: string;
}

export type SheetState = Pick<SheetProps, 'isOpen' | 'onClose'>;

export interface AccountFilter {
  search?: string;
  bucket?: AgeBucket;
  isOverdue?: boolean;
  notificationId?: string;
}
