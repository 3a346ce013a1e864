import type { BrowserContext } from '@playwright/test';

/** Starts the clock of every page in `context` at `time`, from where it runs. */
export async function installPageClock(context: BrowserContext, time: Date): Promise<void> {
  await context.clock.install({ time });
  // Playwright's Date ignores subclasses, such as the UTCDate that the app formats times with.
  await context.addInitScript(() => {
    globalThis.Date = new Proxy(Date, {
      construct: (target, args, newTarget) =>
        Object.setPrototypeOf(Reflect.construct(target, args), newTarget.prototype),
    });
  });
}
