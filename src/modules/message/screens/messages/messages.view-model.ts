import { useCurrentUser, useServices } from '../../../../core';
import { useAppNavigation, useAwaitWrite } from '../../../../shared';
import { useIsBusMoving } from '../../../guidance';
import { useDraft } from '../../hooks/draft.hook';
import { useThread } from '../../hooks/thread.hook';
import { useUnreadMessages } from '../../hooks/unread-messages.hook';

export function useMessagesViewModel() {
  const { queue } = useServices();
  const navigation = useAppNavigation();
  const awaitWrite = useAwaitWrite();

  const queueMessage = (body: { body: string; localId?: string }) =>
    awaitWrite(queue.enqueueWrite({ kind: 'message.send', body }));

  return {
    thread: useThread(useCurrentUser().id),
    pinnedId: useUnreadMessages().instruction?.id,
    isMoving: useIsBusMoving(),
    draft: useDraft(queueMessage),
    sendQuickReply: (body: string) => queueMessage({ body }),
    openReports: () => navigation.navigate('MyReports'),
  };
}
