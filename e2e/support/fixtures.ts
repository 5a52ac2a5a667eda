import { test as baseTest, expect, type Page } from '@playwright/test';

import type { ApiClient } from '../../src/core/api/api.interface';
import { Phone, type Display } from './phone';
import { startServer, type TestServer } from './server';

interface TestFixtures extends Display {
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
  display: Display,
  provide: (phone: Phone) => Promise<void>,
): Promise<void> {
  const uncaughtErrors: string[] = [];
  page.on('pageerror', error =>
    uncaughtErrors.push(error.stack ?? error.message),
  );
  const phone = new Phone(page, display);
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
    fontScale: [1, { option: true }],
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
    phone: ({ page, server, language, fontScale }, provide) =>
      providePhone(page, server, { language, fontScale }, provide),
    otherPhone: async ({ browser, server, language, fontScale }, provide) =>
      providePhone(
        await browser.newPage(),
        server,
        { language, fontScale },
        provide,
      ),
  },
);

export { expect };
