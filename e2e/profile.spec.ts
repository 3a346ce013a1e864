import type { AllowanceStatus, InviteSummary, Me } from '@/store/api/generatedApi';

import { pressButton } from './pages/accounts';
import {
  ADULT,
  advanceSetup,
  CODE_FIELD_NAME,
  openFromYou,
  pickPortraits,
  resumeSetup,
} from './pages/profile';
import { expect, test } from './support';
import { SMALL_PHONE } from './support/devices';

const DAY_MS = 24 * 60 * 60 * 1000;

test('setup survives a restart and puts the profile in other decks', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  const page = await openApp(await server.createAccount(ADULT));
  await advanceSetup(page, 'station');

  await page.reload();
  await advanceSetup(page, 'code', 'station');
  await pressButton(page, 'Start swiping');

  await expect(page.getByRole('button', { name: /^Tom, / })).toBeVisible();
  const tomPage = await openApp(tom);
  await pressButton(tomPage, /^Lena, 25.*Koenji/);
  const photo = tomPage.getByAltText('Lena, photo 1 of 1');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('an uploaded photo that is dragged to the front is saved as the main one', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember({ firstName: 'Tom', photoCount: 1 });
  const page = await openApp(tom);
  await openFromYou(page, 'Edit profile');
  const upload = page.waitForResponse('**/api/photos');
  await pickPortraits(page, 'lena-1');
  const { id: uploadedId } = await (await upload).json();

  const tile = page.getByRole('button', { name: 'Photo 2', exact: true });
  const getTileWidth = async () => (await tile.boundingBox()).width;
  await tile.hover();
  const initialWidth = await getTileWidth();
  await page.mouse.down();
  // The tile grows once the long press has started the drag.
  await expect.poll(getTileWidth).toBeGreaterThan(initialWidth * 1.05);
  await page.mouse.move(40, (await page.getByText('Main', { exact: true }).boundingBox()).y - 40, {
    steps: 10,
  });
  await page.mouse.up();
  await expect(
    page.getByRole('button', { name: 'Photo 1, main' }).locator(`img[src*="${uploadedId}"]`),
  ).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByText('Profile saved')).toBeVisible();
  const { profile } = await server.callApi<Me>(tom, 'GET', '/api/me');
  expect(profile?.photos.map((photo) => photo.id)).toEqual([uploadedId, expect.any(String)]);
});

test('acceptance 11: joining by invite gives both members a trial of 7 days', async ({
  server,
  openApp,
  clock,
}) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  const { code } = await server.callApi<InviteSummary>(tom, 'GET', '/api/invite');
  const tomPage = await openApp(tom);
  await openFromYou(tomPage, /Invite/);
  const lena = await server.createAccount(ADULT);
  const page = await openApp(lena, { path: `/invite/${code}` });
  await advanceSetup(page, 'code');
  await expect(page.getByRole('textbox', { name: CODE_FIELD_NAME })).toHaveValue(code);

  await pressButton(page, 'Start swiping');

  await expect(tomPage.getByText('1 friend joined')).toBeVisible();
  await openFromYou(page, /Coupons/);
  await expect(page.getByText('7 days free, applied')).toBeVisible();
  for (const member of [tom, lena]) {
    const { access } = await server.callApi<AllowanceStatus>(member, 'GET', '/api/allowance');
    expect(access?.kind).toBe('invite_trial');
    expect((Date.parse(access.endsAt) - Number(clock.getTime())) / DAY_MS).toBeCloseTo(7);
  }
});

test('billing: a coupon entered in setup is claimed into the bonus balance', async ({
  server,
  openApp,
}) => {
  await server.createCode({ code: 'MATCHA5', matchas: 5 });
  const page = await resumeSetup({ server, openApp }, 'code');
  await page.getByRole('textbox', { name: CODE_FIELD_NAME }).fill(' matcha-5 ');
  await pressButton(page, 'Start swiping');
  await openFromYou(page, /Coupons/);

  await pressButton(page, 'Claim');

  await expect(page.getByText('Claimed on 11 January')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText(/^5\s*bonus$/)).toBeVisible();
});

test('saving scrolls to an invalid field that is out of view', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember({}), { viewport: SMALL_PHONE.viewport });
  await openFromYou(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'First name' }).fill('');
  await page.getByRole('button', { name: /^Home station/ }).scrollIntoViewIfNeeded();

  await pressButton(page, 'Save');

  await expect(page.getByText('Tell us what to call you.')).toBeInViewport({ ratio: 1 });
});

test('a setup step scrolls to an error that is out of view', async ({ server, openApp }) => {
  const page = await resumeSetup({ server, openApp }, 'station', {
    draft: { station: null },
    viewport: SMALL_PHONE.viewport,
  });
  await page
    .getByRole('radiogroup', { name: 'Stations' })
    .getByRole('radio')
    .last()
    .scrollIntoViewIfNeeded();

  await pressButton(page, 'Continue');

  await expect(page.getByText('Pick your station from the list.')).toBeInViewport({ ratio: 1 });
});
