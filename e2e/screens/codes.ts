import { openFromYou } from '../pages/profile';
import { defineScenes, failRequests, goOffline, stallRequests } from '../support';

async function openUnclaimedCoupon({ server, openApp }) {
  const tom = await server.createMember();
  await server.createCode({ code: 'MATCHA5', matchas: 5 });
  await server.createRedemption(tom, 'MATCHA5');
  const page = await openApp(tom);
  await openFromYou(page, /Coupons/);
  await page.getByRole('button', { name: 'Claim', exact: true }).waitFor();
  return page;
}

defineScenes('codes', {
  'coupon to claim': openUnclaimedCoupon,
  'coupon claiming': async (fixtures) => {
    const page = await openUnclaimedCoupon(fixtures);
    await stallRequests(page, '**/api/coupons/claim');
    await page.getByRole('button', { name: 'Claim', exact: true }).click();
    return page;
  },
  'coupons offline': async (fixtures) => {
    const page = await openUnclaimedCoupon(fixtures);
    await goOffline(page);
    await page.getByText('You’re offline').waitFor();
    return page;
  },
  'no coupons': async ({ server, openApp }) => {
    const page = await openApp(await server.createMember());
    await openFromYou(page, /Coupons/);
    await page.getByText('No coupons here').waitFor();
    return page;
  },
  'coupons error': async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), {
      beforeLoad: (newPage) => failRequests(newPage, '**/api/coupons'),
    });
    await openFromYou(page, /Coupons/);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    return page;
  },
  invite: async ({ server, openApp }) => {
    const page = await openApp(await server.createMember());
    await openFromYou(page, /Invite/);
    await page.getByText('Your invite code').waitFor();
    return page;
  },
  'invite loading': async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), {
      beforeLoad: (newPage) => stallRequests(newPage, '**/api/invite'),
    });
    await openFromYou(page, /Invite/);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    return page;
  },
  'invite page': ({ openWebPage }) => openWebPage('/invite/K7MQ2XRD'),
  'console list': async ({ server, openWebPage }) => {
    await server.createCode({
      code: 'UPLIGHT10',
      matchas: 10,
      issuerName: 'Uplight Coffee',
      maxUses: 200,
    });
    await server.createCode({
      code: 'NEWYEAR',
      kind: 'referral',
      issuerName: 'Tokyo with Mika',
      expiresAt: new Date('2027-01-07T15:00:00Z'),
    });
    return openWebPage('/console/codes', await server.createStaff());
  },
  'console form': async ({ server, openWebPage }) =>
    openWebPage('/console/codes/new', await server.createStaff()),
});
