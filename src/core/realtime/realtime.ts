import { io, type Socket } from 'socket.io-client';

import type { PushGateway, Unsubscribe } from '../../platform';
import type { Schemas } from '../api/api.interface';
import type { Tokens, TokenStore } from '../session/token-store';
import { calculateBackoffMs } from '../timing.util';

export type ServerEvents = Schemas['ServerEvents'];
export type ServerEventName = keyof ServerEvents;
export type ClientEvents = Schemas['ClientEvents'];

type EventListener = (name: string, payload: unknown) => void;

export interface Realtime {
  /** Receives the event from the socket and from push, so it may arrive twice. */
  onEvent<Name extends ServerEventName>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): Unsubscribe;
  onAnyEvent(listener: EventListener): Unsubscribe;
  onConnect(listener: () => void): Unsubscribe;
  /** Dropped while the socket is down. */
  emitEvent<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ): void;
  openConnection(): Unsubscribe;
  /** Skips the remaining backoff of a socket that is down. */
  reconnectNow(): void;
}

function addListener<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createRealtime(
  serverUrl: string,
  tokenStore: TokenStore,
  push: PushGateway,
  onServerReached: () => void,
): Realtime {
  const eventListeners = new Set<EventListener>();
  const connectListeners = new Set<() => void>();
  let socket: Socket | null = null;

  const dispatchEvent: EventListener = (name, payload) =>
    [...eventListeners].forEach(listener => listener(name, payload));

  function openConnection(): Unsubscribe {
    let handshakeTokens: Tokens | null = null;
    let refusalCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const openedSocket = io(serverUrl, {
      forceNew: true,
      transports: ['websocket'],
      reconnectionDelayMax: 30_000,
      auth: async sendAuth => {
        handshakeTokens = await tokenStore.getTokens().catch(() => null);
        sendAuth({ token: handshakeTokens?.accessToken });
      },
    });
    socket = openedSocket;

    // Socket.IO reconnects by itself, except after the server refuses or closes the socket.
    async function handleConnectionLoss(): Promise<void> {
      if (openedSocket.active || socket !== openedSocket) {
        return;
      }
      if (handshakeTokens) {
        await tokenStore.refreshTokens(handshakeTokens).catch(() => null);
      }
      if (socket === openedSocket) {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(
          () => openedSocket.connect(),
          calculateBackoffMs(refusalCount++),
        );
      }
    }

    openedSocket.on('connect_error', handleConnectionLoss);
    openedSocket.on('disconnect', reason => {
      if (reason === 'io server disconnect') {
        handleConnectionLoss();
      }
    });
    openedSocket.on('connect', () => {
      refusalCount = 0;
      onServerReached();
      [...connectListeners].forEach(listener => listener());
    });
    openedSocket.onAny((name: string, payload: unknown) => {
      onServerReached();
      dispatchEvent(name, payload);
    });
    const stopPush = push.onMessage(({ event, payload }) =>
      dispatchEvent(event, payload),
    );

    return () => {
      socket = null;
      clearTimeout(retryTimer);
      stopPush();
      openedSocket.disconnect();
    };
  }

  return {
    openConnection,
    onAnyEvent: listener => addListener(eventListeners, listener),
    onConnect: listener => addListener(connectListeners, listener),
    onEvent: (name, listener) =>
      addListener(eventListeners, (receivedName, payload) => {
        if (receivedName === name) {
          listener(payload as Parameters<typeof listener>[0]);
        }
      }),
    emitEvent(name, payload) {
      if (socket?.connected) {
        socket.emit(name, payload);
      }
    },
    reconnectNow() {
      if (socket && !socket.connected) {
        socket.disconnect().connect();
      }
    },
  };
}
