import type { AppServices } from '../../src/core';
import type { PermissionName, PermissionStatus } from '../../src/platform';
import type { FakeAdapters } from '../fakes/adapters.fake';

/** What the control panel and the end-to-end tests operate. */
export interface Preview {
  services: AppServices;
  adapters: FakeAdapters;
  serverUrl: string;
  setAirplaneMode(isOn: boolean): void;
  setPermission(name: PermissionName, status: PermissionStatus): void;
  setHasTiles(hasTiles: boolean): void;
  signIn(staffId: string, password: string): Promise<void>;
}

declare global {
  interface Window {
    preview: Preview;
  }
}
