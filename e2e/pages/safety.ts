/** Steps that the safety flows and the safety and console scenes share. */
import type { Page } from '@playwright/test';

import { openChats, selectChatMenuItem } from './chat';
import type { Member, Row, TestServer } from '../support';

export const REPORTED_MESSAGE = 'Can you lend me ¥20,000 until Friday?';
export const REPORT_NOTE = 'He keeps asking me for money.';
export const REPORT_THANKS = 'Thanks, a person will review this.';

export async function createReportableChat(
  server: TestServer,
): Promise<{ amara: Member; noah: Member; match: Row }> {
  const amara = await server.createMember({ firstName: 'Amara' });
  const noah = await server.createMember({ firstName: 'Noah' });
  const match = await server.createMatch(amara, noah, { minutesAgo: 300 });
  await server.createMessage(match, amara, 'Hi! Coffee this week?', { minutesAgo: 290 });
  await server.createPlan(match, noah, { minutesAgo: 280 });
  await server.createMessage(match, noah, REPORTED_MESSAGE, { minutesAgo: 270 });
  return { amara, noah, match };
}

export async function chooseFromChatMenu(page: Page, action: 'Block' | 'Report'): Promise<void> {
  await openChats(page);
  await page.getByText(REPORTED_MESSAGE).click();
  await selectChatMenuItem(page, action);
}

/** Opens the You tab, then presses each of `rowNames` in turn. */
export async function openSafetyScreen(page: Page, ...rowNames: string[]): Promise<Page> {
  await page.getByRole('tab', { name: /You/ }).click();
  for (const name of rowNames) await page.getByRole('button', { name }).click();
  return page;
}

export async function fillReport(page: Page, reason = 'Spam'): Promise<void> {
  await page.getByRole('button', { name: reason }).click();
  const noteField = page.getByRole('textbox', { name: /What happened/ });
  // Unlike `fill`, `click` waits until the sheet has stopped moving.
  await noteField.click();
  await noteField.fill(REPORT_NOTE);
}

export async function sendReport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText(REPORT_THANKS).waitFor();
}

export async function decideReport(consolePage: Page, decision: string): Promise<void> {
  await consolePage.getByRole('textbox', { name: 'Note' }).fill('Read the whole chat.');
  await consolePage.getByRole('button', { name: decision }).click();
}
