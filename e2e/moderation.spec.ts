import type { Locator, Page } from '@playwright/test';

import { pressButton, signIn } from './pages/accounts';
import {
  chooseFromChatMenu,
  createReportableChat,
  decideReport,
  fillReport,
  openSafetyScreen,
  REPORT_NOTE,
  REPORTED_MESSAGE,
  sendReport,
} from './pages/safety';
import { expect, type Fixtures, test } from './support';

const MAX_TAB_PRESS_COUNT = 30;

/** Amara reports Noah from their chat while his app is open, and a moderator opens the report. */
async function reportNoah(
  { server, openApp, openWebPage }: Omit<Fixtures, 'clock'>,
  reason = 'Spam',
) {
  const { amara, noah } = await createReportableChat(server);
  const noahPage = await openApp(noah);
  await noahPage.getByRole('tab', { name: /Chats/ }).waitFor();
  const amaraPage = await openApp(amara);
  await chooseFromChatMenu(amaraPage, 'Report');
  await fillReport(amaraPage, reason);
  await sendReport(amaraPage);
  const consolePage = await openWebPage('/console', await server.createStaff());
  await consolePage.getByRole('link', { name: 'Start reviewing' }).click();
  return { noah, noahPage, amaraPage, consolePage };
}

async function expectRestoredChat(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Chats/ }).click();
  await expect(page.getByRole('button', { name: /Amara/ })).toBeVisible();
}

async function focusWithTabKey(page: Page, control: Locator): Promise<void> {
  await control.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    await page.keyboard.press('Tab');
    if (await control.evaluate((element) => element === document.activeElement)) return;
  }
  throw new Error(`${MAX_TAB_PRESS_COUNT} presses of Tab did not reach ${control}`);
}

test('moderation: a warning shows on the phone until it is acknowledged', async ({
  server,
  openApp,
  openWebPage,
}) => {
  const { noahPage, consolePage } = await reportNoah({ server, openApp, openWebPage });
  const warning = noahPage.getByRole('dialog', { name: 'A warning about your account' });

  await decideReport(consolePage, 'Warn');

  await expect(warning).toContainText('not for selling');
  await noahPage.reload();
  await warning.getByRole('button', { name: 'I understand' }).click();
  await expect(warning).toBeHidden();
});

test('moderation: a suspension signs the member out, and reinstatement restores the chat', async ({
  server,
  openApp,
  openWebPage,
}) => {
  const { noah, noahPage, consolePage } = await reportNoah({ server, openApp, openWebPage });

  await decideReport(consolePage, 'Suspend');
  await expect(noahPage.getByText('Your account is suspended')).toBeVisible();

  await consolePage.getByRole('link', { name: 'Members' }).click();
  await consolePage.getByRole('link', { name: 'Noah' }).click();
  await consolePage.getByRole('textbox', { name: 'Note' }).fill('He apologised.');
  await consolePage.getByRole('button', { name: 'Reinstate' }).click();
  await expect(consolePage.getByText('The member is reinstated.')).toBeVisible();
  await pressButton(noahPage, 'Back to sign-in');
  await signIn(noahPage, server, noah.email);
  await expectRestoredChat(noahPage);
});

test('moderation: a ban signs the member out and closes the chat', async ({
  server,
  openApp,
  openWebPage,
}) => {
  const { noahPage, amaraPage, consolePage } = await reportNoah({ server, openApp, openWebPage });

  await decideReport(consolePage, 'Ban');

  await expect(noahPage.getByText('Your account is banned')).toBeVisible();
  await expect(amaraPage.getByText(REPORTED_MESSAGE)).toHaveCount(0);
});

