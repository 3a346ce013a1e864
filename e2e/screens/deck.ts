import type { Page } from '@playwright/test';

import { EMPTY_DECK_TEXT, getTopCard, holdCard } from '../pages/deck';
import { defineScenes, failRequests, goOffline, stallRequests } from '../support';
import type { Fixtures } from '../support/fixtures';
import type { MemberSpec } from '../support/specs';

const MATCH_ANIMATION_MS = 1000;
const AMARA: MemberSpec = { firstName: 'Amara', daysLeft: 12, stationId: 'tokyo-shimo-kitazawa' };

/** Opens Tom's deck, where the first card has sent him a treat. */
async function openDeck(
  { server, openApp }: Fixtures,
  { viewer, sender = AMARA }: { viewer?: MemberSpec; sender?: MemberSpec } = {},
): Promise<Page> {
  const tom = await server.createMember({ firstName: 'Tom', ...viewer });
  await server.createSwipe(await server.createMember(sender), tom, 'treat');
  await server.createMember({ firstName: 'Noah' });
  const page = await openApp(tom);
  await getTopCard(page).waitFor();
  return page;
}

async function openIncomingSwipes(
  { server, openApp }: Fixtures,
  senders: MemberSpec[],
): Promise<Page> {
  const tom = await server.createMember({ firstName: 'Tom' });
  await server.createEntitlement(tom);
  for (const [index, sender] of senders.entries()) {
    const kind = index === 1 ? 'treat' : 'matcha';
    await server.createSwipe(await server.createMember(sender), tom, kind, { minutesAgo: index });
  }
  const page = await openApp(tom);
  await page.getByRole('tab', { name: /Chats/ }).click();
  await page.getByRole('button', { name: /Wants a matcha with you/ }).click();
  await page.getByRole('heading', { name: 'Wants a matcha with you' }).waitFor();
  return page;
}

defineScenes('deck', {
  card: (fixtures) => openDeck(fixtures),
  dragging: async (fixtures) => {
    const page = await openDeck(fixtures);
    await holdCard(page, 'right');
    return page;
  },
  'paused, with long text': (fixtures) =>
    openDeck(fixtures, {
      viewer: { isPaused: true },
      sender: {
        firstName: 'Maria Guadalupe Alexandra Konstantinidou',
        bio: 'Looking for quiet gardens and loud ramen shops. '.repeat(6),
        reason: 'working_holiday',
        daysLeft: 30,
        stationId: 'osaka-namba',
      },
    }),
  'past departure date, offline': async (fixtures) => {
    const page = await openDeck(fixtures, { viewer: { daysLeft: -2 } });
    await goOffline(page);
    await page.getByText('You’re offline').waitFor();
    return page;
  },
  filters: async (fixtures) => {
    const page = await openDeck(fixtures);
    await page.getByRole('button', { name: 'Filters' }).click();
    await page.getByRole('dialog').waitFor();
    return page;
  },
  match: async (fixtures) => {
    const page = await openDeck(fixtures);
    await page.getByRole('button', { name: 'Matcha', exact: true }).click();
    await page.getByRole('heading', { name: 'It’s a matcha!' }).waitFor();
    await page.waitForTimeout(MATCH_ANIMATION_MS);
    return page;
  },
  loading: async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), {
      beforeLoad: (newPage) => stallRequests(newPage, '**/api/deck'),
    });
    await page.getByRole('heading', { name: 'Tokyo' }).waitFor();
    return page;
  },
  empty: async ({ server, openApp }) => {
    const page = await openApp(await server.createMember());
    await page.getByText(EMPTY_DECK_TEXT).waitFor();
    return page;
  },
  error: async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), {
      beforeLoad: (newPage) => failRequests(newPage, '**/api/deck'),
    });
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    return page;
  },
  'incoming swipes': (fixtures) =>
    openIncomingSwipes(fixtures, [
      AMARA,
      { firstName: 'Diego' },
      { firstName: 'Priya', stationId: 'tokyo-ueno' },
      { firstName: 'Kwame', stationId: 'kyoto-kyoto' },
      { firstName: 'Lena' },
    ]),
  'incoming swipes, blurred': async (fixtures) => {
    const page = await openDeck(fixtures);
    await page.getByRole('tab', { name: /Chats/ }).click();
    await page.getByText('1 person · See who').waitFor();
    return page;
  },
  'incoming swipes, empty': (fixtures) => openIncomingSwipes(fixtures, []),
});
