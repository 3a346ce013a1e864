/** A scene is a screen in one state. Each gets an accessibility test and a set of screenshots. */
import path from 'node:path';

import type { Page } from '@playwright/test';

import { findBlockingViolations, installAxe } from './accessibility';
import { type Device, LAPTOP, PHONE, SMALL_PHONE } from './devices';
import { expect, type Fixtures, test } from './fixtures';

/** Arranges the state, waits until it is visible, and returns the page that shows it. */
type SceneSteps = (fixtures: Fixtures) => Promise<Page>;

export const SCREENSHOT_DIRECTORY = 'screenshots';
const SCHEME_TIMEOUT_MS = 15_000;
// One frame delivers the media query's event, one renders the screen, and one renders its sheet.
const SCHEME_FRAME_COUNT = 3;
// Longer than the app's transitions and springs, which no browser event reports.
const ANIMATION_DURATION_MS = 600;

export function defineScenes(feature: string, stepsByName: Record<string, SceneSteps>): void {
  for (const [name, reachScene] of Object.entries(stepsByName)) {
    test(`accessibility: ${feature}, ${name}`, async ({ server, clock, openApp, openWebPage }) => {
      const page = await reachScene({ server, clock, openApp, openWebPage });

      await Promise.all([installAxe(page), waitForRendering(page)]);
      expect(await findBlockingViolations(page)).toEqual([]);

      await switchToDarkScheme(page);
      const darkViolations = await findBlockingViolations(page, { runOnly: 'color-contrast' });
      expect(darkViolations, 'dark scheme').toEqual([]);
    });

    // An open sheet does not follow a resize, so the scene is reached once on each phone.
    for (const device of [PHONE, SMALL_PHONE]) {
      const title = `screenshot: ${feature}, ${name}, ${device.viewport.width} wide`;
      test(title, async ({ server, clock, openApp, openWebPage }) => {
        const page = await reachScene({
          server,
          clock,
          openApp: bindDevice(openApp, device),
          openWebPage,
        });

        await saveScreenshots(page, { feature, name, device });
      });
    }
  }
}

function bindDevice(openApp: Fixtures['openApp'], device: Device): Fixtures['openApp'] {
  return (account, options) =>
    openApp(account, {
      ...options,
      viewport: device.viewport,
      beforeLoad: async (page) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', {
          insets: device.safeAreaInsets,
        });
        await options?.beforeLoad?.(page);
      },
    });
}

async function saveScreenshots(
  page: Page,
  { feature, name, device }: { feature: string; name: string; device: Device },
): Promise<void> {
  const isWebPage = (await page.locator('#root').count()) === 0;
  const devices = isWebPage && device === PHONE ? [LAPTOP, PHONE] : [device];
  const fileName = `${name.toLowerCase().replace(/\W+/g, '-')}.png`;

  async function saveScheme(colorScheme: string): Promise<void> {
    for (const { viewport } of devices) {
      if (isWebPage) await page.setViewportSize(viewport);
      const variant = `${viewport.width}-${colorScheme}`;
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, feature, variant, fileName),
        fullPage: isWebPage,
      });
    }
  }

  await resetClippedContainers(page);
  await waitForRendering(page);
  await saveScheme('light');
  await switchToDarkScheme(page);
  await saveScheme('dark');
}

/** A click on a rising sheet makes Playwright scroll the sheet's container, which no finger can. */
async function resetClippedContainers(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('#root div')) {
      if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
}

/** Chromium can drop the change event of a media query, so this repeats until the page follows. */
async function switchToDarkScheme(page: Page): Promise<void> {
  const lightColor = await getBackgroundColor(page);
  await expect(async () => {
    await page.emulateMedia({ colorScheme: 'light' });
    await waitForFrames(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForFrames(page);
    expect(await getBackgroundColor(page)).not.toBe(lightColor);
  }).toPass({ timeout: SCHEME_TIMEOUT_MS });
  await waitForTransitions(page);
}

async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
  }, SCHEME_FRAME_COUNT);
}

async function waitForTransitions(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const transitions = document
      .getAnimations()
      .filter((animation) => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map((transition) => transition.finished));
  });
}

/** Returns the outermost background colour of the app, or that of a web page's body. */
function getBackgroundColor(page: Page): Promise<string | undefined> {
  return page.evaluate(() =>
    [...document.querySelectorAll('#root div'), document.body, document.documentElement]
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((color) => color !== 'rgba(0, 0, 0, 0)'),
  );
}

async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
