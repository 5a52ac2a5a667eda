import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../../dev/testing/factories';
import {
  buildErrorResponse,
  throwTimeout,
  type StubHandler,
} from '../../../../dev/testing/http-stub';
import { renderApp } from '../../../../dev/testing/render-app';

async function submitSignIn(loginHandler: StubHandler) {
  const app = await renderApp({
    user: null,
    handlers: { 'POST /auth/login': loginHandler },
  });
  fireEvent.changeText(screen.getByLabelText('Staff ID'), 'D-20417');
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return app;
}

function buildLoginResponse(user = buildUser()) {
  return { accessToken: 'access', refreshToken: 'refresh', user };
}

it.each([
  ['driver', 'Today'],
  ['dispatcher', 'Board'],
])('opens the tabs of a %s', async (role, expectedTab) => {
  await submitSignIn(buildLoginResponse(buildUser({ role })));

  expect(await screen.findByRole('tab', { name: expectedTab })).toBeSelected();
});

it('shows the end of a lockout in the agency time zone', async () => {
  await submitSignIn(
    buildErrorResponse(423, 'account_locked', {
      details: { lockedUntil: '2027-01-12T05:14:20+00:00' },
    }),
  );

  expect(await screen.findByText(/Try again at 09:15/)).toBeOnTheScreen();
});

it('keeps the typed staff ID after a timeout', async () => {
  await submitSignIn(throwTimeout);

  await screen.findByText(/did not answer in time/);

  expect(screen.getByLabelText('Staff ID')).toHaveDisplayValue('D-20417');
});

it('adopts the language of the account', async () => {
  const { adapters } = await submitSignIn(
    buildLoginResponse(buildUser({ locale: 'ar' })),
  );

  await screen.findAllByRole('tab');

  expect(adapters.state.direction).toBe('rtl');
});
