/** Steps that the plan flows and the plan scenes share. */
import type { Locator, Page } from '@playwright/test';

import { type Chat, createChat } from './chat';
import { expect, type TestServer } from '../support';
import type { MemberSpec } from '../support/specs';

export const SATURDAY_15_00 = new Date('2027-01-16T15:00:00+09:00');

/** Tom at Shibuya and Amara at Ikebukuro, for whom halfway is Shinjuku. */
export async function createPlanChat(
  server: TestServer,
  amaraSpec: MemberSpec = {},
): Promise<Chat> {
  const chat = await createChat(server, { stationId: 'tokyo-ikebukuro', ...amaraSpec });
  const { tom, amara, match } = chat;
  await server.createMessage(match, amara, 'Are you free this weekend?', { minutesAgo: 20 });
  await server.createMessage(match, tom, 'Saturday works for me', { minutesAgo: 10 });
  return chat;
}

export async function openPlanSheet(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Make plan' }).click();
  const sheet = getPlanSheet(page);
  // A click while the sheet is rising would scroll its container, which a finger cannot do.
  await expect(sheet.getByRole('button', { name: 'Send plan' })).toBeInViewport({ ratio: 1 });
  return sheet;
}

/** Returns the first suggestion near `stationName`. */
export function getSuggestion(sheet: Locator, stationName: string): Locator {
  return sheet.getByRole('radio', { name: new RegExp(`from ${stationName}`) }).first();
}

export async function sendPlan(sheet: Locator): Promise<void> {
  await sheet.getByRole('button', { name: 'Send plan' }).click();
}

export async function typePlace(sheet: Locator, text: string): Promise<void> {
  await sheet.getByRole('radio', { name: 'Somewhere else' }).click();
  await sheet.getByRole('textbox').fill(text);
}

export function getPlanSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: /^Make a plan/ });
}

export function getPlanCard(page: Page): Locator {
  return page.getByRole('group', { name: /^Plan at/ });
}
