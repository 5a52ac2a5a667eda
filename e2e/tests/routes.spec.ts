import type { ApiClient } from '../../src/core/api/api.interface';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  addStop,
  longPressMap,
  openRoutes,
  submitSheet,
  uploadFeed,
} from '../support/route-editor';
import { STOPS } from '../support/scenarios';

async function openNewlyCreatedRoute(phone: Phone, api: ApiClient) {
  await api.post('/routes', {
    body: { code: 'C09', name: 'Creek', color: '#7C3AED', stops: [...STOPS] },
  });
  await openRoutes(phone);
  await phone.getButton(/Creek/).click();
  await expect(phone.getButton(/Shape it/)).toBeVisible();
}

async function saveRoute(phone: Phone, api: ApiClient) {
  await phone.getButton('Save route').click();
  await expect(phone.getText('Route saved')).toBeVisible();
  return (await api.get('/routes')).items[0];
}

test('a route is drawn from pasted coordinates and a long press', async ({
  phone,
  dispatcherApi,
}) => {
  await openRoutes(phone);
  await phone.getButton('New route').click();
  await phone.getField('Code').fill('C09');
  await phone.getField('Name').fill('Creek');
  await addStop(phone, 'Harbour', 'https://maps.example.com/@25.2,55.27,17z');
  await longPressMap(phone.page, 60, 160);
  await phone.getField('Stop name').fill('Market');
  await submitSheet(phone, 'route:stop.add');

  const route = await saveRoute(phone, dispatcherApi);

  expect(route?.stops).toMatchObject([
    { name: 'Harbour', lat: 25.2, lng: 55.27 },
    { name: 'Market', lat: expect.closeTo(25.2, 1) },
  ]);
});

test('dragging a stop reorders the route', async ({ phone, dispatcherApi }) => {
  await openNewlyCreatedRoute(phone, dispatcherApi);
  const handles = phone.page.getByTestId('drag-handle');
  await handles.last().scrollIntoViewIfNeeded();

  await handles.first().dragTo(handles.last(), { steps: 10, force: true });

  const route = await saveRoute(phone, dispatcherApi);
  expect(route?.stops.map(stop => stop.name)).toEqual([
    'Market',
    'Library',
    'Harbour',
  ]);
});

test('a waypoint gives the line a turn', async ({ phone, dispatcherApi }) => {
  await openNewlyCreatedRoute(phone, dispatcherApi);
  await phone.getButton(/Shape it/).click();

  await longPressMap(phone.page, 40, 150);

  const route = await saveRoute(phone, dispatcherApi);
  expect(route?.maneuvers).toHaveLength(1);
});

test('an uploaded feed appears in the route list', async ({ phone }) => {
  await openRoutes(phone);
  await phone.getButton('Import routes').click();

  await uploadFeed(phone);

  await expect(phone.getText('Import finished')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getButton(/F18/)).toHaveCount(2);
});
