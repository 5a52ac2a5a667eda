import { waitFor } from '@testing-library/react-native';

import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import { launchApp } from '../../../../dev/testing/launch-app';
import {
  buildActiveShift,
  buildToday,
} from '../../../../dev/testing/shift-factories';
import { sessionActions } from '../../../core';
import type { Message } from '../message.interface';
import { buildPendingMessagesQuery } from '../repositories/message.repository';
import { acknowledgeInstruction } from '../services/message-actions.service';
import {
  buildInstruction,
  buildMessage,
  buildPending,
} from './message.factory';

async function launchDriverApp({
  speedMps = 0,
  pending = buildPending(),
} = {}) {
  const app = await launchApp({
    handlers: {
      'GET /shifts/today': buildToday(buildActiveShift()),
      'GET /messages/pending': pending,
    },
  });
  const { adapters, services } = app;
  await services.queryClient.fetchQuery(buildPendingMessagesQuery(services));
  await waitFor(() => expect(adapters.location.isTracking()).toBe(true));
  adapters.location.setPosition({ lat: 25.2, lng: 55.27, speedMps });
  return app;
}

function deliverMessage(message: Message): void {
  getLatestSocket().deliverEvent('message:new', message);
}

it('announces a message once when both the socket and push deliver it', async () => {
  const { adapters } = await launchDriverApp();
  const payload = buildInstruction({ body: 'Fog ahead' });

  adapters.push.deliverMessage({ event: 'message:new', payload });
  deliverMessage(payload);

  expect(adapters.notifications.history).toMatchObject([
    { title: 'Instruction from dispatch', body: 'Fog ahead', isSilent: false },
  ]);
});

it('holds a delivered instruction as pending without a request', async () => {
  const { http, services } = await launchDriverApp();
  const instruction = buildInstruction();
  const { queryKey } = buildPendingMessagesQuery(services);
  http.isReachable = false;

  deliverMessage(instruction);

  expect(services.queryClient.getQueryData(queryKey)).toEqual(
    buildPending(instruction),
  );
});

it('sounds one tone for the messages that were missed while offline', async () => {
  const { adapters, http } = await launchDriverApp();
  http.handlers['GET /messages/pending'] = buildPending(
    buildInstruction(),
    buildMessage(),
    buildInstruction(),
  );

  getLatestSocket().acceptConnection();

  await waitFor(() =>
    expect(
      adapters.notifications.history.map(({ isSilent }) => isSilent),
    ).toEqual([true, true, false]),
  );
});

it('does not announce the messages that were pending at sign-in', async () => {
  const pending = buildPending(buildInstruction());

  const { adapters } = await launchDriverApp({ pending });

  expect(adapters.notifications.history).toEqual([]);
});

it("does not announce the driver's own message", async () => {
  const { adapters } = await launchDriverApp();

  deliverMessage(buildMessage({ audience: 'dispatch' }));

  expect(adapters.notifications.history).toEqual([]);
});

it.each([
  ['Fog ahead', 'en'],
  ['ضباب على الطريق E11', 'ar'],
])('speaks "%s" on a moving bus in language=%s', async (text, language) => {
  const { adapters } = await launchDriverApp({ speedMps: 10 });

  deliverMessage(buildInstruction({ body: text }));

  expect(adapters.state.utterances).toContainEqual({ text, language });
});

it('speaks a short notice in place of a long instruction', async () => {
  const { adapters } = await launchDriverApp({ speedMps: 10 });

  deliverMessage(buildInstruction({ body: 'Detour. '.repeat(40) }));

  expect(adapters.state.utterances.at(-1)?.text).toMatch(/^New instruction/);
});

it('does not speak an instruction below 8 km/h', async () => {
  const { adapters } = await launchDriverApp({ speedMps: 2 });

  deliverMessage(buildInstruction({ body: 'Fog ahead' }));

  expect(adapters.state.utterances).not.toContainEqual(
    expect.objectContaining({ text: 'Fog ahead' }),
  );
});

it('keeps chat silent on a moving bus', async () => {
  const { adapters } = await launchDriverApp({ speedMps: 10 });

  deliverMessage(buildMessage());

  expect(adapters.notifications.history).toMatchObject([{ isSilent: true }]);
});

it('withdraws the notification of an acknowledged instruction', async () => {
  const { adapters, services } = await launchDriverApp();
  const instruction = buildInstruction();
  deliverMessage(instruction);

  await acknowledgeInstruction(services, instruction.id);

  expect(adapters.notifications.getDisplayed()).toEqual([]);
});

it('withdraws its notifications at sign-out', async () => {
  const { adapters, services } = await launchDriverApp();
  deliverMessage(buildMessage());

  services.store.dispatch(sessionActions.endSession({ hasExpired: false }));

  expect(adapters.notifications.getDisplayed()).toEqual([]);
});

it('emits an acknowledgement with the localId of its queued write', async () => {
  const { http, services } = await launchDriverApp();
  getLatestSocket().acceptConnection();

  await acknowledgeInstruction(services, 'message-1');
  await services.queue.flushQueue();

  const ackItem = http
    .getSyncedItems()
    .find(({ kind }) => kind === 'message.ack');
  expect(getLatestSocket().sentEvents).toContainEqual({
    name: 'message:ack',
    payload: { ...ackItem?.body, messageId: 'message-1' },
  });
});
