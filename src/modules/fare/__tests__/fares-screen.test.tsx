import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  throwTimeout,
} from '../../../../dev/testing/http-stub';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';
import {
  buildActiveShift,
  buildToday,
} from '../../../../dev/testing/shift-factories';

async function openFares(faresHandler = { items: [], nextCursor: null }) {
  const app = await renderApp({
    handlers: {
      'GET /shifts/today': buildToday(buildActiveShift()),
      'GET /shifts/shift-1': buildActiveShift(),
      'GET /shifts/shift-1/fares': faresHandler,
    },
  });
  await app.navigateWith(navigation =>
    navigation.navigate('Fares', {
      shiftId: 'shift-1',
      tripId: 'shift-1-trip-1',
    }),
  );
  return app;
}

async function openAddFare() {
  const app = await openFares();
  await pressButton('Add fare');
  await screen.findByRole('button', { name: 'Save cash fare' });
  return app;
}

async function saveTypedAmount(text) {
  fireEvent.press(screen.getByRole('radio', { name: 'Other' }));
  fireEvent.changeText(screen.getByLabelText('Amount, AED'), text);
  await pressButton('Save cash fare');
}

function getQueuedBodies({ services }) {
  return services.store.getState().queue.items.map(item => item.body);
}

it('stores one fare for a double tap on Save', async () => {
  const app = await openAddFare();
  const saveButton = screen.getByRole('button', { name: 'Save cash fare' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(getQueuedBodies(app)).toMatchObject([
    { method: 'cash', amount: '3.00' },
  ]);
});

it('saves an amount typed in Arabic digits', async () => {
  const app = await openAddFare();

  await saveTypedAmount('١٢٫٥');

  expect(getQueuedBodies(app)).toMatchObject([{ amount: '12.50' }]);
});

it('asks before saving over ten times the largest preset', async () => {
  const app = await openAddFare();

  await saveTypedAmount('75.01');

  expect(await screen.findByText('Is AED 75.01 right?')).toBeOnTheScreen();
  expect(getQueuedBodies(app)).toEqual([]);
});

it('tells the driver when the phone cannot store the fare', async () => {
  const { adapters } = await openAddFare();
  jest
    .spyOn(adapters.storage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Save cash fare');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});

it.each([
  ['This is taking too long', throwTimeout],
  ['Access denied', buildErrorResponse(403, 'access_denied')],
])('shows "%s" when the fares do not load', async (expectedTitle, handler) => {
  await openFares(handler);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
