import type { QueueItem } from '../../../core';
import { buildThread, summarizePending } from '../utils/thread.util';
import {
  buildInstruction,
  buildMessage,
  buildPending,
} from './message.factory';

const RECORDED_AT = '2027-01-12T05:00:00.000Z';

function buildSend(localId: string): QueueItem<'message.send'> {
  return {
    kind: 'message.send',
    body: { localId, recordedAt: RECORDED_AT, body: localId },
    sequence: 1,
    status: 'waiting',
  };
}

function buildAck(targetId: string): QueueItem<'message.ack'> {
  return {
    kind: 'message.ack',
    targetId,
    body: { localId: 'ack', recordedAt: RECORDED_AT },
    sequence: 1,
    status: 'waiting',
  };
}

describe('buildThread', () => {
  it('lists each message once, newest first', () => {
    const [older, newer] = [buildMessage(), buildMessage()];

    const thread = buildThread([older, newer, older], [], []);

    expect(thread.map(({ id }) => id)).toEqual([newer.id, older.id]);
  });

  it('puts queued messages after the stored ones', () => {
    const stored = buildMessage();

    const thread = buildThread([stored], [buildSend('a'), buildSend('b')], []);

    expect(thread.map(({ id }) => id)).toEqual(['b', 'a', stored.id]);
  });

  it('drops a queued message that the server already lists', () => {
    const stored = buildMessage({ audience: 'dispatch', localId: 'a' });

    expect(buildThread([stored], [buildSend('a')], [])).toEqual([stored]);
  });

  it('applies a queued acknowledgement', () => {
    const instruction = buildInstruction();

    const [message] = buildThread(
      [instruction],
      [],
      [buildAck(instruction.id)],
    );

    expect(message?.ackAt).toBe(RECORDED_AT);
  });
});

describe('summarizePending', () => {
  it('moves on to the next instruction when an acknowledgement is queued', () => {
    const [first, second] = [buildInstruction(), buildInstruction()];

    const summary = summarizePending(buildPending(first, second), [
      buildAck(first.id),
    ]);

    expect(summary).toEqual({
      instruction: second,
      unreadCount: 1,
      unacknowledgedCount: 1,
      totalCount: 1,
    });
  });

  it('counts only the messages after a queued read mark', () => {
    const [seen, later] = [buildMessage(), buildMessage()];

    const summary = summarizePending(buildPending(seen, later), [], seen.seq);

    expect(summary).toMatchObject({ unreadCount: 1, totalCount: 1 });
  });

  it('keeps a read instruction on the badge until it is acknowledged', () => {
    const instruction = buildInstruction();

    const summary = summarizePending(
      buildPending(instruction),
      [],
      instruction.seq,
    );

    expect(summary).toMatchObject({ unreadCount: 0, totalCount: 1 });
  });

  it('does not subtract an acknowledgement that the server has counted', () => {
    const summary = summarizePending(buildPending(buildMessage()), [
      buildAck('synced-instruction'),
    ]);

    expect(summary.totalCount).toBe(1);
  });
});
