import { screen } from '@testing-library/react-native';

import { buildCoupon } from '@test/factories/profile';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

async function renderCoupons(coupons) {
  const app = await renderApp({ server: new InMemoryServer({ listCoupons: () => ({ coupons }) }) });
  await app.user.press(screen.getByText('You'));
  await app.user.press(await screen.findByRole('button', { name: /Coupons/ }));
  await advanceTime();
  return app;
}

test('a claimed coupon shows its date instead of the button before the list is refetched', async () => {
  const { user, server } = await renderCoupons([buildCoupon()]);
  server.setUnresponsive('listCoupons');

  await user.press(screen.getByRole('button', { name: 'Claim' }));

  expect(await screen.findByText('Claimed on 11 January')).toBeOnTheScreen();
  expect(server.getRequests('claimCoupon')[0].body).toEqual({ code: 'MATCHA5' });
  expect(screen.queryByRole('button', { name: 'Claim' })).toBeNull();
});

test('a used invite code shows as applied, with no Claim button', async () => {
  await renderCoupons([buildCoupon({ matchas: 0, trialDays: 7, isClaimable: false })]);

  expect(screen.getByText('7 days free, applied')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Claim' })).toBeNull();
});

test('another code is refused beside the field, which keeps it', async () => {
  const { user, server } = await renderCoupons([]);
  server.setError('claimCoupon', 422, 'invalid_input', { fields: { code: 'code_setup_only' } });

  await user.paste(screen.getByLabelText('Enter a code'), 'OTHER');
  await user.press(screen.getByRole('button', { name: 'Use code' }));

  expect(await screen.findByText('Codes can only be added when you join.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('OTHER')).toBeOnTheScreen();
});

test('claiming offline says that it needs a connection', async () => {
  const { user, setOnline } = await renderCoupons([buildCoupon()]);
  await setOnline(false);

  await user.press(screen.getByRole('button', { name: 'Claim' }));

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
