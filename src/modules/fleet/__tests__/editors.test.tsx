import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../../dev/testing/factories';
import {
  buildErrorResponse,
  type StubHandler,
} from '../../../../dev/testing/http-stub';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';
import type { Driver } from '../fleet.interface';

const DISPATCHER = buildUser({ id: 'dispatcher-1', role: 'dispatcher' });

function buildDriver(overrides: Partial<Driver> = {}): Driver {
  return {
    ...buildUser(),
    lockedUntil: null,
    hasActiveShift: false,
    assignedShiftCount: 0,
    ...overrides,
  };
}

function fillFields(values: Record<string, string>): void {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

async function submitVehicle(capacity: string, handler: StubHandler) {
  const app = await renderApp({
    user: DISPATCHER,
    handlers: { 'POST /vehicles': handler },
  });
  await app.navigateWith(navigation => navigation.navigate('VehicleEditor'));
  fillFields({ 'Fleet number': '2140', Plate: 'K 48213', Capacity: capacity });
  await pressButton('Save vehicle');
  return app;
}

async function openDriver(
  driver: Driver,
  handlers: Record<string, StubHandler> = {},
) {
  const app = await renderApp({
    user: DISPATCHER,
    handlers: { 'GET /drivers/driver-1': driver, ...handlers },
  });
  await app.navigateWith(navigation =>
    navigation.navigate('DriverEditor', { driverId: driver.id }),
  );
  await screen.findByDisplayValue(driver.name);
  return app;
}

it('accepts a capacity in Arabic-Indic digits', async () => {
  const { http } = await submitVehicle('٦٠', {
    id: 'vehicle-1',
    fleetNo: '2140',
  });

  expect(http.getRequests('POST /vehicles')[0]?.body).toMatchObject({
    capacity: 60,
  });
});

it('names the range of an invalid capacity', async () => {
  await submitVehicle('0', null);

  expect(await screen.findByText(/from 1 to 500/)).toBeOnTheScreen();
});

it('shows a duplicate plate as a field error', async () => {
  const fields = [{ field: 'plate', code: 'already_exists', message: '' }];

  await submitVehicle(
    '60',
    buildErrorResponse(422, 'already_exists', { fields }),
  );

  expect(
    await screen.findByRole('alert', { name: 'This is already in use.' }),
  ).toBeOnTheScreen();
});

it('names the shifts that a deactivation cancels', async () => {
  await openDriver(buildDriver({ assignedShiftCount: 3 }));

  await pressButton(/Deactivate/);

  expect(
    await screen.findByText(/3 planned shifts will be cancelled/),
  ).toBeOnTheScreen();
});

it('keeps a typed name while the account is unlocked', async () => {
  await openDriver(buildDriver({ lockedUntil: '2027-01-12T05:15:00Z' }), {
    'POST /drivers/driver-1/unlock': buildDriver(),
  });
  fillFields({ 'Full name': 'Omar K. Haddad' });

  await pressButton(/Locked until 09:15/);

  await screen.findByText(/can sign in again/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(
    'Omar K. Haddad',
  );
});

it('sends the new password of a reset', async () => {
  const route = 'POST /drivers/driver-1/password';
  const { http } = await openDriver(buildDriver(), { [route]: null });
  await pressButton(/Reset password/);
  await screen.findByLabelText('New password');
  fillFields({ 'New password': 'a new password' });

  await pressButton('Set password');

  expect(http.getRequests(route)[0]?.body).toEqual({
    password: 'a new password',
  });
});

it('reports a refused photo apart from the saved details', async () => {
  const { adapters } = await openDriver(buildDriver(), {
    'PATCH /drivers/driver-1': buildDriver(),
    'PUT /drivers/driver-1/photo': buildErrorResponse(422, 'invalid_image'),
  });
  adapters.filePicker.pickImage = async () => ({
    name: 'photo.jpg',
    uri: 'file:///photo.jpg',
    sizeBytes: 1,
    appendTo() {},
  });
  await pressButton('Add photo');

  await pressButton('Save driver');

  expect(
    await screen.findByText(/saved, but not the photo. This is not a photo/),
  ).toBeOnTheScreen();
});
