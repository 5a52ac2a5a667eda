import { test as baseTest, expect, type Page } from '@playwright/test';

import type { ApiClient } from '../../src/core/api/api.interface';
import type { Language } from '../../src/platform';
import { Phone } from './phone';
import { startServer, type TestServer } from './server';

export interface AppOptions {
  language: Language;
}

interface TestFixtures extends AppOptions {
  /** Starts each test with an empty database and one dispatcher. */
  server: TestServer;
  dispatcherApi: ApiClient;
  /** The app on its sign-in screen. */
  phone: Phone;
  /** A second phone with its own storage. */
  otherPhone: Phone;
}

async function providePhone(
  page: Page,
  server: TestServer,
  language: Language,
  provide: (phone: Phone) => Promise<void>,
): Promise<void> {
  const uncaughtErrors: string[] = [];
  page.on('pageerror', error =>
    uncaughtErrors.push(error.stack ?? error.message),
  );
  const phone = new Phone(page, language);
  await phone
    .launchApp(server.url)
    .finally(() => expect(uncaughtErrors).toEqual([]));
  await provide(phone);
  await page.close();
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<TestFixtures, { workerServer: TestServer }>(
  {
    language: ['en', { option: true }],
    workerServer: [
      async ({}, provide) => {
        const server = await startServer();
        await provide(server);
        await server.stopServer();
      },
      { scope: 'worker', timeout: 120_000 },
    ],
    server: async ({ workerServer }, provide) => {
      await workerServer.postControl('reset');
      await provide(workerServer);
    },
    dispatcherApi: async ({ server }, provide) =>
      provide(await server.createClient()),
    phone: ({ page, server, language }, provide) =>
      providePhone(page, server, language, provide),
    otherPhone: async ({ browser, server, language }, provide) =>
      providePhone(await browser.newPage(), server, language, provide),
  },
);

export { expect };
