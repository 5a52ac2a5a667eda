import { createContext, useContext, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import type { ServerConfig, User } from './api/api.interface';
import type { AppServices } from './services.interface';
import { selectServerConfig } from './session/session.selector';
import type { AppState } from './state.interface';

export const ServicesContext = createContext<AppServices | null>(null);
export const UserContext = createContext<User | null>(null);

export const useAppSelector = useSelector.withTypes<AppState>();

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

export function useCurrentUser(): User {
  const user = useContext(UserContext);
  if (user === null) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}

export function useServerConfig(): ServerConfig {
  return useAppSelector(selectServerConfig);
}

/** The server's time in epoch milliseconds, renewed every `intervalMs`. */
export function useNowMs(intervalMs = 15_000): number {
  const { clock } = useServices();
  const offsetSec = useAppSelector(state =>
    Math.round(state.session.clockOffsetMs / 1000),
  );
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  useEffect(() => {
    setNowMs(clock.getNowMs());
    const timer = setInterval(() => setNowMs(clock.getNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, offsetSec]);
  return nowMs;
}
