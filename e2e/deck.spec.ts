import type { Page } from '@playwright/test';

import { EMPTY_DECK_TEXT, getTopCard, pressSwipeButton, swipeCard } from './pages/deck';
import { expect, failRequests, type Fixtures, goOffline, restoreNetwork, test } from './support';
import type { MemberSpec } from './support/specs';

/** Opens Tom's deck, whose only card is Amara. */
async function openDeck(
  { server, openApp }: Pick<Fixtures, 'server' | 'openApp'>,
  cardSpec: MemberSpec = {},
): Promise<Page> {
  await server.createMember({ firstName: 'Amara', ...cardSpec });
  return openApp(await server.createMember({ firstName: 'Tom' }));
}

test('acceptance 5: a mutual matcha shows the match to one and the chat to the other', async ({
  server,
  openApp,
}) => {
  const amaraPage = await openApp(await server.createMember({ firstName: 'Amara' }));
  await expect(amaraPage.getByText(EMPTY_DECK_TEXT)).toBeVisible();
  const tomPage = await openApp(await server.createMember({ firstName: 'Tom' }));
  await amaraPage.getByRole('button', { name: 'Check again' }).click();
  await swipeCard(amaraPage, 'right');
  await expect(amaraPage.getByText('9 left today')).toBeVisible();

  await swipeCard(tomPage, 'right');

  await expect(tomPage.getByRole('heading', { name: 'It’s a matcha!' })).toBeVisible();
  await amaraPage.getByRole('tab', { name: /Chats/ }).click();
  await expect(amaraPage.getByRole('button', { name: /Tom/ })).toBeVisible();
});

test('acceptance 6: a treat appears on an empty deck with its badge', async ({
  server,
  openApp,
}) => {
  const lena = await server.createMember({ firstName: 'Lena' });
  const diego = await server.createMember({ firstName: 'Diego' });
  await server.createSwipe(lena, diego, 'pass');
  const lenaPage = await openApp(lena);
  await expect(lenaPage.getByText(EMPTY_DECK_TEXT)).toBeVisible();

  await swipeCard(await openApp(diego), 'up');

  await expect(getTopCard(lenaPage)).toContainText('Diego');
  await expect(getTopCard(lenaPage).getByText('my treat', { exact: true })).toBeVisible();
});

test('acceptance 7: the chip shows 12 days left, and nothing at 45', async ({
  server,
  openApp,
}) => {
  await server.createMember({ firstName: 'Amara', daysLeft: 12 });
  await server.createMember({ firstName: 'Noah', daysLeft: 45, stationId: 'tokyo-ueno' });
  const page = await openApp(await server.createMember({ firstName: 'Tom' }));
  await expect(getTopCard(page)).toContainText('12 days left');

  await swipeCard(page, 'left');

  await expect(getTopCard(page)).toContainText('Noah');
  await expect(getTopCard(page)).not.toContainText('days left');
});

test('acceptance 12: Same gender shows only the member’s own gender', async ({
  server,
  openApp,
}) => {
  await server.createMember({ firstName: 'Noah', gender: 'man' });
  await server.createMember({ firstName: 'River', gender: 'nonbinary', stationId: 'tokyo-ebisu' });
  await server.createMember({ firstName: 'Lena', gender: 'woman', stationId: 'tokyo-ueno' });
  const page = await openApp(await server.createMember({ firstName: 'Amara', gender: 'woman' }));
  await expect(getTopCard(page)).toContainText('Noah');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Same gender' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getTopCard(page)).toContainText('Lena');
  await swipeCard(page, 'left');
  await expect(page.getByText(EMPTY_DECK_TEXT)).toBeVisible();
});

test('meeting: undo returns the last passed card, and the server keeps it in the deck', async ({
  server,
  openApp,
}) => {
  const page = await openDeck({ server, openApp });
  await swipeCard(page, 'left');
  await expect(page.getByText(EMPTY_DECK_TEXT)).toBeVisible();

  await page.getByRole('button', { name: 'Undo last pass' }).click();

  await expect(getTopCard(page)).toContainText('Amara');
  const [deckResponse] = await Promise.all([page.waitForResponse('**/api/deck'), page.reload()]);
  expect((await deckResponse.json()).cards).toHaveLength(1);
});

test('offline: a cold start shows the cached deck with swipes disabled', async ({
  server,
  openApp,
}) => {
  const page = await openDeck({ server, openApp });
  // The deck and the account are saved shortly after they arrive.
  await page.waitForFunction(() =>
    ['Amara', 'getMe'].every((text) => JSON.stringify(sessionStorage).includes(text)),
  );
  await goOffline(page);

  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await swipeCard(page, 'right');

  await expect(getTopCard(page)).toContainText('Amara');
  await expect(page.getByRole('button', { name: 'Matcha', exact: true })).toBeDisabled();
});

test('offline: a failed swipe returns its card, which can be swiped again', async ({
  server,
  openApp,
}) => {
  const page = await openDeck({ server, openApp });
  await failRequests(page, '**/api/swipes');

  await swipeCard(page, 'right');

  await expect(page.getByText(/having trouble/)).toBeVisible();
  await expect(getTopCard(page)).toBeInViewport({ ratio: 1 });
  await restoreNetwork(page);
  await swipeCard(page, 'right');
  await expect(page.getByText('9 left today')).toBeVisible();
});

test('deck: a tap pages through photos', async ({ server, openApp }) => {
  const page = await openDeck({ server, openApp }, { photoCount: 2 });

  await getTopCard(page).click({ position: { x: 300, y: 150 } });

  await expect(page.getByTestId('photo-2-of-2')).toBeVisible();
});

test('deck: the text of a card opens a profile that can be answered', async ({
  server,
  openApp,
}) => {
  const page = await openDeck({ server, openApp });

  await getTopCard(page).getByRole('button').click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await pressSwipeButton(page, 'Matcha');

  await expect(page.getByText(EMPTY_DECK_TEXT)).toBeVisible();
  await expect(page.getByTestId('exiting-card')).toHaveCount(0);
});

test('accessibility: with reduced motion, a swipe leads to a match without animations', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  await server.createSwipe(await server.createMember({ firstName: 'Amara' }), tom, 'matcha');
  const page = await openApp(tom, { reducedMotion: 'reduce' });

  await swipeCard(page, 'right');

  await expect(page.getByRole('heading', { name: 'It’s a matcha!' })).toBeVisible();
  const animationCount = await page.evaluate(
    () => document.getAnimations().filter((animation) => animation instanceof CSSAnimation).length,
  );
  expect(animationCount).toBe(0);
  await expect(page.getByTestId('exiting-card')).toHaveCount(0);
});
