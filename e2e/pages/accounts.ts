import type { Page } from '@playwright/test';

import { expect, type Fixtures, type TestServer } from '../support';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function showNextSlide(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Next');
  await expectHeading(page, title);
  // A screenshot would interrupt the smooth scroll and leave the pager between two slides.
  await expect
    .poll(() =>
      page.getByTestId('tutorial-pager').evaluate((pager) => pager.scrollLeft % pager.clientWidth),
    )
    .toBe(0);
}

/** Opens a fresh install and skips the tutorial. */
export async function openSignIn({ openApp }: Pick<Fixtures, 'openApp'>): Promise<Page> {
  const page = await openApp(null);
  await pressButton(page, 'Skip');
  await expectHeading(page, 'Ippuku');
  return page;
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Email me a code');
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await submitEmail(page, email);
  await expectHeading(page, 'Check your email');
}

export async function signIn(page: Page, server: TestServer, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await server.getEmailCode(email));
}

/** Types `digits` as DDMMYYYY. The focus moves from field to field by itself. */
export async function submitBirthDate(page: Page, digits: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Day' }).pressSequentially(digits);
  await pressButton(page, 'Continue');
}

export async function openYouTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'You' }).click();
  await expectHeading(page, 'You');
}

export async function requestDeletionCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
  await expectHeading(page, 'Enter your code');
}
