import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  buildDue,
  buildDuesSummary,
  buildPage,
} from '../../../../dev/testing/dues-factories';
import { buildUser } from '../../../../dev/testing/factories';
import {
  buildErrorResponse,
  throwTimeout,
  type StubHandler,
} from '../../../../dev/testing/http-stub';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';
import { openTab } from '../../../shared';

const SETTLEMENT_EVENT = {
  id: 1,
  kind: 'settled',
  occurredAt: '2027-01-05T08:00:00Z',
  userName: 'Mariam',
  amount: '10.00',
  settlementId: 'settlement-1',
  receiptNumber: '7731',
  isReversed: false,
  recipients: [],
};

function renderAsDispatcher(handlers: Record<string, StubHandler>) {
  return renderApp({
    user: buildUser({ role: 'dispatcher' }),
    handlers: {
      'GET /dues/summary': buildDuesSummary(),
      'GET /dues/accounts': buildPage(),
      'GET /dues/accounts/AC102': { accountKey: 'AC102', pause: null },
      'GET /dues/accounts/AC102/history': buildPage(SETTLEMENT_EVENT),
      'GET /dues': buildPage(
        buildDue(),
        buildDue({ id: 'fare-2', amount: '7.50' }),
      ),
      ...handlers,
    },
  });
}

async function openDues(handlers: Record<string, StubHandler> = {}) {
  const app = await renderAsDispatcher(handlers);
  await app.navigateWith(navigation => openTab(navigation, 'Dues'));
  return app;
}

async function openAccount(handlers: Record<string, StubHandler> = {}) {
  const app = await renderAsDispatcher(handlers);
  await app.navigateWith(navigation =>
    navigation.navigate('DueAccount', {
      accountKey: 'AC102',
      accountRef: 'AC-102',
    }),
  );
  return app;
}

async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByText(text));
  await act(async () => {});
}

async function submitSheet(
  title: string,
  [fieldLabel, text]: [string, string],
  buttonName: string,
): Promise<void> {
  const sheet = within(await screen.findByLabelText(title));
  fireEvent.changeText(sheet.getByLabelText(fieldLabel), text);
  fireEvent.press(sheet.getByRole('button', { name: buttonName }));
}

it('filters the accounts by a tapped bucket', async () => {
  const { http } = await openDues();

  fireEvent.press(await screen.findByLabelText('1–3 days, AED 5.00'));

  await screen.findByText('Nothing is owed here');
  expect(http.getRequests('GET /dues/accounts').at(-1)?.query).toMatchObject({
    bucket: 'days_1_to_3',
  });
});

it('closes the search on a hardware back press', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openDues();
  await pressButton('Search');
  const [, handleBackPress] = addListener.mock.lastCall ?? [];

  await act(async () => handleBackPress?.({} as never));

  expect(screen.queryByPlaceholderText('Account, bus or route')).toBeNull();
});

it('warns when the reminder job is stale', async () => {
  await openDues({
    'GET /dues/summary': buildDuesSummary({ isReminderJobStale: true }),
  });

  expect(await screen.findByText(/are not running/)).toBeOnTheScreen();
});

it('says so when the email cannot be sent', async () => {
  await openDues({
    'POST /dues/emails': buildErrorResponse(503, 'mail_unavailable'),
  });
  fireEvent.press(screen.getByLabelText('Email the summary'));

  await pressText('Send email');

  expect(await screen.findByText(/could not be sent/)).toBeOnTheScreen();
});

it('settles the selected fares with the receipt number', async () => {
  const { http } = await openAccount({
    'POST /settlements': { amount: '7.50' },
  });
  await pressText('AED 7.50');
  fireEvent.changeText(screen.getByLabelText(/Receipt number/), '7731');

  await pressText('Mark 1 settled · AED 7.50');

  await screen.findByText('AED 7.50 settled');
  expect(http.getRequests('POST /settlements')).toMatchObject([
    { body: { fareIds: ['fare-2'], receiptNumber: '7731' } },
  ]);
});

it('repeats the localId when a settlement is retried', async () => {
  const { http } = await openAccount({ 'POST /settlements': throwTimeout });
  await pressText('Select all');
  await pressText(/Mark 2 settled/);
  await screen.findByText(/did not answer in time/);

  await pressText(/Mark 2 settled/);

  await waitFor(() =>
    expect(http.getRequests('POST /settlements')).toHaveLength(2),
  );
  const [first, second] = http.getRequests('POST /settlements');
  expect(second?.body).toEqual(first?.body);
});

it('names the dispatcher who settled first', async () => {
  await openAccount({
    'POST /settlements': buildErrorResponse(409, 'fare_already_settled', {
      details: { dispatcherName: 'Mariam' },
    }),
  });
  await pressText('Select all');

  await pressText(/Mark 2 settled/);

  expect(await screen.findByText(/Mariam has already/)).toBeOnTheScreen();
});

it('requires a reason to undo a settlement', async () => {
  await openAccount();
  await pressText('Undo');

  await submitSheet(
    'Undo this settlement?',
    ['Reason', ' '],
    'Undo settlement',
  );

  expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
});

it('asks before discarding a typed reason', async () => {
  await openAccount();
  await pressText('Undo');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Wrong');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('voids each selected fare', async () => {
  const { http } = await openAccount({ 'POST /fare-voids': {} });
  await pressText('Select all');
  await pressText('Void fares');

  await submitSheet('Void fares?', ['Reason', 'Entered twice'], 'Void');

  await screen.findByText('Voided');
  expect(http.getRequests('POST /fare-voids')).toMatchObject([
    { body: { fareId: 'fare-1', reason: 'Entered twice' } },
    { body: { fareId: 'fare-2', reason: 'Entered twice' } },
  ]);
});

it("shows the server's refusal of an account beside the field", async () => {
  await openAccount({
    'POST /dues/account-corrections': buildErrorResponse(422, 'missing', {
      fields: [{ field: 'accountRef', code: 'missing', message: '' }],
    }),
  });
  await pressText('Select all');
  await pressText('Correct account');

  await submitSheet(
    'Correct the account',
    ['Correct account number', '--'],
    'Move to this account',
  );

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});