test('moderation: an underage report suspends at once, and dismissing it reinstates', async ({
  server,
  openApp,
  openWebPage,
}) => {
  const fixtures = { server, openApp, openWebPage };
  const { noah, noahPage, consolePage } = await reportNoah(fixtures, 'Underage');
  await expect(noahPage.getByText('Your account is suspended')).toBeVisible();

  await decideReport(consolePage, 'Dismiss');

  await expect(consolePage.getByText('All caught up')).toBeVisible();
  await pressButton(noahPage, 'Back to sign-in');
  await signIn(noahPage, server, noah.email);
  await expectRestoredChat(noahPage);
});

test('moderation: a ban without a report signs the member out', async ({
  server,
  openApp,
  openWebPage,
}) => {
  const noah = await server.createMember({ firstName: 'Noah' });
  const noahPage = await openApp(noah);
  await noahPage.getByRole('tab', { name: /Chats/ }).waitFor();
  const consolePage = await openWebPage(`/console/members/${noah.id}`, await server.createStaff());

  await decideReport(consolePage, 'Ban');

  await expect(noahPage.getByText('Your account is banned')).toBeVisible();
});

test('moderation: a removed photo leaves the member’s profile', async ({
  server,
  openApp,
  openWebPage,
}) => {
  const noah = await server.createMember({ firstName: 'Noah', photoCount: 1 });
  const noahPage = await openSafetyScreen(await openApp(noah));
  const ownPhotos = noahPage.locator('img[src*="/photos/"]');
  await expect(ownPhotos).not.toHaveCount(0);
  const consolePage = await openWebPage(`/console/members/${noah.id}`, await server.createStaff());

  await consolePage.getByRole('radio', { name: 'Photo 1' }).check();
  await consolePage.getByRole('textbox', { name: 'Why remove it?' }).fill('Not his photo.');
  await consolePage.getByRole('button', { name: 'Remove photo' }).click();

  await expect(ownPhotos).toHaveCount(0);
});

test('moderation: a chat that the other person unmatched can still be reported and read', async ({
  server,
  openApp,
  openWebPage,
}) => {
  const { amara, noah, match } = await createReportableChat(server);
  await server.callApi(noah, 'POST', `/api/matches/${match.id}/close`);
  const page = await openApp(amara);

  await openSafetyScreen(page, 'Safety centre', 'Report a past chat', 'Report Noah');
  await fillReport(page);
  await sendReport(page);

  const consolePage = await openWebPage('/console', await server.createStaff());
  await consolePage.getByRole('link', { name: 'Noah' }).click();
  await expect(consolePage.getByText(REPORT_NOTE)).toBeVisible();
  await expect(consolePage.getByText(REPORTED_MESSAGE)).toBeVisible();
});

test('moderation: a code is disabled after a confirmation', async ({ server, openWebPage }) => {
  await server.createCode({ code: 'UPLIGHT10' });
  const page = await openWebPage('/console/codes', await server.createStaff());

  await page.getByRole('button', { name: 'Disable UPLIGHT10' }).click();
  await page.getByRole('button', { name: 'Disable code' }).click();

  await expect(page.getByRole('cell', { name: 'Disabled' })).toBeVisible();
});

test('moderation: staff sign in and review a report by keyboard alone', async ({
  server,
  openWebPage,
}) => {
  const { amara, noah } = await createReportableChat(server);
  await server.createReport(amara, noah);
  const { email } = await server.createStaff();
  const page = await openWebPage('/console');
  const { keyboard } = page;

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeFocused();
  await keyboard.type(`${email}\n`);
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();
  await keyboard.type(`${await server.getEmailCode(email)}\n`);
  await focusWithTabKey(page, page.getByRole('link', { name: 'Start reviewing' }));
  await keyboard.press('Enter');
  await focusWithTabKey(page, page.getByRole('textbox', { name: 'Note' }));
  await keyboard.type('A misunderstanding.');
  await focusWithTabKey(page, page.getByRole('button', { name: 'Dismiss' }));
  await keyboard.press('Enter');

  await expect(page.getByRole('status')).toContainText('The report about Noah is dismissed.');
});
