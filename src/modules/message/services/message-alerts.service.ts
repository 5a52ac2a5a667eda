import {
  observeQuery,
  type AppServices,
  type SessionTask,
} from '../../../core';
import { detectDirection } from '../../../shared';
import { isBusMoving } from '../../guidance';
import type { MessageContent } from '../message.interface';
import {
  buildPendingMessagesQuery,
  cacheIncomingMessage,
} from '../repositories/message.repository';
import { isFromDriver } from '../utils/thread.util';
import { CHAT_NOTIFICATION_ID } from './message-actions.service';

export const MESSAGE_NOTIFICATION_TYPE = 'message';

const MAX_SPOKEN_LENGTH = 200;

function getNotificationId({ id, kind }: MessageContent): string {
  return kind === 'instruction' ? id : CHAT_NOTIFICATION_ID;
}

function speakInstruction(
  { adapters, i18n }: AppServices,
  { body }: MessageContent,
): Promise<void> {
  const line =
    body.length > MAX_SPOKEN_LENGTH ? i18n.t('message:alert.tooLong') : body;
  // Dispatch may write in either language, whatever the driver's setting.
  const language = detectDirection(line) === 'rtl' ? 'ar' : 'en';
  return adapters.speech.speak(line, language);
}

/** Messages that arrive together sound one tone. On a moving bus, chat sounds none. */
function announceMessages(
  services: AppServices,
  messages: MessageContent[],
): Promise<unknown> {
  const { adapters, i18n, store } = services;
  const isMoving = isBusMoving(services);
  const instructions = messages.filter(({ kind }) => kind === 'instruction');
  const chats = messages.filter(({ kind }) => kind === 'chat').slice(-1);
  const audibleMessage = instructions.at(-1) ?? (isMoving ? null : chats[0]);
  const isSpoken = isMoving && store.getState().settings.isVoiceEnabled;
  // The message is in the app whether or not the phone can show or speak it.
  return Promise.allSettled([
    ...[...chats, ...instructions].map(message =>
      adapters.notifications.show({
        id: getNotificationId(message),
        channel: {
          id: message.kind,
          name: i18n.t(`message:alert.channel.${message.kind}`),
        },
        title: i18n.t(`message:alert.title.${message.kind}`),
        body: message.body,
        isSilent: message !== audibleMessage,
        data: { type: MESSAGE_NOTIFICATION_TYPE },
      }),
    ),
    ...(isSpoken ? instructions : []).map(instruction =>
      speakInstruction(services, instruction),
    ),
  ]);
}

/** Takes in and announces each message of dispatch once, whether the socket, push or a refetch brings it. */
export const startMessageAlerts: SessionTask = (services, driver) => {
  const { adapters, queryClient, realtime } = services;
  const knownMessages = new Map<string, MessageContent>();
  let hasBaseline = false;

  function registerMessages(messages: MessageContent[]): MessageContent[] {
    const newMessages = messages.filter(
      message => !isFromDriver(message) && !knownMessages.has(message.id),
    );
    newMessages.forEach(message => knownMessages.set(message.id, message));
    return newMessages;
  }

  const stopEvents = realtime.onEvent('message:new', message => {
    if (registerMessages([message]).length > 0) {
      announceMessages(services, [message]);
      cacheIncomingMessage(services, driver.id, message);
    }
  });
  const stopQuery = observeQuery(
    queryClient,
    buildPendingMessagesQuery(services),
    ({ messages }) => {
      const newMessages = registerMessages(messages);
      // The first value was announced before the last exit, or is on screen after a sign-in.
      if (hasBaseline) {
        announceMessages(services, newMessages);
      }
      hasBaseline = true;
    },
  );
  return () => {
    stopEvents();
    stopQuery();
    // The next driver on this phone must not see these messages.
    new Set([...knownMessages.values()].map(getNotificationId)).forEach(id =>
      adapters.notifications.cancel(id),
    );
  };
};
