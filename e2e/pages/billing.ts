import type { Page } from '@playwright/test';

import { openFromYou } from './profile';

const STORE_CHOICES = {
  success: 'Pay',
  pending: 'Approve in 10 seconds',
  failure: 'Decline the card',
  cancel: 'Cancel',
};

export async function openPaywall(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Matchas: / }).click();
  await page.getByRole('radio').first().waitFor();
}

export async function openSubscription(page: Page): Promise<void> {
  await openFromYou(page, /Subscription/);
}

/** Selects a product on the Paywall and opens the fake store's payment sheet. */
export async function startPurchase(page: Page, productName: string): Promise<void> {
  await page.getByRole('radio', { name: productName }).click();
  await page.getByRole('button', { name: /for ¥/ }).click();
}

export async function finishPurchase(
  page: Page,
  outcome: keyof typeof STORE_CHOICES,
): Promise<void> {
  await page.getByRole('button', { name: STORE_CHOICES[outcome], exact: true }).click();
}

export async function buyProduct(
  page: Page,
  productName: string,
  outcome: keyof typeof STORE_CHOICES = 'success',
): Promise<void> {
  await startPurchase(page, productName);
  await finishPurchase(page, outcome);
}
