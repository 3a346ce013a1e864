import type { AllowanceStatus, DeckPage } from '@/store/api/generatedApi';

import { buyProduct, finishPurchase, openPaywall, startPurchase } from './pages/billing';
import { getTopCard, openIncomingSwipes, pressSwipeButton, swipeCard } from './pages/deck';
import {
  expect,
  makeServerUnreachable,
  type Member,
  restoreNetwork,
  test,
  type TestServer,
} from './support';

function fetchAllowance(server: TestServer, member: Member): Promise<AllowanceStatus> {
  return server.callApi(member, 'GET', '/api/allowance');
}

test('acceptance 3: a swipe past the daily limit opens the Paywall and is not saved', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  const amara = await server.createMember({ firstName: 'Amara' });
  await server.setAllowance(tom, { used: 10, bonusBalance: 0 });
  const page = await openApp(tom);

  await swipeCard(page, 'right');

  await expect(page.getByRole('heading', { name: 'That’s today’s 10 matchas' })).toBeVisible();
  const deck = await server.callApi<DeckPage>(tom, 'POST', '/api/deck', { excludedIds: [] });
  expect(deck.cards.map((card) => card.profile.id)).toEqual([amara.id]);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(getTopCard(page)).toBeInViewport({ ratio: 1 });
});

test('acceptance 4: a swipe at the daily limit draws on the bonus balance', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  await server.createMember({ firstName: 'Amara' });
  await server.setAllowance(tom, { used: 10, bonusBalance: 5 });
  const page = await openApp(tom);

  await swipeCard(page, 'right');

  await expect(page.getByRole('button', { name: 'Matchas: 4 bonus left' })).toBeVisible();
  await expect.poll(async () => (await fetchAllowance(server, tom)).bonusBalance).toBe(4);
});

test('billing: a pack bought at the limit pays for the refused swipe', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  await server.createMember({ firstName: 'Amara' });
  await server.setAllowance(tom, { used: 10 });
  const page = await openApp(tom);
  await swipeCard(page, 'right');

  await buyProduct(page, 'Matcha pack');
  await page.getByRole('button', { name: 'Continue' }).click();
  await pressSwipeButton(page, 'Matcha');

  await expect.poll(async () => (await fetchAllowance(server, tom)).bonusBalance).toBe(19);
});

test('billing: a failed purchase shows a message and changes nothing', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember();
  const page = await openApp(tom);
  await openPaywall(page);

  await buyProduct(page, 'Week unlimited', 'failure');

  await expect(page.getByText('The purchase didn’t go through.')).toBeVisible();
  expect((await fetchAllowance(server, tom)).access).toBeNull();
});

test('billing: restore moves a subscription off a deleted account', async ({ server, openApp }) => {
  const oldMember = await server.createMember();
  const oldPage = await openApp(oldMember);
  await openPaywall(oldPage);
  await buyProduct(oldPage, 'Monthly subscription');
  await oldPage.getByText('You’re all set').waitFor();
  await server.callApi(oldMember, 'DELETE', '/api/me');
  const newMember = await server.createMember();
  // The fake store keeps its purchase history in local storage.
  const page = await openApp(newMember, { storageState: await oldPage.context().storageState() });
  await openPaywall(page);

  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByText('Purchases restored')).toBeVisible();
  expect((await fetchAllowance(server, newMember)).access?.kind).toBe('monthly_sub');
});

test('billing: a receipt survives a lost connection and a restart', async ({ server, openApp }) => {
  const tom = await server.createMember();
  const page = await openApp(tom);
  await openPaywall(page);
  await startPurchase(page, 'Matcha pack');
  await makeServerUnreachable(page);
  await finishPurchase(page, 'success');
  await page.getByText('Your purchase is saved.').waitFor();
  // Without the fake store's history, only the app's own copy of the receipt is left.
  await page.evaluate('localStorage.clear()');

  await page.reload();
  await restoreNetwork(page);

  await expect(page.getByRole('button', { name: 'Matchas: 10 left today +20' })).toBeVisible();
});

test('billing: a paid member sees who wants a matcha', async ({ server, openApp }) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  await server.createSwipe(await server.createMember({ firstName: 'Amara' }), tom, 'matcha');
  const page = await openApp(tom);
  await openIncomingSwipes(page);

  await buyProduct(page, 'Week unlimited');
  await page.getByRole('button', { name: 'See who', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Wants a matcha with you' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Amara, / })).toBeVisible();
});
