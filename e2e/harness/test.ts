import type { DeskClient } from '@pipfold/dev/desk/client';
import type { Login } from '@pipfold/dev/desk/types';
import { browserSession } from '@pipfold/dev/stack/browserSession';
import { signIn, type Person } from '@pipfold/dev/stack/callables';
import { createShop } from '@pipfold/dev/stack/shops';
import { openContext } from '@pipfold/functions/core/context';
import type { Database } from '@pipfold/functions/core/database';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { openStack, type Stack } from './stack';
import { createWatchdog } from './watchdog';

type DeviceOptions = BrowserContextOptions & { /** The mode to start in. */ channelId?: string };

type Fixtures = {
  desk: DeskClient;
  /** Firestore with the server's rights, for what only an operator could do. */
  db: Database;
  newPerson: (login?: Partial<Login>) => Promise<Person>;
  newShop: (form?: Parameters<typeof createShop>[1]) => ReturnType<typeof createShop>;
  /** Opens the app on a device of its own, signed in as `person` or, with null, signed out. */
  open: (person: Person | null, path?: string, options?: DeviceOptions) => Promise<Page>;
  /** For a test that makes something fail on purpose. */
  allowConsoleError: (pattern: RegExp) => void;
  watchdog: ReturnType<typeof createWatchdog>;
};

/** Every test has a stack to itself: empty, at the present time, with nothing set to fail. */
export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    async ({ browserName: _ }, use) => {
      const stack = await openStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  watchdog: [
    async ({ stack }, use) => {
      const watchdog = createWatchdog();
      await use(watchdog);
      await stack.clearUp();
      expect(watchdog.problems(), 'console errors and outside requests').toEqual([]);
    },
    { auto: true },
  ],

  baseURL: ({ stack }, use) => use(stack.urls.app),
  desk: ({ stack }, use) => use(stack.desk),
  db: async ({ stack }, use) => use((await openContext(stack.services)).db),
  newPerson: ({ stack }, use) => use((login) => signIn(stack.urls, login)),
  newShop: ({ stack }, use) => use((form) => createShop(stack, form)),
  allowConsoleError: ({ watchdog }, use) => use(watchdog.allow),

  async context({ context, watchdog }, use) {
    await watchdog.watch(context);
    await use(context);
  },

  async open({ browser, stack, watchdog }, use) {
    const devices: BrowserContext[] = [];
    await use(async (person, path = '/', { channelId, ...options } = {}) => {
      const storageState = person ? browserSession(stack.urls, person, channelId) : undefined;
      const device = await browser.newContext({ storageState, ...options });
      devices.push(device);
      await watchdog.watch(device);
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});

export { expect };
