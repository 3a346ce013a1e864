/** Steps that the chat, plan and safety flows and scenes share. */
import type { Locator, Page } from '@playwright/test';

import type { Member, Row, TestServer } from '../support';
import type { MemberSpec } from '../support/specs';

export interface Chat {
  tom: Member;
  amara: Member;
  match: Row;
}

export async function createChat(server: TestServer, amaraSpec: MemberSpec = {}): Promise<Chat> {
  const tom = await server.createMember({ firstName: 'Tom', stationId: 'tokyo-shibuya' });
  const amara = await server.createMember({
    firstName: 'Amara',
    daysLeft: 12,
    stationId: 'tokyo-shimo-kitazawa',
    ...amaraSpec,
  });
  return { tom, amara, match: await server.createMatch(tom, amara, { minutesAgo: 24 * 60 }) };
}

export async function openChats(page: Page): Promise<Page> {
  await page.getByRole('tab', { name: /Chats/ }).click();
  return page;
}

/** `name` starts the accessible name of a conversation or a new match. */
export async function openChat(page: Page, name: string): Promise<Page> {
  await openChats(page);
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await page.getByRole('button', { name: 'Chat menu' }).waitFor();
  return page;
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

/** Newest first. */
export function getMessages(page: Page): Locator {
  return page.getByRole('log').getByRole('group');
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function selectChatMenuItem(
  page: Page,
  name: 'Unmatch' | 'Block' | 'Report',
): Promise<void> {
  await page.getByRole('button', { name: 'Chat menu' }).click();
  await page.getByRole('button', { name, exact: true }).click();
}

export async function waitForText(page: Page, text: string | RegExp): Promise<Page> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  return page;
}

/** The app saves its caches after a short delay, which a restart must not interrupt. */
export async function waitUntilSaved(page: Page, ...texts: string[]): Promise<void> {
  for (const text of texts) {
    await page.waitForFunction((value) => JSON.stringify(sessionStorage).includes(value), text);
  }
}
