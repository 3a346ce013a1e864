import type { Page } from '@playwright/test';

import {
  EMPTY_DECK_TEXT,
  getTopCard,
  holdCard,
  openIncomingSwipes,
  pressSwipeButton,
} from '../pages/deck';
import { defineScenes, failRequests, type Fixtures, goOffline, stallRequests } from '../support';
import { SMALL_PHONE } from '../support/devices';
import type { AllowanceSpec, MemberSpec } from '../support/specs';

const AMARA: MemberSpec = { firstName: 'Amara', daysLeft: 12, stationId: 'tokyo-shimo-kitazawa' };
const LONG_TEXT_MEMBER: MemberSpec = {
  firstName: 'Maria Guadalupe Alexandra Konstantinidou',
  bio: 'Looking for quiet gardens and loud ramen shops. '.repeat(6),
  reason: 'working_holiday',
  daysLeft: 30,
  stationId: 'osaka-namba',
};
const DECK_URL = '**/api/deck';
const INCOMING_SWIPES_URL = /\/api\/incoming-swipes(\?|$)/;

type NetworkFault = (page: Page) => Promise<unknown>;

interface DeckOptions {
  viewer?: MemberSpec;
  sender?: MemberSpec;
  allowance?: AllowanceSpec;
}

/** Opens Tom's deck, where the first card has sent him a treat. */
async function openDeck(
  { server, openApp }: Fixtures,
  { viewer, sender = AMARA, allowance }: DeckOptions = {},
): Promise<Page> {
  const tom = await server.createMember({ firstName: 'Tom', ...viewer });
  await server.createSwipe(await server.createMember(sender), tom, 'treat');
  await server.createMember({ firstName: 'Noah' });
  if (allowance) await server.setAllowance(tom, allowance);
  const page = await openApp(tom);
  await getTopCard(page).waitFor();
  return page;
}

async function openDraggedCard(fixtures: Fixtures, direction: 'left' | 'right' | 'up') {
  const page = await openDeck(fixtures);
  await holdCard(page, direction);
  return page;
}

async function openMatch(fixtures: Fixtures, sender: MemberSpec): Promise<Page> {
  const page = await openDeck(fixtures, { sender });
  await pressSwipeButton(page, 'Matcha');
  await page.getByRole('heading', { name: 'It’s a matcha!' }).waitFor();
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));
  return page;
}

async function openDeckWithoutCards(
  { server, openApp }: Fixtures,
  { viewer, beforeLoad, text }: { viewer?: MemberSpec; beforeLoad?: NetworkFault; text: string },
): Promise<Page> {
  const page = await openApp(await server.createMember(viewer), { beforeLoad });
  await page.getByText(text).waitFor();
  return page;
}

/** Opens "Wants a matcha with you" as a paid member. The second sender has sent a treat. */
async function openGrid(
  { server, openApp }: Fixtures,
  {
    senders = [],
    beforeLoad,
    heading,
  }: { senders?: MemberSpec[]; beforeLoad?: NetworkFault; heading?: string },
): Promise<Page> {
  const tom = await server.createMember({ firstName: 'Tom' });
  await server.createEntitlement(tom);
  for (const [index, sender] of senders.entries()) {
    const kind = index === 1 ? 'treat' : 'matcha';
    await server.createSwipe(await server.createMember(sender), tom, kind, { minutesAgo: index });
  }
  const page = await openApp(tom, { beforeLoad });
  await openIncomingSwipes(page);
  await page.getByRole('heading', { name: heading ?? 'Wants a matcha with you' }).waitFor();
  return page;
}

defineScenes('deck', {
  card: (fixtures) => openDeck(fixtures),
  'dragging right': (fixtures) => openDraggedCard(fixtures, 'right'),
  'dragging left': (fixtures) => openDraggedCard(fixtures, 'left'),
  'dragging up': (fixtures) => openDraggedCard(fixtures, 'up'),
  'after a pass, with a bonus': async (fixtures) => {
    const page = await openDeck(fixtures, { allowance: { bonusBalance: 20 } });
    await pressSwipeButton(page, 'Pass');
    await page.getByRole('button', { name: 'Undo last pass', disabled: false }).waitFor();
    return page;
  },
  'paused, with long text': (fixtures) =>
    openDeck(fixtures, { viewer: { isPaused: true }, sender: LONG_TEXT_MEMBER }),
  'past departure date, offline': async (fixtures) => {
    const page = await openDeck(fixtures, { viewer: { daysLeft: -2 } });
    await goOffline(page);
    await page.getByText('You’re offline').waitFor();
    return page;
  },
  'notice dialog of a small phone': async (fixtures) => {
    const page = await openDeck(fixtures, { viewer: { daysLeft: -2 } });
    await page.setViewportSize(SMALL_PHONE.viewport);
    await page.getByRole('button', { name: 'Still here?' }).click();
    await page.getByRole('button', { name: 'Not now' }).waitFor();
    return page;
  },
  filters: async (fixtures) => {
    const page = await openDeck(fixtures);
    await page.getByRole('button', { name: 'Filters' }).click();
    await page.getByRole('dialog').waitFor();
    return page;
  },
  match: (fixtures) => openMatch(fixtures, AMARA),
  'match, with a long name': (fixtures) => openMatch(fixtures, LONG_TEXT_MEMBER),
  loading: (fixtures) =>
    openDeckWithoutCards(fixtures, {
      beforeLoad: (page) => stallRequests(page, DECK_URL),
      text: 'Tokyo',
    }),
  empty: (fixtures) => openDeckWithoutCards(fixtures, { text: EMPTY_DECK_TEXT }),
  'empty, filtered': (fixtures) =>
    openDeckWithoutCards(fixtures, { viewer: { genderFilter: 'same' }, text: 'Change filter' }),
  error: (fixtures) =>
    openDeckWithoutCards(fixtures, {
      beforeLoad: (page) => failRequests(page, DECK_URL),
      text: 'That didn’t load',
    }),
  'incoming swipes': (fixtures) =>
    openGrid(fixtures, {
      senders: [
        AMARA,
        { firstName: 'Diego' },
        { firstName: 'Priya', stationId: 'tokyo-ueno' },
        LONG_TEXT_MEMBER,
        { firstName: 'Lena', reason: 'working_holiday' },
      ],
    }),
  'incoming swipes, blurred': async (fixtures) => {
    const page = await openDeck(fixtures);
    await page.getByRole('tab', { name: /Chats/ }).click();
    await page.getByText('1 person · See who').waitFor();
    return page;
  },
  'incoming swipes, loading': (fixtures) =>
    openGrid(fixtures, { beforeLoad: (page) => stallRequests(page, INCOMING_SWIPES_URL) }),
  'incoming swipes, empty': (fixtures) =>
    openGrid(fixtures, { heading: 'No one waiting right now' }),
  'incoming swipes, error': (fixtures) =>
    openGrid(fixtures, {
      beforeLoad: (page) => failRequests(page, INCOMING_SWIPES_URL),
      heading: 'That didn’t load',
    }),
  'incoming swipes, offline': async (fixtures) => {
    const page = await openGrid(fixtures, { senders: [AMARA] });
    await page.getByText('Send one back').waitFor();
    await goOffline(page);
    await page.getByText('You’re offline').waitFor();
    return page;
  },
});
