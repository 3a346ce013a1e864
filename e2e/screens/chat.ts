import type { Page } from '@playwright/test';

import {
  type Chat,
  createChat,
  getComposer,
  openChat,
  openChats,
  selectChatMenuItem,
  sendMessage,
  waitForText,
} from '../pages/chat';
import {
  defineScenes,
  failRequests,
  type Fixtures,
  goOffline,
  restoreNetwork,
  stallRequests,
  type TestServer,
} from '../support';

const LIST_PATTERN = '**/api/matches?*';
const MESSAGES_PATTERN = '**/messages*';
const LONG_NAME = 'Maria-Guadalupe Wolfeschlegelsteinhausen';

async function createConversation(server: TestServer): Promise<Chat> {
  const chat = await createChat(server);
  const { tom, amara, match } = chat;
  const lines = [
    [amara, 'Hi! I landed on Tuesday and I’m still jet-lagged', 1200],
    [tom, 'Welcome! Matcha fixes that. Are you free this weekend?', 1190],
    [amara, 'Saturday works', 30],
    [tom, 'Perfect. I know a place', 25],
  ] as const;
  for (const [sender, body, minutesAgo] of lines) {
    await server.createMessage(match, sender, body, { minutesAgo });
  }
  return chat;
}

async function openConversation(
  { server, openApp }: Fixtures,
  beforeLoad?: (page: Page) => Promise<unknown>,
): Promise<Page> {
  const { tom } = await createConversation(server);
  return openChat(await openApp(tom, { beforeLoad }), 'Amara');
}

defineScenes('chat', {
  async chats({ server, openApp }) {
    const { tom } = await server.seedDemoData();
    return waitForText(await openChats(await openApp(tom)), 'Priya');
  },
  async 'chats, empty'({ server, openApp }) {
    return waitForText(await openChats(await openApp(await server.createMember())), 'No chats yet');
  },
  async 'chats, only a new match'({ server, openApp }) {
    const { tom } = await createChat(server);
    return waitForText(await openChats(await openApp(tom)), 'Say hello');
  },
  async 'chats, loading'({ server, openApp }) {
    const beforeLoad = (page: Page) => stallRequests(page, LIST_PATTERN);
    return openChats(await openApp(await server.createMember(), { beforeLoad }));
  },
  async 'chats, error'({ server, openApp }) {
    const beforeLoad = (page: Page) => failRequests(page, LIST_PATTERN);
    const page = await openChats(await openApp(await server.createMember(), { beforeLoad }));
    return waitForText(page, 'That didn’t load');
  },
  async 'chats, offline with a queued message'(fixtures) {
    const page = await openConversation(fixtures);
    await goOffline(page);
    await sendMessage(page, 'Is 3 pm still good?');
    await page.getByRole('button', { name: 'Back' }).click();
    return waitForText(page, /^Sending:/);
  },
  async 'chat, openers'({ server, openApp }) {
    const { tom } = await createChat(server);
    return waitForText(await openChat(await openApp(tom), 'Amara'), 'Try an opener');
  },
  'chat, conversation': async (fixtures) =>
    waitForText(await openConversation(fixtures), /· Sent$/),
  'chat, loading': (fixtures) =>
    openConversation(fixtures, (page) => stallRequests(page, MESSAGES_PATTERN)),
  async 'chat, error'(fixtures) {
    const page = await openConversation(fixtures, (page) => failRequests(page, MESSAGES_PATTERN));
    return waitForText(page, 'That didn’t load');
  },
  async 'chat, offline'({ server, openApp }) {
    const { tom, amara, match } = await createConversation(server);
    await server.createPlan(match, amara);
    const page = await waitForText(await openChat(await openApp(tom), 'Amara'), 'Not this time');
    await goOffline(page);
    await sendMessage(page, 'I’ll be the one in the green scarf');
    return waitForText(page, 'sending');
  },
  async 'chat, long name and text'({ server, openApp }) {
    const { tom, amara, match } = await createChat(server, { firstName: LONG_NAME });
    await server.createMessage(match, amara, `https://example.com/${'menu'.repeat(25)}`);
    const page = await openChat(await openApp(tom), LONG_NAME);
    await getComposer(page).fill('So much to tell you. '.repeat(50));
    return waitForText(page, /^Too long/);
  },
  async 'chat, menu'(fixtures) {
    const page = await openConversation(fixtures);
    await page.getByRole('button', { name: 'Chat menu' }).click();
    return waitForText(page, 'View profile');
  },
  async 'chat, unmatch'(fixtures) {
    const page = await openConversation(fixtures);
    await selectChatMenuItem(page, 'Unmatch');
    return waitForText(page, 'Unmatch Amara?');
  },
  async 'chat, closed with an unsent message'({ server, openApp }) {
    const { tom, amara, match } = await createConversation(server);
    const page = await openChat(await openApp(tom), 'Amara');
    await goOffline(page);
    await sendMessage(page, 'Is 3 pm still good?');
    await server.callApi(amara, 'POST', `/api/matches/${match.id}/close`);
    await restoreNetwork(page);
    await page.getByRole('button', { name: 'Copy' }).waitFor();
    return waitForText(page, 'Back to Chats');
  },
  async 'chat, deleted member'({ server, openApp }) {
    const { tom, amara } = await createConversation(server);
    await server.callApi(amara, 'DELETE', '/api/me');
    return waitForText(await openChat(await openApp(tom), 'Deleted member'), 'Saturday works');
  },
});
