import districtRoutes from '../../dev/district/routes.json';
import { test } from '../support/fixtures';
import {
  addStop,
  longPressMap,
  openRoutes,
  submitSheet,
  uploadFeed,
} from '../support/route-editor';
import { planShift } from '../support/scenarios';

test('new route', async ({ phone }) => {
  await openRoutes(phone);
  await phone.waitForKey('route:list.emptyTitle');
  await phone.saveScreenshot('routes-empty');

  await phone.pressKey('route:list.add');
  await phone.pressKey('route:editor.save');
  await phone.saveScreenshot('route-editor-field-errors');

  await phone.fillKey('route:editor.code', 'C09');
  await phone.fillKey('route:editor.name', 'Satwa – Hor Al Anz');
  await addStop(phone, 'Al Satwa Bus Station', '25.1918, 55.2545');
  await addStop(phone, 'Al Jafiliya', '25.2048, 55.2708');
  await phone.waitForKey('route:map.approximate');
  await phone.saveScreenshot('route-editor-approximate');

  await phone.getText(await phone.translateKey('route:map.shapeAction')).last().click();
  await longPressMap(phone.page, 110, 130);
  await phone.saveScreenshot('route-editor-shaping');

  await phone.pressKey('route:map.finishShaping');
  await addStop(phone, 'Hor Al Anz', '55.28, 25.21');
  await phone.waitForKey('route:stop.needsFix');
  await phone.saveScreenshot('route-editor-far-stop');

  await phone.getText(await phone.translateKey('route:stop.needsFix')).click();
  await phone.saveScreenshot('route-stop-sheet-error');
});

test('existing routes', async ({ phone, dispatcherApi }) => {
  for (const body of districtRoutes) {
    await dispatcherApi.post('/routes', { body });
  }
  await planShift(dispatcherApi);
  await openRoutes(phone);
  await phone.getButton(/C09/).first().waitFor();
  await phone.saveScreenshot('routes');

  await phone.getButton(/C09/).first().click();
  await phone.waitForKey('route:editor.stops');
  await phone.saveScreenshot('route-editor');

  await phone.pressKey('route:color.title');
  await phone.saveScreenshot('route-color-sheet');
  await submitSheet(phone, 'actions.close');

  await phone.getText(await phone.translateKey('route:editor.returnRoute')).click();
  await phone.page.getByRole('radio').first().waitFor();
  await phone.saveScreenshot('route-picker-sheet');
  await phone.page.getByRole('radio').first().click();
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.saveScreenshot('route-editor-details');

  await phone.pressKey('actions.back');
  await submitSheet(phone, 'discard.confirm');
  await phone.getButton(/C40/).click();
  await phone.pressKey('route:deletion.action');
  await phone.saveScreenshot('route-delete-confirmation');
  await phone.pressKey('route:deletion.action');
  await phone.waitForKey('route:deletion.refusedTitle');
  await phone.saveScreenshot('route-delete-refused');
});

test('import', async ({ phone }) => {
  await openRoutes(phone);
  await phone.waitForKey('route:list.emptyTitle');
  await phone.pressKey('route:gtfs.title');
  await phone.waitForKey('route:gtfs.introTitle');
  await phone.saveScreenshot('gtfs-import');

  await uploadFeed(phone, { 'trips.txt': 'route_id,trip_id\nferry,out' });
  await phone.waitForKey('route:gtfs.importing');
  await phone.saveScreenshot('gtfs-import-progress');
  await phone.waitForKey('route:gtfs.failed');
  await phone.saveScreenshot('gtfs-import-failed');

  await uploadFeed(phone);
  await phone.waitForKey('route:gtfs.succeeded');
  await phone.saveScreenshot('gtfs-import-finished');
});
