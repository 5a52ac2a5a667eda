import type { Schemas } from '../../core';

export type Message = Schemas['MessageResponse'];
export type MessageContent = Schemas['MessageContent'];
export type MessageAddress = Pick<
  Schemas['MessageCreate'],
  'toDriverId' | 'toRouteId'
>;
export type Broadcast = Schemas['BroadcastResponse'];

/** A row of a thread: a stored message, or a driver's message that is still on the phone. */
export type ThreadMessage = Pick<
  Message,
  'id' | 'audience' | 'kind' | 'body' | 'sentAt' | 'readAt' | 'ackAt'
> &
  Partial<Pick<Message, 'seq' | 'sender' | 'toRoute' | 'reportId'>> & {
    isWaiting?: boolean;
  };
