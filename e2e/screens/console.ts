import { createReportableChat, decideReport, REPORT_NOTE } from '../pages/safety';
import { defineScenes, type Fixtures } from '../support';

const HOUR_MINUTES = 60;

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

  'sign-in, code': async ({ openWebPage }) => {
    const page = await openWebPage('/console');
    await page.getByRole('textbox', { name: 'Email' }).fill('staff@example.com');
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByText('Check your email').waitFor();
    return page;
  },

  queue: async (fixtures) => {
    const { page } = await openOldestReport(fixtures);
    await page.goto('/console/reports');
    return page;
  },

  'queue, empty': async ({ server, openWebPage }) =>
    openWebPage('/console', await server.createStaff()),

  report: async (fixtures) => (await openOldestReport(fixtures)).page,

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

  'page not found': async ({ server, openWebPage }) =>
    openWebPage('/console/missing', await server.createStaff()),

  'audit log': (fixtures) => openAfterSuspension(fixtures, () => '/console/audit'),
});
