import type { Page } from '@playwright/test';

import { createReportableChat, decideReport, REPORT_NOTE } from '../pages/safety';
import { defineScenes, expect, type Fixtures } from '../support';

const HOUR_MINUTES = 60;
const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff Anna';

async function openConsole({ server, openWebPage }: Fixtures, path: string): Promise<Page> {
  return openWebPage(`/console${path}`, await server.createStaff());
}

async function submitInvalidForm(page: Page, buttonName: string): Promise<Page> {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('alert').first().waitFor();
  return page;
}

async function openCodeList(fixtures: Fixtures): Promise<Page> {
  await fixtures.server.createCode({
    code: 'UPLIGHT10',
    matchas: 10,
    issuerName: 'Uplight Coffee',
    maxUses: 200,
  });
  await fixtures.server.createCode({
    code: 'NEWYEAR',
    kind: 'referral',
    issuerName: 'Tokyo with Mika',
    expiresAt: new Date('2027-01-08T00:00:00+09:00'),
  });
  return openConsole(fixtures, '/codes');
}

/** Opens the oldest of four reports, which is Amara's about Noah. */
async function openOldestReport({ server, openWebPage }: Fixtures) {
  const { amara, noah } = await createReportableChat(server);
  const priya = await server.createMember({ firstName: 'Priya' });
  const diego = await server.createMember({ firstName: 'Diego' });
  const report = await server.createReport(amara, noah, {
    reason: 'spam',
    note: REPORT_NOTE,
    minutesAgo: 4 * HOUR_MINUTES,
  });
  await server.createReport(priya, noah, { reason: 'harassment', minutesAgo: 3 * HOUR_MINUTES });
  await server.createReport(amara, diego, {
    reason: 'underage',
    note: 'He told me that he’s here on a school trip and has to be back at the hotel by eight.',
    minutesAgo: 45,
  });
  await server.createReport(diego, priya, { reason: 'fake', minutesAgo: 5 });
  const page = await openWebPage(`/console/reports/${report.id}`, await server.createStaff());
  return { page, noah };
}

async function openAfterSuspension(fixtures: Fixtures, getPath: (userId: string) => string) {
  const { page, noah } = await openOldestReport(fixtures);
  await decideReport(page, 'Suspend');
  await page.getByRole('status').waitFor();
  await page.goto(getPath(noah.id));
  return page;
}

defineScenes('console', {
  'sign-in': ({ openWebPage }) => openWebPage('/console'),

  'sign-in, wrong code': async ({ openWebPage }) => {
    const page = await openWebPage('/console');
    await page.getByRole('textbox', { name: 'Email' }).fill('staff@example.com');
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByRole('textbox', { name: 'Code' }).fill('12345');
    return submitInvalidForm(page, 'Sign in');
  },

  queue: async (fixtures) => {
    const { page } = await openOldestReport(fixtures);
    await page.goto('/console/reports');
    return page;
  },

  'queue, empty': (fixtures) => openConsole(fixtures, '/reports'),

  report: async (fixtures) => (await openOldestReport(fixtures)).page,

  'report, long name and blank note': async (fixtures) => {
    const { server } = fixtures;
    const target = await server.createMember({ firstName: LONG_NAME });
    const report = await server.createReport(await server.createMember(), target);
    const page = await openConsole(fixtures, `/reports/${report.id}`);
    await page.getByRole('textbox', { name: 'Note' }).fill(' ');
    return submitInvalidForm(page, 'Warn');
  },

  'report, reviewed': async (fixtures) => {
    const page = await openAfterSuspension(fixtures, () => '/console/reports?state=actioned');
    await page.getByRole('link', { name: 'Noah' }).click();
    await page.getByText('Read the whole chat.').waitFor();
    return page;
  },

  'report, conflict': async (fixtures) => {
    const { page } = await openOldestReport(fixtures);
    const otherTab = await page.context().newPage();
    await otherTab.goto(page.url());
    await decideReport(otherTab, 'Warn');
    await otherTab.getByRole('status').waitFor();
    await decideReport(page, 'Ban');
    await page.getByRole('alert').waitFor();
    return page;
  },

  members: (fixtures) => openAfterSuspension(fixtures, () => '/console/members'),

  member: (fixtures) => openAfterSuspension(fixtures, (userId) => `/console/members/${userId}`),

  'members, none found': (fixtures) => openConsole(fixtures, '/members?query=Zoltan'),

  'member, under 18': async (fixtures) => {
    const account = await fixtures.server.createAccount();
    const refusal = fixtures.server.callApi(account, 'PUT', '/api/me/birth-date', {
      birthDate: '2011-01-01',
    });
    await expect(refusal).rejects.toThrow('account_underage');
    return openConsole(fixtures, `/members/${account.id}`);
  },

  'page not found': (fixtures) => openConsole(fixtures, '/missing'),

  'audit log': (fixtures) => openAfterSuspension(fixtures, () => '/console/audit'),

  'audit log, empty': (fixtures) => openConsole(fixtures, '/audit'),

  codes: openCodeList,

  'codes, empty': (fixtures) => openConsole(fixtures, '/codes'),

  'codes, disable': async (fixtures) => {
    const page = await openCodeList(fixtures);
    await page.getByRole('button', { name: 'Disable UPLIGHT10' }).click();
    return page;
  },

  'new code, invalid': async (fixtures) => {
    const page = await openConsole(fixtures, '/codes/new');
    await page.getByLabel('Given to').fill('Uplight Coffee');
    await page.getByLabel('Code', { exact: true }).fill('UP!');
    return submitInvalidForm(page, 'Create code');
  },

  places: (fixtures) => openConsole(fixtures, '/places?query=tea+shibuya'),

  'places, empty': (fixtures) => openConsole(fixtures, '/places?visibility=hidden'),

  place: (fixtures) => openConsole(fixtures, '/places/osm-n10029775420'),

  'new place, invalid': async (fixtures) => {
    const page = await openConsole(fixtures, '/places/new');
    await page.getByLabel('Name', { exact: true }).fill('Kissa Étoile');
    await page.getByLabel('Coordinates').fill('43.0687, 141.3508');
    return submitInvalidForm(page, 'Add place');
  },
});
