import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildAccess, buildAllowance, buildSubscriptionAccess } from '@test/factories/billing';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp, runExternalEvent } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const IN_ONE_MINUTE = '2027-01-11T03:01:00Z';

async function renderSubscription(allowance = {}) {
  const server = new InMemoryServer({ getAllowance: () => buildAllowance(allowance) });
  const app = await renderApp({ server });
  await app.user.press(screen.getByLabelText('You'));
  await pressControl(/^Subscription/);
  return app;
}

describe('content', () => {
  test('a free member sees the matchas left and the bonus balance', async () => {
    await renderSubscription({ remainingToday: 7, bonusBalance: 25 });

    expect(screen.getByText('7 of 10')).toBeOnTheScreen();
    expect(screen.getByText('25')).toBeOnTheScreen();
  });

  test.each([
    [{ willRenew: true }, 'Renews on Thu 11 Feb.'],
    [{ willRenew: false }, 'Unlimited until Thu 11 Feb at 12:00.'],
    [{ isInGracePeriod: true }, /Your last payment didn’t go through/],
  ])('a subscription with %j shows %s', async (subscription, expectedText) => {
    await renderSubscription({ access: buildSubscriptionAccess(subscription) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('queued days are listed with their dates', async () => {
    const period = { startsAt: '2027-01-18T03:00:00Z', endsAt: '2027-01-25T03:00:00Z' };

    await renderSubscription({
      access: buildAccess({ queuedPeriods: [{ kind: 'invite_trial', ...period }] }),
    });

    expect(screen.getByText('18 Jan to 25 Jan')).toBeOnTheScreen();
  });

  test('Manage opens the store that sold the subscription', async () => {
    const access = buildSubscriptionAccess({ store: 'google_play' });
    await renderSubscription({ access });

    await pressControl(/Manage subscription/);

    expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });
});

describe('refresh', () => {
  test.each([
    ['at midnight in Japan', { remainingToday: 0, resetsAt: IN_ONE_MINUTE }],
    ['when access ends', { access: buildAccess({ endsAt: IN_ONE_MINUTE }) }],
  ])('the allowance is fetched again %s', async (_, allowance) => {
    const { server } = await renderSubscription(allowance);
    server.setHandler('getAllowance', () => buildAllowance());

    await advanceTime(60_000);

    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
  });

  test('account:update fetches the allowance again', async () => {
    const { server } = await renderSubscription();
    server.setHandler('getAllowance', () => buildAllowance({ access: buildAccess() }));

    await runExternalEvent(() => server.socket.emitEvent('account:update', {}));

    expect(screen.getByText('Week unlimited')).toBeOnTheScreen();
  });
});
