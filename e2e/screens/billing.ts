import type { Page } from '@playwright/test';

import { buyProduct, openPaywall, openSubscription } from '../pages/billing';
import { openIncomingSwipes, pressSwipeButton } from '../pages/deck';
import { defineScenes, failRequests, type Fixtures, goOffline, stallRequests } from '../support';

/** Returns the steps that open a free member's Paywall, run `runAction`, and wait for `text`. */
function reachPaywallState(runAction: (page: Page) => Promise<unknown>, text: string) {
  return async ({ server, openApp }: Fixtures): Promise<Page> => {
    const member = await server.createMember();
    await server.setAllowance(member, { used: 3, bonusBalance: 5 });
    const page = await openApp(member);
    await openPaywall(page);
    await runAction(page);
    await page.getByText(text).waitFor();
    return page;
  };
}

/** Returns the steps that open the app at `path`, swipe past the limit, and wait for `text`. */
function reachDailyLimit(path: string, text: string) {
  return async ({ server, openApp }: Fixtures): Promise<Page> => {
    const tom = await server.createMember({ firstName: 'Tom' });
    await server.createMember({ firstName: 'Amara' });
    await server.setAllowance(tom, { used: 10 });
    const page = await openApp(tom, { path });
    await pressSwipeButton(page, 'Matcha');
    await page.getByText(text).waitFor();
    return page;
  };
}

defineScenes('billing', {
  'paywall, daily limit': reachDailyLimit('/', 'Get a week for'),
  'paywall, loading': reachDailyLimit('/?billing=stalled', 'more at midnight'),
  'paywall, price error': reachDailyLimit('/?billing=failing', 'couldn’t get the prices'),
  'paywall, incoming swipes': async ({ server, openApp }) => {
    const tom = await server.createMember({ firstName: 'Tom' });
    for (const firstName of ['Amara', 'Diego', 'Priya']) {
      await server.createSwipe(await server.createMember({ firstName }), tom, 'matcha');
    }
    const page = await openApp(tom);
    await openIncomingSwipes(page);
    await page.getByText('Get a week for').waitFor();
    return page;
  },
  'paywall, unavailable': reachDailyLimit('/?billing=unbound', 'Your invite code'),
  'paywall, renewal terms': reachPaywallState(
    (page) => page.getByRole('radio', { name: 'Monthly subscription' }).click(),
    'Renews at',
  ),
  'paywall, failed': reachPaywallState(
    (page) => buyProduct(page, 'Week unlimited', 'failure'),
    'didn’t go through',
  ),
  'paywall, purchasing': reachPaywallState(async (page) => {
    await stallRequests(page, '**/api/purchases');
    await buyProduct(page, 'Week unlimited');
  }, 'Get a week for'),
  'paywall, cancelled': reachPaywallState(
    (page) => buyProduct(page, 'Week unlimited', 'cancel'),
    'cancelled',
  ),
  'paywall, pending': reachPaywallState(
    (page) => buyProduct(page, 'Month unlimited', 'pending'),
    'payment is pending',
  ),
  'paywall, unconfirmed': reachPaywallState(async (page) => {
    await failRequests(page, '**/api/purchases');
    await buyProduct(page, 'Matcha pack');
  }, 'purchase is saved'),
  'paywall, nothing to restore': reachPaywallState(
    (page) => page.getByRole('button', { name: 'Restore' }).click(),
    'nothing to restore',
  ),
  'paywall, offline': reachPaywallState(goOffline, 'Purchases need a connection'),
  'paywall, success': reachPaywallState((page) => buyProduct(page, 'Week unlimited'), 'all set'),
  'subscription, free': async ({ server, openApp }) => {
    const member = await server.createMember();
    await server.setAllowance(member, { used: 3, bonusBalance: 5 });
    const page = await openApp(member);
    await openSubscription(page);
    await page.getByText('7 of 10').waitFor();
    return page;
  },
  'subscription, loading': async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), {
      beforeLoad: (blankPage) => stallRequests(blankPage, '**/api/allowance'),
    });
    await openSubscription(page);
    await page.getByRole('heading', { name: 'Subscription' }).waitFor();
    return page;
  },
  'subscription, error': async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), {
      beforeLoad: (blankPage) => failRequests(blankPage, '**/api/allowance'),
    });
    await openSubscription(page);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    return page;
  },
  'subscription, week, offline': async ({ server, openApp }) => {
    const member = await server.createMember();
    await server.createEntitlement(member, { kind: 'week' });
    const page = await openApp(member);
    await openSubscription(page);
    await page.getByText('Add more days').waitFor();
    await goOffline(page);
    await page.getByText('You’re offline').waitFor();
    return page;
  },
  'subscription, renewing': async ({ server, openApp }) => {
    const member = await server.createMember();
    await server.createEntitlement(member, { kind: 'invite_trial' });
    const page = await openApp(member);
    await openSubscription(page);
    await page.getByRole('button', { name: 'Add more days' }).click();
    await buyProduct(page, 'Monthly subscription');
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByText('Manage subscription').waitFor();
    return page;
  },
});
