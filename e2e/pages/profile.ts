import type { Page } from '@playwright/test';

import { pressButton } from './accounts';

const SETUP_STEPS = ['name', 'photos', 'stay', 'station', 'bio', 'code'] as const;

type SetupStep = (typeof SETUP_STEPS)[number];

/** The account spec with which the app opens at setup. */
export const ADULT = { birthDate: '2001-03-02' };

export const CODE_FIELD_NAME = 'Invite or coupon code (optional)';

/** Picks seed portraits, such as "lena-1", with the file chooser. */
export async function pickPortraits(page: Page, ...names: string[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo 6');
  await (await chooser).setFiles(names.map((name) => `server/dev/seed/portraits/${name}.webp`));
}

const STEP_ANSWERS: Partial<Record<SetupStep, (page: Page) => Promise<void>>> = {
  async name(page) {
    await page.getByRole('textbox', { name: 'First name' }).fill('Lena');
    await page.getByRole('radio', { name: 'Woman' }).click();
  },
  async photos(page) {
    await pickPortraits(page, 'lena-1');
    await page.getByRole('button', { name: 'Photo 1, main' }).waitFor();
  },
  stay: (page) => page.getByRole('radio', { name: 'Studying' }).click(),
  async station(page) {
    await page.getByRole('textbox', { name: 'Search stations' }).fill('Kōenji station');
    await page.getByRole('radio', { name: /^Koenji/ }).click();
  },
  bio: (page) => page.getByRole('textbox', { name: 'Bio' }).fill('Learning kanji, slowly.'),
};

/** Answers each step, from `fromStep`, until `step` is shown. */
export async function advanceSetup(
  page: Page,
  step: SetupStep,
  fromStep: SetupStep = 'name',
): Promise<void> {
  for (const name of SETUP_STEPS.slice(SETUP_STEPS.indexOf(fromStep), SETUP_STEPS.indexOf(step))) {
    await STEP_ANSWERS[name]?.(page);
    await pressButton(page, 'Continue');
  }
  await page.getByText(`${SETUP_STEPS.indexOf(step) + 1} of ${SETUP_STEPS.length}`).waitFor();
}

export async function openFromYou(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name: /You/ }).click();
  await pressButton(page, name);
}
