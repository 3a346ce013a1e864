import { screen } from '@testing-library/react-native';

import { delay } from '@test/delay';
import { MY_USER_ID } from '@test/factories';
import { buildAccess, buildAllowance, buildSubscriptionAccess } from '@test/factories/billing';
import { buildDeckPage } from '@test/factories/deck';
import { createFakeBilling } from '@test/fakes/billing';
import { InMemoryStorage } from '@test/fakes/storage';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

import { FakeBilling, PENDING_DURATION_MS } from '../../../../dev/FakeBilling';

const BUY_WEEK = 'Get a week for ¥600';
const UNCONFIRMED_TEXT = /Your purchase is saved/;

async function renderPaywall({ handlers = {}, billing = createFakeBilling() } = {}) {
  const app = await renderApp({ server: new InMemoryServer(handlers), adapters: { billing } });
  await app.user.press(screen.getByLabelText('You'));
  await pressControl(/^Subscription/);
  await pressControl(/Go unlimited|Add more days/);
  return app;
}

async function createBillingWithFinishedWeek() {
  const billing = createFakeBilling();
  const { receipt } = await billing.purchaseProduct('week_unlimited', MY_USER_ID);
  await billing.finishPurchase(receipt);
  return billing;
}

describe('offer', () => {
  test('a free member sees the four products at the store’s prices', async () => {
    await renderPaywall();

    expect(screen.getAllByRole('radio')).toHaveLength(4);
    expect(screen.getByRole('radio', { name: /Month unlimited/ })).toHaveTextContent(/¥1,800/);
  });

  test('the countdown to midnight in Japan advances', async () => {
    const getAllowance = () => buildAllowance({ remainingToday: 0 });
    await renderPaywall({ handlers: { getAllowance } });

    await advanceTime(90_000);

    expect(screen.getByText('10 more at midnight, in 11 h 59 min.')).toBeOnTheScreen();
  });

  test('the headline of the daily limit ends at midnight', async () => {
    const server = new InMemoryServer({
      getDeckPage: () => buildDeckPage(['Amara']),
      getAllowance: () => buildAllowance({ remainingToday: 0, resetsAt: '2027-01-11T03:01:00Z' }),
    });
    server.setError('createSwipe', 402, 'allowance_exhausted');
    await renderApp({ server });
    await pressControl('Matcha');
    expect(screen.getByRole('heading', { name: 'That’s today’s 10 matchas' })).toBeOnTheScreen();
    server.setHandler('getAllowance', () => buildAllowance());

    await advanceTime(60_000);

    expect(screen.getByRole('heading', { name: 'Go unlimited' })).toBeOnTheScreen();
  });

  test('the subscription states its renewal terms', async () => {
    await renderPaywall();

    await pressControl(/Monthly subscription/, 'radio');

    expect(screen.getByText(/Renews at ¥1,500 every month unless you cancel/)).toBeOnTheScreen();
  });

  test('a cancelled subscriber is offered only days', async () => {
    const access = buildSubscriptionAccess({ willRenew: false });

    await renderPaywall({ handlers: { getAllowance: () => buildAllowance({ access }) } });

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('a skeleton shows while the prices load', async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, 'getProducts').mockReturnValue(new Promise(() => undefined));

    await renderPaywall({ billing });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('prices that failed to load can be retried', async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, 'getProducts').mockRejectedValueOnce(new Error('Store unavailable'));
    await renderPaywall({ billing });

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: BUY_WEEK })).toBeOnTheScreen();
  });

  test('an empty product list counts as a failure', async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, 'getProducts').mockResolvedValue([]);

    await renderPaywall({ billing });

    expect(screen.getByText(/couldn’t get the prices/)).toBeOnTheScreen();
  });

  test('prices that failed offline load when the connection returns', async () => {
    const billing = createFakeBilling();
    const getProducts = jest.spyOn(billing, 'getProducts').mockRejectedValue(new Error('Offline'));
    const { setOnline } = await renderPaywall({ billing });
    await setOnline(false);
    getProducts.mockRestore();

    await setOnline(true);

    expect(screen.getByRole('button', { name: BUY_WEEK })).toBeEnabled();
  });

  test('buying is disabled offline', async () => {
    const { setOnline } = await renderPaywall();

    await setOnline(false);

    expect(screen.getByRole('button', { name: BUY_WEEK })).toBeDisabled();
    expect(screen.getByText('Purchases need a connection.')).toBeOnTheScreen();
  });

  test('without a Billing adapter it offers the invite', async () => {
    await renderPaywall({ billing: null });

    expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });
});

