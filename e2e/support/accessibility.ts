import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Evaluates the source, because the web pages' content security policy refuses a script tag. */
export async function installAxe(page: Page): Promise<void> {
  await page.evaluate(AXE_SOURCE);
}

/** Describes each serious or critical finding. Call `installAxe` first. */
export async function findBlockingViolations(
  page: Page,
  options: Axe.RunOptions = {},
): Promise<string[]> {
  const violations = await page.evaluate(async (runOptions) => {
    const results = await axe.run({ ...runOptions, resultTypes: ['violations'] });
    return results.violations;
  }, options);
  return violations
    .filter(({ impact }) => impact && BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
    );
}
