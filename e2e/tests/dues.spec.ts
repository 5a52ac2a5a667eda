import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  DISPATCHER_STAFF_ID,
  DRIVER_STAFF_ID,
  startFirstTrip,
} from '../support/scenarios';
import type { TestServer } from '../support/server';

async function openPostpaidForm(driverPhone: Phone): Promise<void> {
  await driverPhone.getButton('Add fare').click();
  await driverPhone.page.getByRole('radio', { name: 'Post-paid' }).click();
}

async function savePostpaidFare(
  driverPhone: Phone,
  accountRef: string,
): Promise<void> {
  await driverPhone.getField('Account number').fill(accountRef);
  await driverPhone.getButton('Save post-paid fare').click();
  await expect(driverPhone.page.getByRole('dialog')).toBeHidden();
}

async function openTrip(driverPhone: Phone): Promise<void> {
  await driverPhone.signIn(DRIVER_STAFF_ID);
  await driverPhone.getButton('Continue trip').click();
}

async function openDues(dispatcherPhone: Phone): Promise<void> {
  await dispatcherPhone.signIn(DISPATCHER_STAFF_ID);
  await dispatcherPhone.openTab('Dues');
}

async function createDue(server: TestServer): Promise<void> {
  const { driverApi, trip } = await startFirstTrip(server);
  await driverApi.post('/fares', {
    body: {
      localId: 'fare-1',
      tripId: trip.id,
      method: 'postpaid',
      amount: '5',
      accountRef: 'AC-102',
    },
  });
}

function getTrayTexts({ page }: Phone): Promise<string[]> {
  return page.evaluate(() =>
    window.preview.adapters.notifications.getDisplayed().map(item => item.body),
  );
}

function pressTrayNotification({ page }: Phone): Promise<void> {
  return page.evaluate(() => {
    const { notifications } = window.preview.adapters;
    notifications.pressNotification(notifications.getDisplayed()[0]?.id ?? '');
  });
}

test('acceptance check 6: a post-paid fare needs an account and is listed in Dues', async ({
  phone,
  otherPhone,
  server,
}) => {
  const { driverApi, trip } = await startFirstTrip(server);
  await openDues(otherPhone);
  await openTrip(phone);
  await openPostpaidForm(phone);

  await phone.getButton('Save post-paid fare').click();
  await expect(phone.getText('Enter the account number')).toBeVisible();
  await savePostpaidFare(phone, 'ac-١٠٢');

  await expect(otherPhone.getButton(/AC-102.*AED 3.00/)).toBeVisible();
  const fares = await driverApi.get('/trips/{trip_id}/fares', {
    path: { trip_id: trip.id },
  });
  expect(fares.items).toMatchObject([{ status: 'pending' }]);
});

test('a fare recorded offline is notified, settled and cleared with no reload', async ({
  phone: driverPhone,
  otherPhone: dispatcherPhone,
  server,
}) => {
  const trayText = '1 fare · AED 3.00 · bus 2140';
  const banner = driverPhone.getText('1 overdue fare on this bus · AED 3.00');
  await startFirstTrip(server);
  await openDues(dispatcherPhone);
  await openTrip(driverPhone);

  await test.step('record offline', async () => {
    await driverPhone.setAirplaneMode(true);
    await openPostpaidForm(driverPhone);
    await savePostpaidFare(driverPhone, 'AC-102');
    await openPostpaidForm(driverPhone);
    await driverPhone.getButton('AC-102').click();
    await expect(driverPhone.getText('already owes AED 3.00')).toBeVisible();
    await driverPhone.getButton('Close').click();
    await driverPhone.getButton('Discard').click();
    await expect(dispatcherPhone.getText('Nothing is owed')).toBeVisible();
  });

  await test.step('sync', async () => {
    await driverPhone.setAirplaneMode(false);
    await expect(dispatcherPhone.getText('AC-102')).toBeVisible();
  });

  await test.step('age and notify, after End trip for the driver', async () => {
    await server.postControl('dues/age');
    await expect.poll(() => getTrayTexts(dispatcherPhone)).toEqual([trayText]);
    expect(await getTrayTexts(driverPhone)).toEqual([]);
    await driverPhone.getButton('End trip').click();
    await driverPhone.page
      .getByRole('dialog')
      .getByRole('button', { name: 'End trip' })
      .click();
    await expect.poll(() => getTrayTexts(driverPhone)).toEqual([trayText]);
  });

  await test.step('tap', async () => {
    await pressTrayNotification(driverPhone);
    await expect(driverPhone.getText('Overdue · 1 fare')).toBeVisible();
    await driverPhone.openTab('Today');
    await expect(banner).toBeVisible();
    await pressTrayNotification(dispatcherPhone);
    await expect(
      dispatcherPhone.getText('from your notification'),
    ).toBeVisible();
    await dispatcherPhone.getText('AC-102').click();
    await expect(dispatcherPhone.getText('Omar Haddad notified')).toBeVisible();
  });

  await test.step('settle', async () => {
    await dispatcherPhone.getButton('Select all').click();
    await dispatcherPhone.getField('Receipt number (optional)').fill('7731');
    await dispatcherPhone.getButton('Mark 1 settled · AED 3.00').click();
    await expect(dispatcherPhone.getText('receipt 7731')).toBeVisible();
    await expect(banner).toBeHidden();
  });
});

test('a dispatcher reminds, pauses, corrects, settles, undoes and voids', async ({
  phone,
  server,
}) => {
  await createDue(server);
  await openDues(phone);
  await phone.getText('AC-102').click();

  async function submitSheet(field: string, text: string, button: string) {
    const sheet = phone.page.getByRole('dialog');
    await phone.getField(field).fill(text);
    await sheet.getByRole('button', { name: button, exact: true }).click();
    await expect(sheet).toBeHidden();
  }

  await phone.getButton('Remind driver').click();
  await phone.getButton('Remind').click();
  await expect(phone.getText('Omar Haddad reminded')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  await phone.getButton('Pause reminders').click();
  await submitSheet('Note', 'Disputed', 'Pause reminders');
  await phone.getButton(/Disputed.*Resume/).click();

  await phone.getButton('Correct account').click();
  await submitSheet('Correct account number', 'ac-7', 'Move to this account');
  await expect(phone.getText('AED 5.00 moved to AC-7')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getButton(/^AC-7/).click();

  await phone.getButton('Select all').click();
  await phone.getButton(/^Mark 1 settled/).click();
  await phone.getButton('Undo').click();
  await submitSheet('Reason', 'Payment returned', 'Undo settlement');
  await expect(phone.getText('Settlement of AED 5.00 undone')).toBeVisible();

  await phone.getButton('Void fares').click();
  await submitSheet('Reason', 'Did not ride', 'Void');
  await expect(phone.getText('This account owes nothing.')).toBeVisible();
});

test('a pressed notification is not covered by an open sheet', async ({
  phone,
  server,
}) => {
  await createDue(server);
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.openTab('Shifts');
  await phone.getButton('Choose a date').click();
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await server.postControl('dues/age');
  await expect.poll(() => getTrayTexts(phone)).toHaveLength(1);

  await pressTrayNotification(phone);

  await expect(phone.getText('from your notification')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
});
