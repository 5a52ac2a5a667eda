import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../dev/testing/factories';
import {
  buildErrorResponse,
  throwTimeout,
  type HttpStub,
  type StubHandler,
} from '../../../../dev/testing/http-stub';
import { renderApp } from '../../../../dev/testing/render-app';
import type { Schemas } from '../../../core';
import type { Route } from '../repositories/route.repository';

const ROUTE: Route = {
  id: 'r1',
  versionId: 'v1',
  code: 'C09',
  name: 'Creek',
  nameAr: null,
  color: '#7C3AED',
  returnRouteId: null,
  archivedAt: null,
  polyline: '_yxxC_dipI_|B?',
  sourcePolyline: null,
  isLineApproximate: true,
  lengthM: 2200,
  runTimeSec: 400,
  stopCount: 3,
  maneuvers: [],
  stops: ['Harbour', 'Market', 'Library'].map((name, index) => ({
    id: name,
    routeId: 'r1',
    seq: index + 1,
    name,
    nameAr: null,
    lat: 25.2 + index / 100,
    lng: 55.27,
    instruction: null,
    dwellSec: 20,
    distanceM: index * 1100,
    plannedOffsetSec: index * 200,
    isOffsetFixed: true,
    waypoints: [],
  })),
};

const user = buildUser({ role: 'dispatcher' });

async function openEditor(handlers: Record<string, StubHandler> = {}) {
  const app = await renderApp({
    user,
    handlers: { 'GET /routes/r1': ROUTE, 'PUT /routes/r1': ROUTE, ...handlers },
  });
  await app.navigateWith(navigation =>
    navigation.navigate('RouteEditor', { routeId: 'r1' }),
  );
  await screen.findByText('Market');
  return app;
}

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByText(name);
  await act(async () => fireEvent.press(button));
}

async function waitForSave(http: HttpStub, requestCount = 1) {
  await waitFor(() =>
    expect(http.getRequests('PUT /routes/r1')).toHaveLength(requestCount),
  );
  return http.getRequests('PUT /routes/r1').at(-1)
    ?.body as Schemas['RouteUpdate'];
}

async function submitStopField(label: string, text: string): Promise<void> {
  await pressButton('Market');
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Done');
}

it('moves a stop through a screen reader action', async () => {
  const { http } = await openEditor();

  fireEvent(screen.getByText('Market'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await pressButton('Save route');

  expect((await waitForSave(http)).stops[0]?.name).toBe('Market');
});

it('moves a stop to a typed position', async () => {
  const { http } = await openEditor();

  await submitStopField('Position', '٣');
  await pressButton('Save route');

  expect((await waitForSave(http)).stops[2]?.name).toBe('Market');
});

it('keeps the seconds of an offset when another field is edited', async () => {
  const { http } = await openEditor();

  await submitStopField('Stop name', 'Souq');
  await pressButton('Save route');

  expect((await waitForSave(http)).stops[1]?.plannedOffsetSec).toBe(200);
});

it.each([
  ['Coordinates', '25.2', /Enter latitude and longitude/],
  ['Position', '4', 'From 1 to 3'],
  ['Arrive (min)', 'soon', 'From 0 to 1440'],
])('shows an error beside %s for %j', async (label, text, expectedError) => {
  await openEditor();

  await submitStopField(label, text);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('names the stop that the server finds far from the others', async () => {
  const fields = [{ field: 'stops.1.lat', code: 'stop_too_far', message: '' }];

  await openEditor({
    'POST /route-previews': buildErrorResponse(422, 'stop_too_far', { fields }),
  });

  expect(await screen.findByText(/^Stop 2: This is far/)).toBeOnTheScreen();
});

it('keeps the draft when saving times out', async () => {
  await openEditor({ 'PUT /routes/r1': throwTimeout });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Creek Express');

  await pressButton('Save route');

  await screen.findByText(/did not answer in time/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Creek Express');
});

it('overwrites another edit only after confirmation', async () => {
  const { http } = await openEditor({
    'PUT /routes/r1': buildErrorResponse(409, 'route_changed'),
  });
  await pressButton('Save route');

  await pressButton('Save mine');

  expect((await waitForSave(http, 2)).baseVersionId).toBeNull();
});

it('names the shifts that prevent a deletion', async () => {
  const shifts = [
    {
      id: 's1',
      driverName: 'Salma Nasser',
      plannedStart: '2027-01-12T05:00:00Z',
    },
  ];
  await openEditor({
    'DELETE /routes/r1': buildErrorResponse(409, 'route_has_shifts', {
      details: { shiftCount: 1, shifts },
    }),
  });
  fireEvent.press(screen.getByLabelText('Delete route'));

  await pressButton('Delete route');

  expect(await screen.findByText('Salma Nasser')).toBeOnTheScreen();
});

it('refuses a feed over the size limit without uploading it', async () => {
  const { adapters, navigateWith } = await renderApp({
    user,
    handlers: { 'GET /gtfs-imports': { items: [], nextCursor: null } },
  });
  jest.spyOn(adapters.filePicker, 'pickZipFile').mockResolvedValue({
    name: 'gtfs.zip',
    uri: 'file:///gtfs.zip',
    sizeBytes: 150e6,
    appendTo() {},
  });
  await navigateWith(navigation => navigation.navigate('GtfsImport'));

  await pressButton('Choose a zip file');

  expect(
    await screen.findByText('The file is larger than 100 MB.'),
  ).toBeOnTheScreen();
});
