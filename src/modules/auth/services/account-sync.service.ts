import {
  observeQuery,
  observeState,
  selectLanguage,
  sessionActions,
  type SessionTask,
} from '../../../core';

const REFRESH_INTERVAL_MS = 30 * 60_000;

/** Keeps the stored user and server configuration current, and saves a chosen language. */
export const startAccountSync: SessionTask = ({ api, queryClient, store }) => {
  async function syncUser(): Promise<null> {
    const state = store.getState();
    const user = state.settings.isLanguageUnsaved
      ? await api.patch('/me', { body: { locale: selectLanguage(state) } })
      : await api.get('/me');
    store.dispatch(sessionActions.updateUser(user));
    return null;
  }

  const stopCallbacks = [
    observeQuery(
      queryClient,
      {
        queryKey: ['config'],
        queryFn: () => api.get('/config', { isAnonymous: true }),
        refetchInterval: REFRESH_INTERVAL_MS,
      },
      config => store.dispatch(sessionActions.setServerConfig(config)),
    ),
    observeQuery(queryClient, {
      queryKey: ['account'],
      queryFn: syncUser,
      refetchInterval: REFRESH_INTERVAL_MS,
    }),
    observeState(store, selectLanguage, () =>
      queryClient.invalidateQueries({ queryKey: ['account'] }),
    ),
  ];
  return () => stopCallbacks.forEach(stopCallback => stopCallback());
};
