import type {
  LocalNotification,
  NotificationData,
  NotificationsAdapter,
  Unsubscribe,
} from '../../src/platform';
import { createEmitter } from './emitter';

export interface FakeNotifications extends NotificationsAdapter {
  /** Every call of `show`, in order. */
  history: LocalNotification[];
  launchData: NotificationData | null;
  getDisplayed(): LocalNotification[];
  onDisplayChange(listener: () => void): Unsubscribe;
  pressNotification(id: string): void;
}

export function createFakeNotifications(
  isPermitted: () => boolean,
): FakeNotifications {
  const presses = createEmitter<NotificationData>();
  const changes = createEmitter<void>();
  let displayed: LocalNotification[] = [];

  function replaceNotification(id: string, added: LocalNotification[]): void {
    displayed = [...added, ...displayed.filter(item => item.id !== id)];
    changes.emit();
  }

  const fake: FakeNotifications = {
    history: [],
    launchData: null,
    getDisplayed: () => displayed,
    onDisplayChange: changes.subscribe,
    onPress: presses.subscribe,
    async show(notification) {
      if (isPermitted()) {
        fake.history.push(notification);
        replaceNotification(notification.id, [notification]);
      }
    },
    cancel: async id => replaceNotification(id, []),
    async getLaunchData() {
      const { launchData } = fake;
      fake.launchData = null;
      return launchData;
    },
    pressNotification(id) {
      const notification = displayed.find(item => item.id === id);
      replaceNotification(id, []);
      if (notification) {
        presses.emit(notification.data);
      }
    },
  };
  return fake;
}
