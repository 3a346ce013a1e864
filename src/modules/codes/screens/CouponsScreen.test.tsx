import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZE } from '@/theme';
import { buildCoupon } from '@test/factories/profile';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

async function renderCoupons(coupons) {
  const app = await renderApp({ server: new InMemoryServer({ listCoupons: () => ({ coupons }) }) });
  await app.user.press(screen.getByText('You'));
  await pressControl(/Coupons/);
  return app;
}

test('a claimed coupon shows its date instead of the button before the list is refetched', async () => {
  const { server } = await renderCoupons([buildCoupon()]);
  server.setUnresponsive('listCoupons');

  await pressControl('Claim');

  expect(screen.getByText('Claimed on 11 January')).toBeOnTheScreen();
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
  await pressControl('Use code');

  expect(screen.getByText('Codes can only be added when you join.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('OTHER')).toBeOnTheScreen();
});

test('the keyboard does not cover the button below the field', async () => {
  await renderCoupons([]);

  const scrollView = screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1);
  expect(scrollView.props.bottomOffset).toBeGreaterThan(2 * SIZE.control);
});

test('the keyboard’s return key sends nothing for an empty field', async () => {
  const { server } = await renderCoupons([]);

  fireEvent(screen.getByLabelText('Enter a code'), 'submitEditing');
  await advanceTime();

  expect(server.getRequests('claimCoupon')).toEqual([]);
});

test('the keyboard’s return key does not repeat a claim in flight', async () => {
  const { user, server } = await renderCoupons([buildCoupon()]);
  server.setUnresponsive('claimCoupon');
  await user.type(screen.getByLabelText('Enter a code'), 'MATCHA5', { submitEditing: true });

  fireEvent(screen.getByLabelText('Enter a code'), 'submitEditing');
  await advanceTime();

  expect(server.getRequests('claimCoupon')).toHaveLength(1);
});

test('claiming offline says that it needs a connection', async () => {
  const { setOnline } = await renderCoupons([buildCoupon()]);
  await setOnline(false);

  await pressControl('Claim');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});
