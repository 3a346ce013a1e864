/** Steps that the plan flows and the plan scenes share. */
import type { Locator, Page } from '@playwright/test';

import { expect, type Member, type Row, type TestServer } from '../support';

export const SATURDAY_15_00 = new Date('2027-01-16T15:00:00+09:00');

/** Tom at Shibuya and Amara at Ikebukuro, for whom halfway is Shinjuku. */
export async function createPair(
  server: TestServer,
  amaraSpec: Parameters<TestServer['createMember']>[0] = {},
): Promise<{ tom: Member; amara: Member; match: Row }> {
  const tom = await server.createMember({ firstName: 'Tom', stationId: 'tokyo-shibuya' });
  const amara = await server.createMember({
    firstName: 'Amara',
    stationId: 'tokyo-ikebukuro',
    ...amaraSpec,
  });
  const match = await server.createMatch(tom, amara, { minutesAgo: 60 });
  await server.createMessage(match, amara, 'Are you free this weekend?', { minutesAgo: 20 });
  await server.createMessage(match, tom, 'Saturday works for me', { minutesAgo: 10 });
  return { tom, amara, match };
}

export async function openChats(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Chats/ }).click();
}

export async function openChat(page: Page): Promise<void> {
  await openChats(page);
  await page.getByText(/Saturday works for me/).click();
  await page.getByRole('button', { name: 'Make plan' }).waitFor();
}

export async function openPlanSheet(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Make plan' }).click();
  const sheet = getPlanSheet(page);
  // A click while the sheet is rising would scroll its container, which a finger cannot do.
  await expect(sheet.getByRole('button', { name: 'Send plan' })).toBeInViewport({ ratio: 1 });
  return sheet;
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
