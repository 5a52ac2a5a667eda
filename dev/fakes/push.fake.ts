import type {
  PermissionStatus,
  PushGateway,
  PushMessage,
} from '../../src/platform';
import { createEmitter } from './emitter';

export interface FakePush extends PushGateway {
  deliverMessage(message: PushMessage): void;
}

export function createFakePush(
  getPermission: () => Promise<PermissionStatus> = async () => 'granted',
): FakePush {
  const messages = createEmitter<PushMessage>();
  return {
    register: async () => {},
    onMessage: messages.subscribe,
    permission: getPermission,
    deliverMessage: messages.emit,
  };
}
