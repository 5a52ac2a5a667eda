import { test } from '../support/fixtures';
import { DRIVER_STAFF_ID, planShift } from '../support/scenarios';

test('loading, timeout and access denied', async ({ phone, dispatcherApi }) => {
  await planShift(dispatcherApi);
  // A route that is neither continued nor fulfilled never answers.
  await phone.page.route('**/shifts/today', () => {});
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.saveScreenshot('state-loading');

  await phone.waitForKey('common:errorTitles.timeout');
  await phone.saveScreenshot('state-timeout');

  await phone.page.route('**/shifts/today', async route =>
    route.fulfill({
      response: await route.fetch(),
      status: 403,
      json: { code: 'access_denied', message: 'Access denied' },
    }),
  );
  await phone.pressKey('common:actions.retry');
  await phone.waitForKey('common:errorTitles.access_denied');
  await phone.saveScreenshot('state-access-denied');
});
