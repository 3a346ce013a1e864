import { buildAccess, buildSubscriptionAccess } from '@test/factories/billing';

import { PRODUCT_TEXTS, selectOfferedProducts } from './products';

const PRODUCTS = Object.keys(PRODUCT_TEXTS).map((id) => ({ id, price: '¥100' }));
const UNLIMITED_IDS = ['week_unlimited', 'month_unlimited', 'monthly_subscription'];

function getOfferedIds({ access = null, trigger = 'upgrade' }) {
  return selectOfferedProducts(PRODUCTS, { access, trigger }).map(({ id }) => id);
}

test('the pack is hidden when the trigger is incoming_swipes', () => {
  expect(getOfferedIds({ trigger: 'incoming_swipes' })).toEqual(UNLIMITED_IDS);
});

test('the pack is hidden during unlimited access', () => {
  expect(getOfferedIds({ access: buildAccess() })).toEqual(UNLIMITED_IDS);
});

test('nothing is offered during a renewing subscription', () => {
  expect(getOfferedIds({ access: buildSubscriptionAccess() })).toEqual([]);
});
