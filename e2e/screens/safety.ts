import type { Page } from '@playwright/test';

import {
  chooseFromChatMenu,
  createReportableChat,
  decideReport,
  fillReport,
  openSafetyScreen,
  sendReport,
} from '../pages/safety';
import { defineScenes, failRequests, type Fixtures, goOffline, stallRequests } from '../support';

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

async function waitForText(page: Page, text: string): Promise<Page> {
  await page.getByText(text).waitFor();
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

  'report, reasons': async (fixtures) =>
    waitForText(await openChatAction(fixtures, 'Report'), 'Fake profile'),

  'report, details': async (fixtures) => {
    const page = await openChatAction(fixtures, 'Report');
    await fillReport(page);
    await page.getByRole('checkbox').click();
    return page;
  },

  'report, offline': async (fixtures) => {
    const page = await openChatAction(fixtures, 'Report');
    await fillReport(page);
    await goOffline(page);
    return waitForText(page, 'Reporting needs a connection');
  },

  'report, sent': async (fixtures) => {
    const page = await openChatAction(fixtures, 'Report');
    await fillReport(page);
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

  'blocked users, loading': async (fixtures) => {
    const page = await openAsNewMember(fixtures);
    await stallRequests(page, '**/api/blocks*');
    return openSafetyScreen(page, 'Blocked users');
  },

  'blocked users, error': async (fixtures) => {
    const page = await openAsNewMember(fixtures);
    await failRequests(page, '**/api/blocks*');
    return waitForText(await openSafetyScreen(page, 'Blocked users'), 'That didn’t load');
  },

  'past chats': async (fixtures) => {
    const page = await openAppAfterBlocks(fixtures);
    await openSafetyScreen(page, 'Safety centre', 'Report a past chat');
    return waitForText(page, 'Deleted member');
  },

  'past chats, empty': async (fixtures) =>
    waitForText(
      await openAsNewMember(fixtures, 'Safety centre', 'Report a past chat'),
      'No past chats',
    ),

  warning: async ({ server, openApp, openWebPage }) => {
    const { amara, noah } = await createReportableChat(server);
    const report = await server.createReport(amara, noah, { reason: 'spam' });
    const staff = await server.createStaff();
    await decideReport(await openWebPage(`/console/reports/${report.id}`, staff), 'Warn');
    return waitForText(await openApp(noah), 'I understand');
  },
});
