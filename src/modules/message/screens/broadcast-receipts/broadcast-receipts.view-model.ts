import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../../../core';
import { useScreenParams } from '../../../../shared';
import {
  buildBroadcastQuery,
  buildReceiptsQuery,
} from '../../repositories/broadcast.repository';
import { countConfirmed } from '../../utils/thread.util';

export type ReceiptFilter = 'missing' | 'confirmed';

export function useBroadcastReceiptsViewModel() {
  const services = useServices();
  const { messageId } = useScreenParams<'BroadcastReceipts'>();
  const [chosenFilter, setFilter] = useState<ReceiptFilter>();
  const broadcast = useQuery(buildBroadcastQuery(services, messageId));
  const confirmedCount = broadcast.data ? countConfirmed(broadcast.data) : 0;
  const isComplete = confirmedCount === broadcast.data?.recipientCount;
  const filter = chosenFilter ?? (isComplete ? 'confirmed' : 'missing');
  const receipts = useInfiniteQuery(
    buildReceiptsQuery(services, messageId, filter === 'confirmed'),
  );
  return { broadcast, receipts, confirmedCount, filter, setFilter };
}
