import { test } from '../support/fixtures';

test('sign-in', async ({ phone }) => {
  const signInButton = phone.getButton(await phone.translateKey('auth:signIn'));
  await phone.saveScreenshot('sign-in');

  await signInButton.click();
  await phone.saveScreenshot('sign-in-field-errors');

  await phone.getField(await phone.translateKey('auth:staffId')).fill('D-20417');
  await phone.getField(await phone.translateKey('auth:password')).fill('wrong');
  await signInButton.click();
  await phone.page.getByRole('alert').waitFor();
  await phone.saveScreenshot('sign-in-wrong-password');
});
