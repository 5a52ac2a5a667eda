import type { Language } from '../../platform';
import type { ServerConfig } from '../api/api.interface';
import type { AppState } from '../state.interface';

export function selectLanguage(state: AppState): Language {
  return state.settings.language ?? 'en';
}

export function selectIsOnline(state: AppState): boolean {
  return state.runtime.isOnline;
}

/** Sign-in stores the configuration, so it is available wherever a user is signed in. */
export function selectServerConfig(state: AppState): ServerConfig {
  if (state.session.serverConfig === null) {
    throw new Error('session.serverConfig is null before the first sign-in');
  }
  return state.session.serverConfig;
}
