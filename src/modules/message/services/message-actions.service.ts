import type { AppServices, Schemas } from '../../../core';
import { messageKeys } from '../repositories/message.repository';

/** Chat messages replace each other in one notification; each instruction has its own. */
export const CHAT_NOTIFICATION_ID = 'chat';

export async function acknowledgeInstruction(
  { adapters, queue, realtime }: AppServices,
  messageId: string,
): Promise<void> {
  const { body } = await queue.enqueueWrite({
    kind: 'message.ack',
    targetId: messageId,
    // One id per instruction, so that a double tap stores one item.
    body: { localId: `ack-${messageId}` },
  });
  realtime.emitEvent('message:ack', { ...body, messageId });
  adapters.haptics.trigger('success');
  adapters.notifications.cancel(messageId);
}

export async function markOwnThreadRead(
  { adapters, queue }: AppServices,
  { lastSeq }: Schemas['ThreadReadRequest'],
): Promise<void> {
  adapters.notifications.cancel(CHAT_NOTIFICATION_ID);
  await queue.enqueueWrite({
    kind: 'message.read',
    body: { localId: `read-${lastSeq}`, lastSeq },
  });
}

export async function markDriverThreadRead(
  { api, queryClient }: AppServices,
  body: Schemas['ThreadReadRequest'],
): Promise<void> {
  await api.post('/messages/read', { body });
  await queryClient.invalidateQueries({ queryKey: messageKeys.all });
}

/** A dispatcher's message is not queued: an instruction that leaves late may no longer be true. */
export async function sendDispatchMessage(
  { api, queryClient }: AppServices,
  body: Schemas['MessageCreate'],
): Promise<Schemas['MessageResponse']> {
  const message = await api.post('/messages', { body });
  queryClient.invalidateQueries({ queryKey: messageKeys.all });
  return message;
}
