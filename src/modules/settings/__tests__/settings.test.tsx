import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { buildUser } from '../../../../dev/testing/factories';
import {
  buildErrorResponse,
  throwTimeout,
} from '../../../../dev/testing/http-stub';
import {
  createTestAdapters,
  type LaunchOptions,
} from '../../../../dev/testing/launch-app';
import { renderApp } from '../../../../dev/testing/render-app';

async function renderSettings(options?: LaunchOptions) {
  const app = await renderApp(options);
  await app.navigateWith(navigation => navigation.navigate('Settings'));
  return app;
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

async function submitPasswords(
  newPassword: string,
  repeatedPassword: string,
): Promise<void> {
  await pressButton('Change password');
  fireEvent.changeText(
    screen.getByLabelText('Current password'),
    'old password',
  );
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  fireEvent.changeText(
    screen.getByLabelText('Repeat new password'),
    repeatedPassword,
  );
  await pressButton('Save new password');
}

it('switches to right-to-left with Arabic', async () => {
  const { adapters } = await renderSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'العربية' }));

  await waitFor(() => expect(adapters.state.direction).toBe('rtl'));
});

it('warns with the number of unsent items before signing out', async () => {
  const { http, services } = await renderSettings();
  http.isReachable = false;
  for (const category of ['delay', 'other'] as const) {
    await act(() =>
      services.queue.enqueueWrite({
        kind: 'report.create',
        body: { category },
      }),
    );
  }

  await pressButton('Sign out');

  expect(
    await screen.findByText(/^2 items have not been sent/),
  ).toBeOnTheScreen();
});

it('returns to sign-in after a confirmed sign-out', async () => {
  await renderSettings({ handlers: { 'POST /auth/logout': null } });
  await pressButton('Sign out');
  const dialog = await screen.findByLabelText('Sign out?');

  fireEvent.press(within(dialog).getByRole('button', { name: 'Sign out' }));

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

it('opens the system settings for a denied permission', async () => {
  const adapters = createTestAdapters();
  adapters.state.permissions.location = 'denied';
  await renderSettings({ adapters });
  await screen.findByText('Off');

  await pressButton(/^Location/);

  expect(adapters.state.settingsOpenCount).toBe(1);
});

it('sends no password that differs from its repetition', async () => {
  const { http } = await renderSettings();

  await submitPasswords('new password', 'new passwort');

  await screen.findByText('The two passwords do not match.');
  expect(http.getRequests('POST /me/password')).toEqual([]);
});

it('shows a wrong current password beside its field', async () => {
  const fields = [
    { field: 'currentPassword', code: 'wrong_password', message: '' },
  ];
  await renderSettings({
    handlers: {
      'POST /me/password': buildErrorResponse(422, 'wrong_password', {
        fields,
      }),
    },
  });

  await submitPasswords('new password', 'new password');

  expect(
    await screen.findByRole('alert', {
      name: 'This is not your current password.',
    }),
  ).toBeOnTheScreen();
});

it('says so when a deletion request was not sent', async () => {
  await renderSettings({
    handlers: { 'POST /deletion-requests': throwTimeout },
  });
  await pressButton(/^Request data deletion/);

  await pressButton('Send request');

  expect(await screen.findByText(/did not answer in time/)).toBeOnTheScreen();
});

it('does not offer erasure of a driver who is on a shift', async () => {
  const request = {
    id: 'request-1',
    user: buildUser(),
    status: 'received',
    requestedAt: '2027-01-12T05:00:00Z',
    completedAt: null,
    preview: {
      messageCount: 0,
      reportCount: 0,
      positionCount: 0,
      assignedShiftCount: 0,
      keptFareCount: 0,
      hasActiveShift: true,
    },
  };
  const { navigateWith } = await renderApp({
    user: buildUser({ id: 'dispatcher-1', role: 'dispatcher' }),
    handlers: { 'GET /deletion-requests/request-1': request },
  });

  await navigateWith(navigation =>
    navigation.navigate('DeletionRequest', { requestId: request.id }),
  );

  expect(
    await screen.findByRole('button', { name: 'Erase and mark done' }),
  ).toBeDisabled();
});