describe('purchase', () => {
  test('a verified purchase shows the new access', async () => {
    await renderPaywall();

    await pressControl(BUY_WEEK);

    expect(screen.getByText('You’re all set')).toBeOnTheScreen();
    expect(screen.getByText('Unlimited until Mon 18 Jan at 12:00.')).toBeOnTheScreen();
  });

  test('the selected product is bought for the member’s account', async () => {
    const { server } = await renderPaywall();
    await pressControl(/Matcha pack/, 'radio');

    await pressControl('Get 20 matchas for ¥300');

    expect(server.getRequests('verifyPurchase').map(({ body }) => body)).toMatchObject([
      { productId: 'matcha_pack', token: expect.stringContaining(MY_USER_ID) },
    ]);
  });

  test('the button is busy until the server answers', async () => {
    const { server } = await renderPaywall();
    server.setUnresponsive('verifyPurchase');

    await pressControl(BUY_WEEK);

    expect(screen.getByRole('button', { name: BUY_WEEK })).toBeBusy();
  });

  test.each([
    ['cancel', 'Purchase cancelled. You weren’t charged.'],
    ['failure', 'The purchase didn’t go through. Nothing has changed.'],
    ['pending', /Your payment is pending/],
  ])('outcome %s shows its message and submits nothing', async (outcome, message) => {
    const { server } = await renderPaywall({ billing: createFakeBilling(outcome) });

    await pressControl(BUY_WEEK);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.getRequests('verifyPurchase')).toEqual([]);
  });

  test('a pending purchase succeeds once the store approves it', async () => {
    await renderPaywall({ billing: createFakeBilling('pending') });
    await pressControl(BUY_WEEK);

    await advanceTime(PENDING_DURATION_MS);

    expect(screen.getByText('You’re all set')).toBeOnTheScreen();
  });

  test('a purchase that ends after the Paywall has closed is submitted', async () => {
    const billing = new FakeBilling(new InMemoryStorage(), () => delay(2000).then(() => 'success'));
    await renderPaywall({ billing });
    await pressControl(BUY_WEEK);
    await pressControl('Close');

    await advanceTime(2000);

    expect(screen.getByRole('heading', { name: 'Week unlimited' })).toBeOnTheScreen();
  });

  test('a rejected receipt is explained and not submitted again', async () => {
    const { server, setAppState } = await renderPaywall();
    server.setError('verifyPurchase', 400, 'receipt_rejected');
    await pressControl(BUY_WEEK);

    await setAppState('active');

    expect(screen.getByText(/We couldn’t confirm this purchase/)).toBeOnTheScreen();
    expect(server.getRequests('verifyPurchase')).toHaveLength(1);
  });
});

describe('unconfirmed receipt', () => {
  async function buyDuringOutage() {
    const billing = createFakeBilling();
    // Only the app's own copy of the receipt is under test.
    jest.spyOn(billing, 'subscribeToReceipts').mockReturnValue(() => undefined);
    jest.spyOn(billing, 'finishPurchase');
    const app = await renderPaywall({ billing });
    app.server.setError('verifyPurchase', 503, 'store_unavailable');
    await pressControl(BUY_WEEK);
    app.server.setHandler('verifyPurchase', () => ({
      isActive: true,
      allowance: buildAllowance({ access: buildAccess() }),
    }));
    return app;
  }

  test('the product cannot be bought again meanwhile', async () => {
    await buyDuringOutage();

    expect(screen.getByText(UNCONFIRMED_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_WEEK })).toBeDisabled();
  });

  test('it is resubmitted after a delay', async () => {
    await buyDuringOutage();

    await advanceTime(60_000);

    expect(screen.getByText('You’re all set')).toBeOnTheScreen();
  });

  test('two pending receipts stay within the server’s 100 submissions an hour', async () => {
    const billing = createFakeBilling();
    await billing.purchaseProduct('matcha_pack', MY_USER_ID);
    await billing.purchaseProduct('week_unlimited', MY_USER_ID);
    const server = new InMemoryServer();
    server.setError('verifyPurchase', 409, 'purchase_pending');
    await renderApp({ server, adapters: { billing } });
    const initialCount = server.getRequests('verifyPurchase').length;

    await advanceTime(6 * 60_000);

    expect(server.getRequests('verifyPurchase').length - initialCount).toBeLessThanOrEqual(10);
  });

  test('it is finished in the store only after a restart has resubmitted it', async () => {
    const { adapters, restartApp } = await buyDuringOutage();
    expect(adapters.billing.finishPurchase).not.toHaveBeenCalled();

    await restartApp();

    expect(adapters.billing.finishPurchase).toHaveBeenCalled();
  });

  test('a receipt that the app never saw is submitted at launch', async () => {
    const billing = createFakeBilling();
    const { receipt } = await billing.purchaseProduct('matcha_pack', MY_USER_ID);

    const { server } = await renderApp({ adapters: { billing } });

    expect(server.getRequests('verifyPurchase')[0].body).toEqual(receipt);
  });
});

describe('restore', () => {
  test('live access is restored', async () => {
    await renderPaywall({ billing: await createBillingWithFinishedWeek() });

    await pressControl('Restore');

    expect(screen.getByText('Purchases restored')).toBeOnTheScreen();
  });

  test('a purchase that has expired leaves nothing to restore', async () => {
    await renderPaywall({
      billing: await createBillingWithFinishedWeek(),
      handlers: { verifyPurchase: () => ({ isActive: false, allowance: buildAllowance() }) },
    });

    await pressControl('Restore');

    expect(screen.getByText('There’s nothing to restore.')).toBeOnTheScreen();
  });

  test('another account’s purchase is explained', async () => {
    const { server } = await renderPaywall({
      billing: await createBillingWithFinishedWeek(),
    });
    server.setError('verifyPurchase', 409, 'purchase_owned_by_other_account');

    await pressControl('Restore');

    expect(screen.getByText(/belongs to another Ippuku account/)).toBeOnTheScreen();
  });
});
