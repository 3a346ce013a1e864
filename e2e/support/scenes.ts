/** A scene is a screen in one state. Each gets an accessibility test and a set of screenshots. */
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { type Device, LAPTOP, PHONE, SMALL_PHONE } from './devices';
import { expect, type Fixtures, test } from './fixtures';

/** Arranges the state, waits until it is visible, and returns the page that shows it. */
type SceneSteps = (fixtures: Fixtures) => Promise<Page>;

export const SCREENSHOT_DIRECTORY = 'screenshots';
const COLOR_SCHEMES = ['light', 'dark'] as const;
const BLOCKING_IMPACTS = ['serious', 'critical'];
// Longer than the app's transitions and springs, which no browser event reports.
const ANIMATION_DURATION_MS = 600;

export function defineScenes(feature: string, stepsByName: Record<string, SceneSteps>): void {
  for (const [name, reachScene] of Object.entries(stepsByName)) {
    test(`accessibility: ${feature}, ${name}`, async ({ server, clock, openApp, openWebPage }) => {
      const page = await reachScene({ server, clock, openApp, openWebPage });

      await waitForRendering(page);
      expect(await findBlockingViolations(createAxeBuilder(page))).toEqual([]);

      await page.emulateMedia({ colorScheme: 'dark' });
      await waitForRendering(page);
      const contrastCheck = createAxeBuilder(page).withRules('color-contrast');
      expect(await findBlockingViolations(contrastCheck), 'dark scheme').toEqual([]);
    });

    test(`screenshot: ${feature}, ${name}`, async ({ server, clock, openApp, openWebPage }) => {
      const page = await reachScene({ server, clock, openApp, openWebPage });

      await saveScreenshots(page, feature, name);
    });
  }
}

function createAxeBuilder(page: Page): AxeBuilder {
  // Both options save time: no selectors for passing nodes, and no extra page to merge frames in.
  return new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
}

async function findBlockingViolations(axeBuilder: AxeBuilder): Promise<string[]> {
  const { violations } = await axeBuilder.analyze();
  return violations
    .filter(({ impact }) => impact && BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
    );
}

async function saveScreenshots(page: Page, feature: string, name: string): Promise<void> {
  const isApp = (await page.locator('#root').count()) > 0;
  const fileName = `${name.toLowerCase().replace(/\W+/g, '-')}.png`;
  const session = await page.context().newCDPSession(page);
  const devices: Device[] = isApp ? [PHONE, SMALL_PHONE] : [LAPTOP, PHONE, SMALL_PHONE];

  for (const { viewport, safeAreaInsets } of devices) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForRendering(page);
      const variant = `${viewport.width}-${colorScheme}`;
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, feature, variant, fileName),
        fullPage: !isApp,
      });
    }
  }
}

async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
