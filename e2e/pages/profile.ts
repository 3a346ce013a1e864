import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { ProfileDraft } from '@/store/setup/slice';

import { openYouTab, pressButton } from './accounts';
import type { Fixtures } from '../support';

const SETUP_STEPS = ['name', 'photos', 'stay', 'station', 'bio', 'code'] as const;

type SetupStep = (typeof SETUP_STEPS)[number];

/** The account spec with which the app opens at setup. */
export const ADULT = { birthDate: '2001-03-02' };

export const CODE_FIELD_NAME = 'Invite or coupon code (optional)';

const getPortraitPath = (name: string): string => `server/dev/seed/portraits/${name}.webp`;

/** Picks seed portraits, such as "lena-1", with the file chooser. */
export async function pickPortraits(page: Page, ...names: string[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo 6');
  await (await chooser).setFiles(names.map(getPortraitPath));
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
  await waitForStep(page, step);
}

function waitForStep(page: Page, step: SetupStep): Promise<void> {
  return page.getByText(`${SETUP_STEPS.indexOf(step) + 1} of ${SETUP_STEPS.length}`).waitFor();
}

/** Opens setup at `step` from a stored draft, which is faster than answering the earlier steps. */
export async function resumeSetup(
  { server, openApp }: Pick<Fixtures, 'server' | 'openApp'>,
  step: SetupStep,
  {
    draft,
    ...options
  }: { draft?: Partial<ProfileDraft> } & Parameters<Fixtures['openApp']>[1] = {},
): Promise<Page> {
  const account = await server.createAccount(ADULT);
  const portrait = await readFile(getPortraitPath('lena-1'));
  const completeDraft: ProfileDraft = {
    firstName: 'Lena',
    gender: 'woman',
    photos: [await server.callApi(account, 'POST', '/api/photos', portrait)],
    reason: 'studying',
    departureDate: null,
    station: { id: 'tokyo-koenji', name: 'Koenji', city: 'tokyo' },
    bio: '',
    code: '',
  };
  const value = { draft: { ...completeDraft, ...draft }, stepIndex: SETUP_STEPS.indexOf(step) };
  const page = await openApp(account, {
    ...options,
    beforeLoad: async (newPage) => {
      await newPage.addInitScript(
        ({ key, json }) => {
          if (location.protocol === 'http:') sessionStorage.setItem(key, json);
        },
        { key: `ippuku.member.${account.id}.setup`, json: JSON.stringify({ version: 1, value }) },
      );
      await options.beforeLoad?.(newPage);
    },
  });
  await waitForStep(page, step);
  return page;
}

export async function openFromYou(page: Page, name: string | RegExp): Promise<void> {
  await openYouTab(page);
  await pressButton(page, name);
}
