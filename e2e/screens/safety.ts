import type { Page } from '@playwright/test';

import { waitForText } from '../pages/chat';
import {
  chooseFromChatMenu,
  createReportableChat,
  decideReport,
  fillReport,
  openSafetyScreen,
  sendReport,
} from '../pages/safety';
import { defineScenes, failRequests, type Fixtures, goOffline, stallRequests } from '../support';

const BLOCKED_USERS_ROWS = ['Blocked users'];
const PAST_CHATS_ROWS = ['Safety centre', 'Report a past chat'];
const LONGEST_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg';

/** Amara has matched with three people and blocked them. One has deleted their account since. */
async function openAppAfterBlocks({ server, openApp }: Fixtures): Promise<Page> {
  const amara = await server.createMember({ firstName: 'Amara' });
  for (const firstName of ['Diego', LONGEST_NAME, 'Noah']) {
    const member = await server.createMember({ firstName });
    await server.createMatch(amara, member);
    await server.callApi(amara, 'PUT', `/api/blocks/${member.id}`);
    if (firstName === 'Diego') await server.callApi(member, 'DELETE', '/api/me');
  }
  return openApp(amara);
}

async function openChatAction({ server, openApp }: Fixtures, action: 'Block' | 'Report') {
  const page = await openApp((await createReportableChat(server)).amara);
  await chooseFromChatMenu(page, action);
  return page;
}

async function openAsNewMember({ server, openApp }: Fixtures, ...rowNames: string[]) {
  return openSafetyScreen(await openApp(await server.createMember()), ...rowNames);
}

/** Presses each of `rowNames` in turn, while `interceptRequests` answers the list's request. */
async function openInterceptedList(
  fixtures: Fixtures,
  interceptRequests: (page: Page, url: RegExp) => Promise<void>,
  rowNames: string[],
) {
  const page = await openAsNewMember(fixtures);
  await interceptRequests(page, /\/api\/(blocks|past-chats)/);
  return openSafetyScreen(page, ...rowNames);
}

async function openFilledReport(fixtures: Fixtures) {
  const page = await openChatAction(fixtures, 'Report');
  await fillReport(page);
  return page;
}

async function submitReport(fixtures: Fixtures, interceptRequests: typeof stallRequests) {
  const page = await openFilledReport(fixtures);
  await interceptRequests(page, '**/api/reports');
  await page.getByRole('button', { name: 'Send report' }).click();
  return page;
}

defineScenes('safety', {
  'safety centre': async (fixtures) =>
    waitForText(await openAsNewMember(fixtures, 'Safety centre'), 'Call 110'),

  'safety centre, advice': async (fixtures) => {
    const page = await openAsNewMember(fixtures, 'Safety centre');
    await page.getByText('Leave whenever you like').scrollIntoViewIfNeeded();
    return page;
  },

  'block dialog': async (fixtures) =>
    waitForText(await openChatAction(fixtures, 'Block'), 'Block Noah?'),

  'block dialog, offline': async (fixtures) => {
    const page = await openChatAction(fixtures, 'Block');
    await goOffline(page);
    await page
      .getByRole('dialog', { name: 'Block Noah?' })
      .getByRole('button', { name: 'Block' })
      .click();
    return waitForText(page, 'This needs a connection');
  },

  'report, reasons': async (fixtures) =>
    waitForText(await openChatAction(fixtures, 'Report'), 'Fake profile'),

  'report, details': async (fixtures) => {
    const page = await openFilledReport(fixtures);
    await page.getByRole('checkbox').click();
    return page;
  },

  'report, offline': async (fixtures) => {
    const page = await openFilledReport(fixtures);
    await goOffline(page);
    return waitForText(page, 'Reporting needs a connection');
  },

  'report, submitting': (fixtures) => submitReport(fixtures, stallRequests),

  'report, not sent': async (fixtures) =>
    waitForText(await submitReport(fixtures, failRequests), 'Ippuku is having trouble'),

  'report, sent': async (fixtures) => {
    const page = await openFilledReport(fixtures);
    await sendReport(page);
    return page;
  },

  'blocked users': async (fixtures) =>
    waitForText(
      await openSafetyScreen(await openAppAfterBlocks(fixtures), 'Blocked users'),
      'Deleted member',
    ),

  'blocked users, unblock dialog': async (fixtures) =>
    openSafetyScreen(await openAppAfterBlocks(fixtures), 'Blocked users', 'Unblock Noah'),

  'blocked users, empty': async (fixtures) =>
    waitForText(await openAsNewMember(fixtures, 'Blocked users'), 'You haven’t blocked anyone'),

  'blocked users, loading': (fixtures) =>
    openInterceptedList(fixtures, stallRequests, BLOCKED_USERS_ROWS),

  'blocked users, error': async (fixtures) =>
    waitForText(
      await openInterceptedList(fixtures, failRequests, BLOCKED_USERS_ROWS),
      'That didn’t load',
    ),

  'blocked users, offline': async (fixtures) =>
    waitForText(
      await openInterceptedList(fixtures, goOffline, BLOCKED_USERS_ROWS),
      'No connection',
    ),

  'past chats': async (fixtures) => {
    const page = await openAppAfterBlocks(fixtures);
    await openSafetyScreen(page, ...PAST_CHATS_ROWS);
    return waitForText(page, 'Deleted member');
  },

  'past chats, empty': async (fixtures) =>
    waitForText(await openAsNewMember(fixtures, ...PAST_CHATS_ROWS), 'No past chats'),

  'past chats, loading': (fixtures) =>
    openInterceptedList(fixtures, stallRequests, PAST_CHATS_ROWS),

  'past chats, error': async (fixtures) =>
    waitForText(
      await openInterceptedList(fixtures, failRequests, PAST_CHATS_ROWS),
      'That didn’t load',
    ),

  'past chats, offline': async (fixtures) =>
    waitForText(await openInterceptedList(fixtures, goOffline, PAST_CHATS_ROWS), 'No connection'),

  warning: async ({ server, openApp, openWebPage }) => {
    const { amara, noah } = await createReportableChat(server);
    const report = await server.createReport(amara, noah, { reason: 'spam' });
    const staff = await server.createStaff();
    await decideReport(await openWebPage(`/console/reports/${report.id}`, staff), 'Warn');
    return waitForText(await openApp(noah), 'I understand');
  },
});
