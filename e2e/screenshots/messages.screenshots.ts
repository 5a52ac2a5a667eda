import { test } from '../support/fixtures';
import {
  DISPATCHER_STAFF_ID,
  DRIVER_STAFF_ID,
  startFirstTrip,
  STOPS,
} from '../support/scenarios';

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
  await phone.pressKey('message:quickReplies.understood');
  await sendToDriver('Fog on the main roads. Keep your headlights on.', 'instruction');
  await phone.pressKey('message:instruction.acknowledge');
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

  await phone.pressKey('message:myReports');
  await phone.pressKey('report:form.title');
  await phone.pressKey('report:form.send');
  await phone.saveScreenshot('new-report-field-error');
  await phone.selectKey('report:category.breakdown');
  await phone.fillKey('report:form.details', 'Rear door will not close. Stopped safely in the bay.');
  await phone.saveScreenshot('new-report');
  await phone.setAirplaneMode(true);
  await phone.pressKey('report:form.send');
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
  await phone.pressKey('today:continueTrip');
  await phone.saveScreenshot('trip-instruction-long');
  await phone.pressKey('message:instruction.readAll');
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
  await phone.fillKey('report:detail.compose', 'A mechanic is on the way.');
  await phone.pressKey('message:send');
  await phone.saveScreenshot('report-detail');
  await phone.pressKey('common:actions.back');

  await phone.selectKey('report:inbox.sections.threads');
  await phone.saveScreenshot('inbox-threads');
  await phone.getButton(/Omar Haddad/).click();
  await phone.saveScreenshot('driver-thread');
  await phone.pressKey('common:actions.back');

  await phone.selectKey('report:inbox.sections.broadcasts');
  await phone.saveScreenshot('inbox-broadcasts');
  await phone.getButton(/Fog on the main roads/).click();
  await phone.saveScreenshot('broadcast-receipts');
  await phone.pressKey('common:actions.back');

  await phone.pressKey('report:inbox.broadcast');
  await phone.pressKey('message:broadcast.chooseRoute');
  await phone.page.getByRole('radio', { name: /C09/ }).first().click();
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.fillKey('message:broadcast.bodyLabel', 'Market stop is closed until 12:00.');
  await phone.saveScreenshot('broadcast');
});

test('dispatcher inbox without data', async ({ phone }) => {
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.openTab(await phone.translateKey('report:inbox.title'));
  await phone.saveScreenshot('inbox-empty');

  await phone.pressKey('report:inbox.broadcast');
  await phone.selectKey('message:broadcast.target.all');
  await phone.saveScreenshot('broadcast-empty-audience');
  await phone.pressKey('common:actions.back');

  await phone.setAirplaneMode(true);
  await phone.selectKey('report:inbox.sections.threads');
  await phone.saveScreenshot('inbox-offline');
});
