import type { AppConfig } from './app-config.interface';

// Babel replaces this variable with its value. metro.config.js loads it and requires HTTPS.
declare const process: { env: { WARDIYA_SERVER_URL: string } };

export const releaseConfig: AppConfig = {
  serverUrl: process.env.WARDIYA_SERVER_URL,
};
