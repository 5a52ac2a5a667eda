import type { Schemas } from '../api/api.interface';

/** Request body by `POST /sync` kind. */
interface WriteBodies {
  'shift.start': Schemas['QueuedBody'];
  'shift.end': Schemas['QueuedBody'];
  'trip.start': Schemas['TripStart'];
  'trip.end': Schemas['QueuedBody'];
  'trip.arrival': Schemas['ArrivalCreate'];
  'trip.count': Schemas['PassengerCountCreate'];
  'fare.create': Schemas['FareCreate'];
  'fare.void': Schemas['FareVoidCreate'];
  'report.create': Schemas['ReportCreate'];
  'message.send': Schemas['MessageCreate'];
  'message.ack': Schemas['QueuedBody'];
  'message.read': Schemas['ThreadReadRequest'];
  'notification.read': Schemas['NotificationsRead'];
}

export type WriteKind = keyof WriteBodies;

type WriteFields<Kind extends WriteKind> = Omit<
  WriteBodies[Kind],
  'localId' | 'recordedAt'
>;

export type Write<Kinds extends WriteKind = WriteKind> = {
  [Kind in Kinds]: {
    kind: Kind;
    /** The id in the endpoint's path. */
    targetId?: string;
    /** `recordedAt` defaults to now. Enqueueing a `localId` twice stores one item. */
    body: WriteFields<Kind> & { localId?: string; recordedAt?: string };
  };
}[Kinds];

export type QueueItem<Kinds extends WriteKind = WriteKind> = {
  [Kind in Kinds]: {
    kind: Kind;
    targetId?: string;
    body: WriteFields<Kind> & { localId: string; recordedAt: string };
    sequence: number;
    /** A synced item stays until the queries that it changes have been refetched. */
    status: 'waiting' | 'synced' | 'refused';
    mergeKey?: string;
    /** No request has carried this item, so a write with the same `mergeKey` may replace it. */
    isMergeable?: boolean;
    error?: Schemas['ErrorResponse'];
  };
}[Kinds];

export interface OfflineQueue {
  /** Resolves once the item is on disk. Rejects, storing nothing, when the disk write fails. */
  enqueueWrite<Kind extends WriteKind>(
    write: Write<Kind>,
  ): Promise<QueueItem<Kind>>;
  /**
   * Like `enqueueWrite`, but the write takes the place and `localId` of the unsent item with the
   * same `mergeKey`. `buildWrite` runs after all earlier writes have reached the store.
   */
  mergeWrite<Kind extends WriteKind>(
    mergeKey: string,
    buildWrite: (unsentItem: QueueItem<Kind> | undefined) => Write<Kind>,
  ): Promise<QueueItem<Kind>>;
  retryItem(localId: string): Promise<void>;
  discardItem(localId: string): Promise<void>;
  /** Never rejects. Resolves when no item is waiting or the attempt has failed. */
  flushQueue(): Promise<void>;
  loadItems(userId: string, signal: AbortSignal): Promise<void>;
  unloadItems(): void;
}
