import { test as baseTest, expect } from '@playwright/test';
import { ApiClient } from './ApiClient';
import { AppDriver } from './AppDriver';

interface Fixtures {
  /** The device that shows `page`. A console error or warning on it fails the test. */
  app: AppDriver;
  /** Another device, with storage of its own. */
  secondApp: AppDriver;
  api: ApiClient;
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, provide) => {
    const app = new AppDriver(page);
    await provide(app);
    expect(app.consoleProblems).toEqual([]);
  },
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const app = new AppDriver(await context.newPage());
    await provide(app);
    await context.close();
    expect(app.consoleProblems).toEqual([]);
  },
  api: ({}, provide) => provide(new ApiClient()),
});

export { expect };
