import type { Locator } from '@playwright/test';

import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  DISPATCHER_STAFF_ID,
  DRIVER_STAFF_ID,
  startFirstTrip,
  STOPS,
} from '../support/scenarios';

async function pressButton(phone: Phone, key: string): Promise<void> {
  await phone.getButton(await phone.translateKey(key)).click();
}

async function findRadio(phone: Phone, key: string): Promise<Locator> {
  return phone.page.getByRole('radio', { name: await phone.translateKey(key) });
}

async function fillField(phone: Phone, key: string, text: string) {
  await phone.getField(await phone.translateKey(key)).fill(text);
}

test('driver messages and reports', async ({ phone, server, dispatcherApi }) => {
  const { shift, driverApi } = await startFirstTrip(server);
  await phone.setPosition(STOPS[0]);
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.openTab(await phone.translateKey('message:tab'));
  await phone.saveScreenshot('messages-empty');

  const sendToDriver = (body: string, kind: 'chat' | 'instruction' = 'chat') =>
    dispatcherApi.post('/messages', {
      body: {
        localId: body,
        body,
        kind,
        ...(kind === 'chat'
          ? { toDriverId: shift.driverId }
          : { toRouteId: shift.routeId }),
      },
    });
  const report = await driverApi.post('/reports', {
    body: { localId: 'report', category: 'delay', text: 'Heavy traffic.' },
  });
  await dispatcherApi.post('/reports/{report_id}/replies', {
    path: { report_id: report.id },
    body: { localId: 'reply', body: 'Noted. Skip the layover.' },
  });
  await sendToDriver('صباح الخير. الحافلة 2140 جاهزة في الصف B، والمفتاح لدى الحارس.');
  await pressButton(phone, 'message:quickReplies.understood');
  await sendToDriver('Fog on the main roads. Keep your headlights on.', 'instruction');
  await pressButton(phone, 'message:instruction.acknowledge');
  await sendToDriver(
    'Market stop is closed until 12:00. Use the temporary stop 80 m ahead.',
    'instruction',
  );
  await phone.getText('Market stop is closed').waitFor();
  await phone.page.waitForTimeout(700);
  await phone.saveScreenshot('messages');

  await phone.setPosition({ ...STOPS[0], speedMps: 10 });
  await phone.saveScreenshot('messages-moving');
  await phone.setPosition(STOPS[0]);

  await pressButton(phone, 'message:myReports');
  await pressButton(phone, 'report:form.title');
  await pressButton(phone, 'report:form.send');
  await phone.saveScreenshot('new-report-field-error');
  await (await findRadio(phone, 'report:category.breakdown')).click();
  await fillField(phone, 'report:form.details', 'Rear door will not close. Stopped safely in the bay.');
  await phone.saveScreenshot('new-report');
  await phone.setAirplaneMode(true);
  await pressButton(phone, 'report:form.send');
  await phone.saveScreenshot('my-reports-offline');
});

test('a long instruction during a trip', async ({ phone, server, dispatcherApi }) => {
  await startFirstTrip(server);
  for (const localId of ['first', 'second']) {
    const body = 'Market stop is closed until 12:00 for road works. '.repeat(5);
    await dispatcherApi.post('/messages', { body: { localId, body, kind: 'instruction' } });
  }
  await phone.setPosition({ lat: 25.202, lng: 55.27, speedMps: 10 });
  await phone.signIn(DRIVER_STAFF_ID);
  await pressButton(phone, 'today:continueTrip');
  await phone.saveScreenshot('trip-instruction');
  await pressButton(phone, 'message:instruction.readAll');
  await phone.saveScreenshot('trip-instruction-expanded');
});

test('dispatcher inbox', async ({ phone, server }) => {
  await server.postControl('seed');
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.openTab(await phone.translateKey('report:inbox.title'));
  const breakdown = phone.getButton(/Rear door will not close/);
  await breakdown.waitFor();
  await phone.saveScreenshot('inbox-reports');

  await breakdown.click();
  await fillField(phone, 'report:detail.compose', 'A mechanic is on the way.');
  await pressButton(phone, 'message:send');
  await phone.saveScreenshot('report-detail');
  await pressButton(phone, 'common:actions.back');

  await (await findRadio(phone, 'report:inbox.sections.threads')).click();
  await phone.saveScreenshot('inbox-threads');
  await phone.getButton(/Omar Haddad/).click();
  await phone.saveScreenshot('driver-thread');
  await pressButton(phone, 'common:actions.back');

  await (await findRadio(phone, 'report:inbox.sections.broadcasts')).click();
  await phone.saveScreenshot('inbox-broadcasts');
  await phone.getButton(/Fog on the main roads/).click();
  await phone.saveScreenshot('broadcast-receipts');
  await pressButton(phone, 'common:actions.back');

  await pressButton(phone, 'report:inbox.broadcast');
  await pressButton(phone, 'message:broadcast.chooseRoute');
  await phone.page.getByRole('radio', { name: /C09/ }).first().click();
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await fillField(phone, 'message:broadcast.bodyLabel', 'Market stop is closed until 12:00.');
  await phone.saveScreenshot('broadcast');
});

test('dispatcher inbox without data', async ({ phone }) => {
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.openTab(await phone.translateKey('report:inbox.title'));
  await phone.saveScreenshot('inbox-empty');

  await pressButton(phone, 'report:inbox.broadcast');
  await (await findRadio(phone, 'message:broadcast.target.all')).click();
  await phone.saveScreenshot('broadcast-empty-audience');
  await pressButton(phone, 'common:actions.back');

  await phone.setAirplaneMode(true);
  await (await findRadio(phone, 'report:inbox.sections.threads')).click();
  await phone.saveScreenshot('inbox-offline');
});
