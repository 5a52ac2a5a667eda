import { test } from '../support/fixtures';

test('sign-in', async ({ phone }) => {
  await phone.saveScreenshot('sign-in');

  await phone.pressKey('auth:signIn');
  await phone.saveScreenshot('sign-in-field-errors');

  await phone.fillKey('auth:staffId', 'D-20417');
  await phone.fillKey('auth:password', 'wrong');
  await phone.pressKey('auth:signIn');
  await phone.waitForKey('auth:errors.invalid_credentials');
  await phone.saveScreenshot('sign-in-wrong-password');
});
