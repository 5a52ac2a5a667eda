import { useQuery } from '@tanstack/react-query';

import {
  createWritesSelector,
  useAppSelector,
  useServices,
} from '../../../core';
import { buildPendingMessagesQuery } from '../repositories/message.repository';
import { summarizePending, type PendingSummary } from '../utils/thread.util';

export const selectAckWrites = createWritesSelector('message.ack');

/** For a dispatcher, this covers the messages of all drivers. */
export function useUnreadMessages(): PendingSummary {
  const { data } = useQuery(buildPendingMessagesQuery(useServices()));
  return summarizePending(data, useAppSelector(selectAckWrites));
}
