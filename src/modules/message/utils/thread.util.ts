import type { QueueItem, Schemas } from '../../../core';
import type { Formatters } from '../../../shared';
import type { Broadcast, Message, ThreadMessage } from '../message.interface';

type AckWrite = QueueItem<'message.ack'>;

export function isFromDriver(message: Pick<Message, 'audience'>): boolean {
  return message.audience === 'dispatch';
}

/** The time of an instant of today, else its day. */
export function formatTimeOrDay(format: Formatters, instant: string): string {
  return format.toAgencyTime().isSame(instant, 'day')
    ? format.formatTime(instant)
    : format.formatDay(instant);
}

function findAck(message: Message, acks: AckWrite[]): AckWrite | undefined {
  return acks.find(ack => ack.targetId === message.id);
}

/** Returns the thread newest first. Of two copies of a message in `messages`, the later wins. */
export function buildThread(
  messages: Message[],
  sends: QueueItem<'message.send'>[],
  acks: AckWrite[],
): ThreadMessage[] {
  const storedMessages = [
    ...new Map(messages.map(message => [message.id, message])).values(),
  ]
    .sort((first, second) => second.seq - first.seq)
    .map(message => ({
      ...message,
      ackAt: message.ackAt ?? findAck(message, acks)?.body.recordedAt ?? null,
    }));
  const storedLocalIds = new Set(
    messages.filter(isFromDriver).map(message => message.localId),
  );
  const queuedMessages = sends
    .filter(({ body }) => !storedLocalIds.has(body.localId))
    .map(
      ({ body, status }): ThreadMessage => ({
        id: body.localId,
        audience: 'dispatch',
        kind: 'chat',
        body: body.body,
        sentAt: body.recordedAt,
        readAt: null,
        ackAt: null,
        isWaiting: status === 'waiting',
      }),
    );
  return [...queuedMessages.reverse(), ...storedMessages];
}

export function addPendingMessage(
  pending: Schemas['PendingMessagesResponse'],
  message: Message,
): Schemas['PendingMessagesResponse'] {
  const instructionCount = message.kind === 'instruction' ? 1 : 0;
  return {
    messages: [...pending.messages, message],
    totalCount: pending.totalCount + 1,
    unreadCount: pending.unreadCount + 1,
    unacknowledgedCount: pending.unacknowledgedCount + instructionCount,
  };
}

export interface PendingSummary {
  unreadCount: number;
  unacknowledgedCount: number;
  /** Messages that are unread, unacknowledged or both: the number on a badge. */
  totalCount: number;
  /** The oldest instruction that has not been acknowledged. */
  instruction: Message | undefined;
}

/** The server's pending messages with the queued acknowledgements and read marks applied. */
export function summarizePending(
  pending: Schemas['PendingMessagesResponse'] | undefined,
  acks: AckWrite[],
  lastReadSeq = 0,
): PendingSummary {
  const {
    messages = [],
    unreadCount = 0,
    unacknowledgedCount = 0,
    totalCount = 0,
  } = pending ?? {};
  const acknowledged = messages.filter(message => findAck(message, acks));
  const newlyRead = messages.filter(
    message =>
      !message.readAt && (message.seq <= lastReadSeq || findAck(message, acks)),
  );
  const readChats = newlyRead.filter(({ kind }) => kind === 'chat');
  return {
    unreadCount: unreadCount - newlyRead.length,
    unacknowledgedCount: unacknowledgedCount - acknowledged.length,
    totalCount: totalCount - acknowledged.length - readChats.length,
    instruction: messages.find(
      message => message.kind === 'instruction' && !findAck(message, acks),
    ),
  };
}

/** An instruction is confirmed by its acknowledgement, and chat by being read. */
export function countConfirmed({
  message,
  ackCount,
  readCount,
}: Broadcast): number {
  return message.kind === 'instruction' ? ackCount : readCount;
}
