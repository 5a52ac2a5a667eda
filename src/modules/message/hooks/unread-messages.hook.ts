import { useQuery } from '@tanstack/react-query';

import {
  createWritesSelector,
  useAppSelector,
  useServices,
} from '../../../core';
import { buildPendingMessagesQuery } from '../repositories/message.repository';
import { summarizePending, type PendingSummary } from '../utils/thread.util';

export const selectAckWrites = createWritesSelector('message.ack');
const selectReadWrites = createWritesSelector('message.read');

/** For a dispatcher, this covers the messages of all drivers. */
export function useUnreadMessages(): PendingSummary {
  const { data } = useQuery(buildPendingMessagesQuery(useServices()));
  const reads = useAppSelector(selectReadWrites);
  const lastReadSeq = Math.max(0, ...reads.map(({ body }) => body.lastSeq));
  return summarizePending(data, useAppSelector(selectAckWrites), lastReadSeq);
}
