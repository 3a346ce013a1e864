import { openChats } from './pages/chat';
import { EMPTY_DECK_TEXT, getTopCard } from './pages/deck';
import {
  chooseFromChatMenu,
  createReportableChat,
  fillReport,
  openSafetyScreen,
  REPORT_NOTE,
  REPORTED_MESSAGE,
  sendReport,
} from './pages/safety';
import { expect, goOffline, restoreNetwork, test } from './support';

test('acceptance 10: a block removes the chat for both, and each from the other’s deck', async ({
  server,
  openApp,
}) => {
  const { amara, noah } = await createReportableChat(server);
  const amaraPage = await openApp(amara);
  const noahPage = await openChats(await openApp(noah));
  await expect(noahPage.getByText(REPORTED_MESSAGE)).toBeVisible();

  await chooseFromChatMenu(amaraPage, 'Block');
  await amaraPage
    .getByRole('dialog', { name: 'Block Noah?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(amaraPage.getByText('Noah is blocked.')).toBeVisible();
  for (const page of [amaraPage, noahPage]) {
    await expect(page.getByText(REPORTED_MESSAGE)).toHaveCount(0);
    await page.getByRole('tab', { name: /Deck/ }).click();
    await expect(page.getByText(EMPTY_DECK_TEXT)).toBeVisible();
  }
  await expect(noahPage.getByText(/block/i)).toHaveCount(0);
});

test('safety: unblocking returns someone who never matched to the deck', async ({
  server,
  openApp,
}) => {
  const amara = await server.createMember({ firstName: 'Amara' });
  const noah = await server.createMember({ firstName: 'Noah' });
  await server.callApi(amara, 'PUT', `/api/blocks/${noah.id}`);
  const page = await openApp(amara);
  await expect(page.getByText(EMPTY_DECK_TEXT)).toBeVisible();
  await openSafetyScreen(page, 'Blocked users');

  await page.getByRole('button', { name: 'Unblock Noah' }).click();
  await page.getByRole('button', { name: 'Unblock', exact: true }).click();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /Deck/ }).click();
  await expect(getTopCard(page)).toContainText('Noah');
});

test('offline: a report needs a connection, and keeps its note until there is one', async ({
  server,
  openApp,
  openWebPage,
}) => {
  const { amara } = await createReportableChat(server);
  const page = await openApp(amara);
  await chooseFromChatMenu(page, 'Report');
  await fillReport(page);

  await goOffline(page);
  await expect(page.getByText(/Reporting needs a connection/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send report' })).toBeDisabled();
  await restoreNetwork(page);
  await sendReport(page);

  const consolePage = await openWebPage('/console', await server.createStaff());
  await expect(consolePage.getByText(REPORT_NOTE)).toBeVisible();
});
