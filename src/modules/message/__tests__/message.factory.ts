import type { Schemas } from '../../../core';
import type { Message } from '../message.interface';

let nextSeq = 1;

/** By default, an unread chat message from dispatch. Each call has a higher `seq`. */
export function buildMessage(fields: Partial<Message> = {}): Message {
  const seq = nextSeq++;
  return {
    id: `message-${seq}`,
    seq,
    localId: `local-${seq}`,
    fromId: 'dispatcher-1',
    sender: { id: 'dispatcher-1', name: 'Mariam Saeed' },
    audience: 'driver',
    toDriverId: null,
    toRouteId: null,
    toRoute: null,
    reportId: null,
    kind: 'chat',
    body: `Message ${seq}`,
    sentAt: new Date().toISOString(),
    readAt: null,
    ackAt: null,
    ...fields,
  };
}

export function buildInstruction(fields: Partial<Message> = {}): Message {
  return buildMessage({ kind: 'instruction', ...fields });
}

export function buildPending(
  ...messages: Message[]
): Schemas['PendingMessagesResponse'] {
  return {
    messages,
    totalCount: messages.length,
    unreadCount: messages.filter(({ readAt }) => !readAt).length,
    unacknowledgedCount: messages.filter(({ kind }) => kind === 'instruction')
      .length,
  };
}
