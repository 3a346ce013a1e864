import type { PlanPage } from '@/store/api/generatedApi';

import { openChat, openChats, waitUntilSaved } from './pages/chat';
import {
  createPlanChat,
  getPlanCard,
  getPlanSheet,
  getSuggestion,
  openPlanSheet,
  SATURDAY_15_00,
  sendPlan,
  typePlace,
} from './pages/plans';
import { expect, goOffline, makeServerUnreachable, restoreNetwork, test } from './support';

test('acceptance 8: "I’m in" accepts the plan on both phones', async ({ server, openApp }) => {
  const { tom, amara } = await createPlanChat(server);
  const tomPage = await openChat(await openApp(tom), 'Amara');
  const amaraPage = await openChat(await openApp(amara), 'Tom');
  const sheet = await openPlanSheet(tomPage);
  await getSuggestion(sheet, 'Shibuya').click();
  await sendPlan(sheet);

  await amaraPage.getByRole('button', { name: 'I’m in' }).click();

  for (const page of [tomPage, amaraPage]) {
    await expect(getPlanCard(page)).toContainText('You’re both in');
    await expect(getPlanCard(page)).toContainText('Meet in public');
  }
});

test('acceptance 9: an unanswered plan for 19:00 is expired at 19:01', async ({
  server,
  clock,
  openApp,
}) => {
  const { tom, amara, match } = await createPlanChat(server);
  await server.createPlan(match, amara, { startsAt: new Date('2027-01-11T19:00:00+09:00') });
  const page = await openChat(await openApp(tom), 'Amara');
  await expect(getPlanCard(page)).toContainText('Waiting for you');

  await clock.advanceTo(new Date('2027-01-11T19:01:00+09:00'));

  await expect(getPlanCard(page)).toContainText('Expired');
  const { plans } = await server.callApi<PlanPage>(tom, 'GET', `/api/matches/${match.id}/plans`);
  expect(plans[0].state).toBe('expired');
});

test('regression: 19:00 on a phone in Los Angeles is 19:00 in Japan', async ({
  server,
  openApp,
}) => {
  const { tom, amara, match } = await createPlanChat(server);
  const tomPage = await openChat(
    await openApp(tom, { timezoneId: 'America/Los_Angeles' }),
    'Amara',
  );
  const amaraPage = await openChat(await openApp(amara, { timezoneId: 'Asia/Tokyo' }), 'Tom');
  const sheet = await openPlanSheet(tomPage);
  await typePlace(sheet, 'Hachiko statue');
  await sheet.getByRole('radio', { name: 'Today' }).click();
  await sheet.getByRole('radio', { name: '19:00' }).click();

  await sendPlan(sheet);

  for (const page of [tomPage, amaraPage])
    await expect(getPlanCard(page)).toContainText('19:00 Japan time');
  const { plans } = await server.callApi<PlanPage>(tom, 'GET', `/api/matches/${match.id}/plans`);
  expect(plans[0].startsAt).toBe('2027-01-11T10:00:00Z');
});

test('meeting: halfway between Shibuya and Ikebukuro is Shinjuku', async ({ server, openApp }) => {
  const { tom } = await createPlanChat(server);
  const page = await openChat(await openApp(tom), 'Amara');
  const sheet = await openPlanSheet(page);

  await sheet.getByRole('tab', { name: 'Halfway' }).click();
  await getSuggestion(sheet, 'Shinjuku').click();
  await sendPlan(sheet);

  await expect(getPlanCard(page)).toContainText('min walk from Shinjuku');
});

test('meeting: a re-proposal after "Not this time" keeps the place', async ({
  server,
  openApp,
}) => {
  const { tom, amara, match } = await createPlanChat(server);
  await server.createPlan(match, amara, { startsAt: SATURDAY_15_00, placeText: 'Yoyogi Park' });
  const tomPage = await openChat(await openApp(tom), 'Amara');
  const amaraPage = await openChat(await openApp(amara), 'Tom');
  await tomPage.getByRole('button', { name: 'Not this time' }).click();

  await tomPage.getByRole('button', { name: 'Suggest another time' }).click();
  await expect(getPlanSheet(tomPage).getByRole('radio', { name: /Yoyogi Park/ })).toBeChecked();
  await getPlanSheet(tomPage).getByRole('radio', { name: '16:00' }).click();
  await sendPlan(getPlanSheet(tomPage));

  const newCard = getPlanCard(amaraPage).filter({ hasText: 'Waiting for you' });
  await expect(newCard).toContainText('Yoyogi Park');
  await expect(newCard).toContainText('16:00 Japan time');
});

