import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../dev/testing/factories';
import { throwTimeout } from '../../../../dev/testing/http-stub';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';
import {
  buildActiveShift,
  buildToday,
} from '../../../../dev/testing/shift-factories';
import { openTab } from '../../../shared';
import type { Message } from '../message.interface';
import {
  buildInstruction,
  buildMessage,
  buildPending,
} from './message.factory';

const EMPTY_PAGE = { items: [], nextCursor: null };

describe("a driver's thread", () => {
  async function openMessages(...messages: Message[]) {
    const app = await renderApp({
      handlers: {
        'GET /shifts/today': buildToday(buildActiveShift()),
        'GET /messages': { items: messages, nextCursor: null },
        'GET /messages/pending': buildPending(
          ...messages.filter(({ readAt }) => !readAt),
        ),
      },
    });
    await app.navigateWith(navigation => openTab(navigation, 'Messages'));
    await screen.findByRole('button', { name: 'Understood' });
    return app;
  }

  it('marks the messages on screen as read', async () => {
    const message = buildMessage();

    const { http } = await openMessages(message);

    await waitFor(() =>
      expect(http.getSyncedItems()).toMatchObject([
        { kind: 'message.read', body: { lastSeq: message.seq } },
      ]),
    );
  });

  it('clears the unread count while offline', async () => {
    const { http, navigateWith } = await renderApp({
      handlers: { 'GET /messages/pending': buildPending(buildMessage()) },
    });
    await screen.findByRole('tab', { name: 'Messages, 1' });
    http.isReachable = false;

    await navigateWith(navigation => openTab(navigation, 'Messages'));

    expect(
      await screen.findByRole('tab', { name: 'Messages' }),
    ).toBeOnTheScreen();
  });

  it('shows a one-tap reply as waiting while offline', async () => {
    const { http } = await openMessages();
    http.isReachable = false;

    await pressButton('Bus is full');

    expect(await screen.findByLabelText('Waiting to send')).toBeOnTheScreen();
  });

  it('shows an instruction as acknowledged while offline', async () => {
    const { http } = await openMessages(buildInstruction());
    await screen.findByRole('button', { name: 'Acknowledge' });
    http.isReachable = false;

    await pressButton('Acknowledge');

    expect(await screen.findByText(/^Acknowledged \d/)).toBeOnTheScreen();
  });

  it('does not let a double tap acknowledge the next instruction', async () => {
    const { http } = await openMessages(buildInstruction(), buildInstruction());

    await pressButton('Acknowledge');
    await pressButton('Acknowledge');

    expect(
      http.getSyncedItems().filter(({ kind }) => kind === 'message.ack'),
    ).toHaveLength(1);
  });

  it('keeps the typed text when the phone cannot store it', async () => {
    const { adapters } = await openMessages();
    jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error());
    fireEvent.changeText(screen.getByLabelText('Message dispatch'), 'Hello');

    await pressButton('Send');

    await screen.findByText(/^Not saved/);
    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  });

  it('replaces the compose box while the bus moves', async () => {
    const { adapters } = await openMessages();
    await waitFor(() => expect(adapters.location.isTracking()).toBe(true));

    await act(async () =>
      adapters.location.setPosition({ lat: 25.2, lng: 55.27, speedMps: 10 }),
    );

    expect(screen.queryByLabelText('Message dispatch')).toBeNull();
  });

  it('writes an Arabic message right to left in the English locale', async () => {
    const body = 'استخدم الموقف B2';

    await openMessages(buildMessage({ body }));

    expect(await screen.findByText(body)).toHaveStyle({
      writingDirection: 'rtl',
    });
  });
});

it("opens the driver's shift from a dispatcher's thread", async () => {
  const shift = buildActiveShift();
  const { http, navigateWith } = await renderApp({
    user: buildUser({ id: 'dispatcher-1', role: 'dispatcher' }),
    handlers: {
      [`GET /threads/${shift.driverId}`]: { driver: buildUser() },
      'GET /messages': EMPTY_PAGE,
      'GET /shifts': { items: [shift], nextCursor: null },
    },
  });
  await navigateWith(navigation =>
    navigation.navigate('DriverThread', { driverId: shift.driverId }),
  );

  await pressButton('Open today’s shift');

  expect(http.getRequests(`GET /shifts/${shift.id}`)).not.toEqual([]);
});

describe('a broadcast', () => {
  async function composeBroadcast(recipientCount: number) {
    const app = await renderApp({
      user: buildUser({ id: 'dispatcher-1', role: 'dispatcher' }),
      handlers: {
        'GET /broadcasts': EMPTY_PAGE,
        'GET /broadcasts/audience': { recipientCount },
        'POST /messages': throwTimeout,
      },
    });
    await app.navigateWith(navigation => navigation.navigate('Broadcast'));
    fireEvent.press(screen.getByRole('radio', { name: 'All drivers' }));
    fireEvent.changeText(screen.getByLabelText('Message'), 'Fog ahead');
    return app;
  }

  it('cannot be sent to an empty audience', async () => {
    await composeBroadcast(0);

    await screen.findByText(/No driver would receive this/);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('repeats its localId when it is sent again after a timeout', async () => {
    const { http } = await composeBroadcast(1400);

    await pressButton('Send to 1,400 drivers');
    await screen.findByText(/did not answer in time/);
    await pressButton('Send to 1,400 drivers');

    const [first, second] = http.getRequests('POST /messages');
    expect(second?.body).toEqual(first?.body);
  });
});
