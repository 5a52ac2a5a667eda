import { useIsFocused } from '@react-navigation/native';
import {
  focusManager,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import {
  createWritesSelector,
  useAppSelector,
  useCurrentUser,
  useServices,
} from '../../../core';
import type { QueryState } from '../../../shared';
import type { ThreadMessage } from '../message.interface';
import {
  buildHistoryQuery,
  buildPendingMessagesQuery,
} from '../repositories/message.repository';
import {
  markDriverThreadRead,
  markOwnThreadRead,
} from '../services/message-actions.service';
import { buildThread, isFromDriver } from '../utils/thread.util';
import { selectAckWrites } from './unread-messages.hook';

const selectSendWrites = createWritesSelector('message.send');

export interface Thread extends QueryState<ThreadMessage[]> {
  hasOlderMessages: boolean;
  hasPagingFailed: boolean;
  fetchOlderMessages(): void;
}

/** A tab stays mounted behind other tabs, and the socket stays open behind a locked screen. */
function useIsOnScreen(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isAppActive;
}

/** The thread of `driverId` with queued writes applied. Marks it as read while it is on screen. */
export function useThread(driverId: string): Thread {
  const services = useServices();
  const isOwnThread = useCurrentUser().id === driverId;
  const isOnScreen = useIsOnScreen();
  const sends = useAppSelector(selectSendWrites);
  const acks = useAppSelector(selectAckWrites);
  const history = useInfiniteQuery(buildHistoryQuery(services, driverId));
  const pending = useQuery(buildPendingMessagesQuery(services));

  // Pending messages are fetched all day, so offline they can be newer than the history.
  const pendingMessages = isOwnThread ? pending.data?.messages : undefined;
  const messages = useMemo(() => {
    const listed = history.data?.pages.flatMap(page => page.items) ?? [];
    return buildThread([...(pendingMessages ?? []), ...listed], sends, acks);
  }, [history.data, pendingMessages, sends, acks]);

  const lastSeq = messages.find(
    message => !message.readAt && isFromDriver(message) !== isOwnThread,
  )?.seq;
  const markThreadRead = isOwnThread ? markOwnThreadRead : markDriverThreadRead;
  useEffect(() => {
    if (isOnScreen && lastSeq !== undefined) {
      // After a failure, the next successful fetch runs this again.
      markThreadRead(services, { driverId, lastSeq }).catch(() => undefined);
    }
  }, [
    services,
    driverId,
    markThreadRead,
    isOnScreen,
    lastSeq,
    history.dataUpdatedAt,
  ]);

  return {
    data: history.data || messages.length > 0 ? messages : undefined,
    error: history.error,
    refetch: history.refetch,
    hasOlderMessages: history.hasNextPage,
    hasPagingFailed: history.isFetchNextPageError,
    fetchOlderMessages: () =>
      history.hasNextPage &&
      !history.isFetchingNextPage &&
      history.fetchNextPage(),
  };
}
