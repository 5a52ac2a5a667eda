import notifee, {
  AndroidGroupAlertBehavior,
  EventType,
} from 'react-native-notify-kit';

import { createNotificationsAdapter } from '../notifications.adapter';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const library = jest.mocked(notifee);
const NOTIFICATION = {
  id: 'dues',
  channel: { id: 'dues', name: 'Dues' },
  title: 'Overdue fares',
  body: '2 fares, AED 10.00',
  isSilent: false,
  data: { screen: 'Dues' },
};

beforeEach(() => jest.clearAllMocks());

it('creates the Android channel of a notification', async () => {
  await createNotificationsAdapter().show(NOTIFICATION);

  expect(library.createChannel).toHaveBeenCalledWith(
    expect.objectContaining(NOTIFICATION.channel),
  );
});

it('plays the default sound on iOS', async () => {
  await createNotificationsAdapter().show(NOTIFICATION);

  expect(library.displayNotification.mock.lastCall?.[0].ios?.sound).toBe(
    'default',
  );
});

it('mutes a silent notification on both platforms', async () => {
  await createNotificationsAdapter().show({ ...NOTIFICATION, isSilent: true });

  const { android, ios } = library.displayNotification.mock.calls[0][0];
  expect(android?.groupAlertBehavior).toBe(AndroidGroupAlertBehavior.SUMMARY);
  expect(ios).not.toHaveProperty('sound');
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async method => {
    const onPress = jest.fn();
    createNotificationsAdapter().onPress(onPress);

    await library[method].mock.calls[0][0]({
      type: EventType.PRESS,
      detail: { notification: NOTIFICATION },
    });

    expect(onPress).toHaveBeenCalledWith({ screen: 'Dues' });
  },
);

it('does not report a delivery as a press', () => {
  const onPress = jest.fn();
  createNotificationsAdapter().onPress(onPress);

  library.onForegroundEvent.mock.calls[0][0]({
    type: EventType.DELIVERED,
    detail: { notification: NOTIFICATION },
  });

  expect(onPress).not.toHaveBeenCalled();
});

it('returns the data of the notification that launched the app', async () => {
  library.getInitialNotification.mockResolvedValueOnce({
    notification: NOTIFICATION,
    pressAction: { id: 'default' },
  });

  expect(await createNotificationsAdapter().getLaunchData()).toEqual({
    screen: 'Dues',
  });
});
