import districtRoutes from '../../dev/district/routes.json';
import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  addStop,
  fillKey,
  longPressMap,
  openRoutes,
  pressKey,
  submitSheet,
  uploadFeed,
} from '../support/route-editor';
import { planShift } from '../support/scenarios';

async function waitForKey(phone: Phone, key: string): Promise<void> {
  await phone.getText(await phone.translateKey(key)).first().waitFor();
}

test('new route', async ({ phone }) => {
  await openRoutes(phone);
  await waitForKey(phone, 'route:list.emptyTitle');
  await phone.saveScreenshot('routes-empty');

  await pressKey(phone, 'route:list.add');
  await pressKey(phone, 'route:editor.save');
  await phone.saveScreenshot('route-editor-field-errors');

  await fillKey(phone, 'route:editor.code', 'C09');
  await fillKey(phone, 'route:editor.name', 'Satwa – Hor Al Anz');
  await addStop(phone, 'Al Satwa Bus Station', '25.1918, 55.2545');
  await addStop(phone, 'Al Jafiliya', '25.2048, 55.2708');
  await waitForKey(phone, 'route:map.approximate');
  await phone.saveScreenshot('route-editor-approximate');

  await phone.getText(await phone.translateKey('route:map.shapeAction')).last().click();
  await longPressMap(phone.page, 110, 130);
  await phone.saveScreenshot('route-editor-shaping');

  await pressKey(phone, 'route:map.finishShaping');
  await addStop(phone, 'Hor Al Anz', '55.28, 25.21');
  await waitForKey(phone, 'route:stop.needsFix');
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
  await waitForKey(phone, 'route:editor.stops');
  await phone.saveScreenshot('route-editor');

  await pressKey(phone, 'route:color.title');
  await phone.saveScreenshot('route-color-sheet');
  await submitSheet(phone, 'actions.close');

  await phone.getText(await phone.translateKey('route:editor.returnRoute')).click();
  await phone.page.getByRole('radio').first().waitFor();
  await phone.saveScreenshot('route-picker-sheet');
  await phone.page.getByRole('radio').first().click();
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.saveScreenshot('route-editor-details');

  await pressKey(phone, 'actions.back');
  await submitSheet(phone, 'discard.confirm');
  await phone.getButton(/C40/).click();
  await pressKey(phone, 'route:deletion.action');
  await phone.saveScreenshot('route-delete-confirmation');
  await pressKey(phone, 'route:deletion.action');
  await waitForKey(phone, 'route:deletion.refusedTitle');
  await phone.saveScreenshot('route-delete-refused');
});

test('import', async ({ phone }) => {
  await openRoutes(phone);
  await waitForKey(phone, 'route:list.emptyTitle');
  await pressKey(phone, 'route:gtfs.title');
  await waitForKey(phone, 'route:gtfs.introTitle');
  await phone.saveScreenshot('gtfs-import');

  await uploadFeed(phone, { 'trips.txt': 'route_id,trip_id\nferry,out' });
  await waitForKey(phone, 'route:gtfs.importing');
  await phone.saveScreenshot('gtfs-import-progress');
  await waitForKey(phone, 'route:gtfs.failed');
  await phone.saveScreenshot('gtfs-import-failed');

  await uploadFeed(phone);
  await waitForKey(phone, 'route:gtfs.succeeded');
  await phone.saveScreenshot('gtfs-import-finished');
});
