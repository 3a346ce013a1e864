/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern. */
import { test as baseTest, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import { storeSession } from './appStorage';
import { LAPTOP } from './devices';
import { discardRoutes, installSocketProxy } from './network';
import { installPageClock } from './pageClock';
import { collectPageErrors } from './pageErrors';
import { type Account, type Staff, TestServer } from './server';
import { type ServerProcess, startServerProcess } from './serverProcess';

/** Every test starts at noon on Monday 11 January 2027 in Japan, and the clock runs from there. */
export const START_TIME = new Date('2027-01-11T12:00:00+09:00');

interface OpenAppOptions extends BrowserContextOptions {
  /** A deep link, without the scheme. */
  path?: string;
  /** Runs before the app starts, for a network fault that its first request must meet. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

export interface TestClock {
  getTime: () => Date;
  /** Moves the server and every open page forward to `time`, and fires the timers that are due. */
  advanceTo: (time: Date) => Promise<void>;
}

export interface Fixtures {
  server: TestServer;
  clock: TestClock;
  /** Opens the app on a phone of its own: signed in as `account`, or freshly installed if null. */
  openApp: (account: Account | null, options?: OpenAppOptions) => Promise<Page>;
  /** Opens a console or public page in a browser of its own, signed in as `staff` if given. */
  openWebPage: (path: string, staff?: Staff) => Promise<Page>;
}

interface InternalFixtures {
  contexts: BrowserContext[];
  createContext: (options: BrowserContextOptions) => Promise<BrowserContext>;
}

export const test = baseTest.extend<Fixtures & InternalFixtures, { serverProcess: ServerProcess }>({
  serverProcess: [
    async ({}, provide) => {
      const serverProcess = await startServerProcess();
      await provide(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ serverProcess }, provide) => provide(serverProcess.origin),

  server: async ({ request }, provide) => {
    const server = new TestServer(request);
    await server.resetState();
    await provide(server);
  },

  contexts: async ({}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(contexts);
    await Promise.all(contexts.map(closeContext));
  },

  clock: [
    async ({ server, contexts }, provide) => {
      let offsetMs = START_TIME.getTime() - Date.now();
      const getTime = () => new Date(Date.now() + offsetMs);
      await server.setTime(getTime());
      await provide({
        getTime,
        advanceTo: async (time) => {
          const durationMs = time.getTime() - getTime().getTime();
          offsetMs += durationMs;
          await server.setTime(time);
          await Promise.all(contexts.map((context) => context.clock.fastForward(durationMs)));
        },
      });
    },
    { auto: true },
  ],

  createContext: async ({ browser, clock, contexts }, provide) => {
    const errors: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectPageErrors(context, errors);
      await installPageClock(context, clock.getTime());
      return context;
    });
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  openApp: async ({ createContext }, provide) => {
    await provide(async (account, { path = '/', beforeLoad, ...contextOptions } = {}) => {
      const context = await createContext({
        // Chromium treats a page that `goOffline` served as remote, and guards loopback from it.
        permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
        ...contextOptions,
      });
      const page = await context.newPage();
      await page.setExtraHTTPHeaders({ 'X-Preview': 'true' });
      await installSocketProxy(page);
      if (account) {
        await storeSession(page, account);
      }
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
  },

  openWebPage: async ({ createContext }, provide) => {
    await provide(async (path, staff) => {
      const context = await createContext({ viewport: LAPTOP.viewport });
      if (staff) {
        await context.addCookies([
          { name: staff.cookieName, value: staff.token, domain: '127.0.0.1', path: '/console' },
        ]);
      }
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
  },
});

async function closeContext(context: BrowserContext): Promise<void> {
  await Promise.all(context.pages().map(discardRoutes));
  await context.close();
}

export { expect };
