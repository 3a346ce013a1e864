import type { Page } from '@playwright/test';

import { pressButton } from '../pages/accounts';
import { openFromYou } from '../pages/profile';
import { defineScenes, failRequests, type Fixtures, goOffline, stallRequests } from '../support';

const COUPONS_URL = '**/api/coupons';
const INVITE_URL = '**/api/invite';

/** Opens a screen under You for a member who joined without a code. */
async function openScreen(
  { server, openApp }: Fixtures,
  title: 'Coupons' | 'Invite',
  { beforeLoad, text }: { beforeLoad?: (page: Page) => Promise<unknown>; text?: string },
): Promise<Page> {
  const page = await openApp(await server.createMember(), { beforeLoad });
  await openFromYou(page, new RegExp(title));
  await page.getByRole('heading', { name: title, exact: true }).waitFor();
  if (text) await page.getByText(text).waitFor();
  return page;
}

/** Returns the steps that open an unclaimed coupon and run `runAction`. */
function reachCouponState(runAction?: (page: Page) => Promise<unknown>) {
  return async ({ server, openApp }: Fixtures): Promise<Page> => {
    const tom = await server.createMember();
    await server.createCode({ code: 'MATCHA5', matchas: 5 });
    await server.createRedemption(tom, 'MATCHA5');
    const page = await openApp(tom);
    await openFromYou(page, /Coupons/);
    await page.getByRole('button', { name: 'Claim', exact: true }).waitFor();
    await runAction?.(page);
    return page;
  };
}

defineScenes('codes', {
  'coupons, unclaimed': reachCouponState(),
  'coupons, claiming': reachCouponState(async (page) => {
    await stallRequests(page, `${COUPONS_URL}/claim`);
    await pressButton(page, 'Claim');
  }),
  'coupons, claimed, with a refused code': reachCouponState(async (page) => {
    await pressButton(page, 'Claim');
    await page.getByText('Claimed on').waitFor();
    await page.getByRole('textbox', { name: 'Enter a code' }).fill('OTHER');
    await pressButton(page, 'Use code');
    await page.getByText('Codes can only be added').waitFor();
  }),
  'coupons, offline': reachCouponState(async (page) => {
    await goOffline(page);
    await pressButton(page, 'Claim');
    await page.getByText('needs a connection').waitFor();
  }),
  'coupons, empty': (fixtures) => openScreen(fixtures, 'Coupons', { text: 'No coupons here' }),
  'coupons, loading': (fixtures) =>
    openScreen(fixtures, 'Coupons', { beforeLoad: (page) => stallRequests(page, COUPONS_URL) }),
  'coupons, error': (fixtures) =>
    openScreen(fixtures, 'Coupons', {
      beforeLoad: (page) => failRequests(page, COUPONS_URL),
      text: 'That didn’t load',
    }),
  invite: (fixtures) => openScreen(fixtures, 'Invite', { text: 'Your invite code' }),
  'invite, loading': (fixtures) =>
    openScreen(fixtures, 'Invite', { beforeLoad: (page) => stallRequests(page, INVITE_URL) }),
  'invite, error': (fixtures) =>
    openScreen(fixtures, 'Invite', {
      beforeLoad: (page) => failRequests(page, INVITE_URL),
      text: 'That didn’t load',
    }),
  'invite, offline': async (fixtures) => {
    const page = await openScreen(fixtures, 'Invite', {
      beforeLoad: (blankPage) => failRequests(blankPage, INVITE_URL),
    });
    await goOffline(page);
    await page.getByText('No connection').waitFor();
    return page;
  },
});