test('meeting: a place that staff add is found, and survives hiding in its plan', async ({
  server,
  openApp,
  openWebPage,
}) => {
  const { tom } = await createPlanChat(server);
  const consolePage = await openWebPage('/console/places/new', await server.createStaff());
  await consolePage.getByLabel('Name', { exact: true }).fill('Kissa Étoile');
  await consolePage.getByLabel('Coordinates').fill('35.6702, 139.7027');
  await consolePage.getByRole('button', { name: 'Add place' }).click();
  await consolePage.getByText('Place added').waitFor();
  const page = await openChat(await openApp(tom), 'Amara');
  const sheet = await openPlanSheet(page);
  await typePlace(sheet, 'kissa etoile');
  await sheet.getByRole('radio', { name: /Kissa Étoile/ }).click();
  await sendPlan(sheet);
  await getPlanCard(page).waitFor();

  await consolePage.getByRole('button', { name: 'Hide place' }).click();
  await consolePage.getByText('Place hidden').waitFor();
  await page.reload();
  await openChat(page, 'Amara');

  await expect(getPlanCard(page)).toContainText('Kissa Étoile');
  expect(await server.callApi(tom, 'GET', '/api/places?query=kissa+etoile')).toEqual([]);
});

test('meeting: an unmatch leaves a notice that the plan is off', async ({ server, openApp }) => {
  const { tom, amara, match } = await createPlanChat(server);
  await server.createPlan(match, amara, { startsAt: SATURDAY_15_00, state: 'accepted' });
  const page = await openChats(await openApp(tom));
  await page.getByText('Next plan').waitFor();

  await server.callApi(amara, 'POST', `/api/matches/${match.id}/close`);

  await expect(page.getByText('Your plan on Sat 16 Jan at 15:00 is off.')).toBeVisible();
  await expect(page.getByText('Next plan')).toBeHidden();
});

test('a sheet that is opened while it is closing opens again', async ({ server, openApp }) => {
  const { tom } = await createPlanChat(server);
  const page = await openChat(await openApp(tom), 'Amara');
  const sheet = await openPlanSheet(page);
  await sheet.getByRole('tab', { name: 'Halfway' }).click();
  await sheet.getByRole('button', { name: 'Close' }).click();

  // A real click would wait until the backdrop has gone.
  await page.getByRole('button', { name: 'Make plan' }).dispatchEvent('click');

  await expect(sheet.getByRole('tab', { name: 'Near me', selected: true })).toBeInViewport();
});

test('offline: an accepted plan is readable after a cold start', async ({ server, openApp }) => {
  const { tom, amara, match } = await createPlanChat(server);
  await server.createPlan(match, amara, { state: 'accepted', placeText: 'Yoyogi Park' });
  const page = await openChats(await openApp(tom));
  await page.getByText('Saturday works for me').waitFor();
  await waitUntilSaved(page, 'Yoyogi Park', 'Saturday works for me');
  await goOffline(page);

  await page.reload();
  await openChats(page);
  await page.getByRole('button', { name: /with Amara.*Yoyogi Park/ }).click();

  await expect(getPlanCard(page).getByRole('button', { name: 'Directions' })).toBeVisible();
});

test('offline: a plan needs a connection, and its draft waits for one', async ({
  server,
  openApp,
}) => {
  const { tom } = await createPlanChat(server);
  const page = await openChat(await openApp(tom), 'Amara');
  const sheet = await openPlanSheet(page);
  await typePlace(sheet, 'Yoyogi Park');
  await makeServerUnreachable(page);
  await expect(sheet).toContainText('needs a connection');

  await restoreNetwork(page);
  await sendPlan(sheet);

  await expect(getPlanCard(page)).toContainText('Yoyogi Park');
});
