import { sessionActions, type AppServices, type Schemas } from '../../../core';

export async function signIn(
  { api, store, tokenStore }: AppServices,
  body: Schemas['LoginRequest'],
): Promise<void> {
  store.dispatch(
    sessionActions.setServerConfig(
      await api.get('/config', { isAnonymous: true }),
    ),
  );
  const { user, ...tokens } = await api.post('/auth/login', {
    body,
    isAnonymous: true,
  });
  await tokenStore.saveTokens({ ...tokens, userId: user.id });
  store.dispatch(sessionActions.startSession(user));
}

/** The user's queued items stay on the phone and sync when they next sign in. */
export async function signOut({
  api,
  store,
  tokenStore,
}: AppServices): Promise<void> {
  // Offline, the server's session is left to expire; the phone still forgets its tokens.
  await api.post('/auth/logout').catch(() => undefined);
  store.dispatch(sessionActions.endSession({ hasExpired: false }));
  // The server closes the socket on logout, which can end the session first as an expiry.
  store.dispatch(sessionActions.clearExpiry());
  await tokenStore.clearTokens();
}
