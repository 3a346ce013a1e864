import {
  createChat,
  getComposer,
  getMessages,
  openChat,
  openChats,
  selectChatMenuItem,
  sendMessage,
  waitUntilSaved,
} from './pages/chat';
import {
  blockSockets,
  expect,
  failRequests,
  goOffline,
  makeServerUnreachable,
  restoreNetwork,
  test,
} from './support';

// The socket's backoff can reach 10 seconds.
const AFTER_RECONNECT = { timeout: 20_000 };
// Without a socket, the app polls every 10 seconds.
const AFTER_POLLING = { timeout: 20_000 };

test('chat: two members talk, with a badge for what is unread', async ({ server, openApp }) => {
  const { tom, amara } = await createChat(server);
  const amaraPage = await openApp(amara);
  const tomPage = await openChat(await openApp(tom), 'Amara');

  await tomPage.getByRole('button', { name: /What’s still on your list/ }).click();
  await tomPage.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(amaraPage.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await openChat(amaraPage, 'Tom');
  await sendMessage(amaraPage, 'A tea house 🍵');

  await expect(getMessages(tomPage)).toHaveText([
    'A tea house 🍵',
    '12 days left! What’s still on your list?',
  ]);
  await amaraPage.getByRole('button', { name: 'Back' }).click();
  await expect(amaraPage.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('chat: an unmatch ends the chat on both phones', async ({ server, openApp }) => {
  const { tom, amara } = await createChat(server);
  const amaraPage = await openChat(await openApp(amara), 'Tom');
  const tomPage = await openChat(await openApp(tom), 'Amara');
  await getComposer(amaraPage).fill('Are you free on');

  await selectChatMenuItem(tomPage, 'Unmatch');
  await tomPage
    .getByRole('dialog', { name: 'Unmatch Amara?' })
    .getByText('Unmatch', { exact: true })
    .click();

  await expect(tomPage.getByText('No chats yet')).toBeVisible();
  await expect(amaraPage.getByText('This chat has ended')).toBeVisible();
});

test('chat: scrolling back loads the whole history', async ({ server, openApp }) => {
  const { tom, amara, match } = await createChat(server);
  for (let number = 1; number <= 60; number += 1) {
    await server.createMessage(match, amara, `Message ${number}`);
  }
  const page = await openChat(await openApp(tom), 'Amara');

  await expect(async () => {
    await page.getByRole('log').hover();
    await page.mouse.wheel(0, -1000);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('offline: queued messages survive a restart and arrive once, in order', async ({
  server,
  openApp,
}) => {
  const { tom, amara } = await createChat(server);
  const amaraPage = await openChat(await openApp(amara), 'Tom');
  const tomPage = await openChat(await openApp(tom), 'Amara');
  await goOffline(tomPage);
  for (const text of ['1', '2', '3']) await sendMessage(tomPage, text);

  await waitUntilSaved(tomPage, 'otherProfile');
  await tomPage.reload();
  await openChat(tomPage, 'Amara');
  await expect(tomPage.getByText('sending', { exact: true })).toHaveCount(3);
  await restoreNetwork(tomPage);

  await expect(getMessages(amaraPage)).toHaveText(['3', '2', '1'], AFTER_RECONNECT);
  await expect(tomPage.getByText('sending', { exact: true })).toHaveCount(0);
});

test('offline: messages from before and after a reconnect appear once', async ({
  server,
  openApp,
}) => {
  const { tom, amara } = await createChat(server);
  const amaraPage = await openChat(await openApp(amara), 'Tom');
  const tomPage = await openChat(await openApp(tom), 'Amara');
  await makeServerUnreachable(tomPage);
  await sendMessage(amaraPage, 'Before');
  await amaraPage.getByText(/· Sent$/).waitFor();

  await restoreNetwork(tomPage);
  await tomPage.getByText('Back online', { exact: true }).waitFor();
  await sendMessage(amaraPage, 'After');

  await expect(getMessages(tomPage)).toHaveText(['After', 'Before'], AFTER_RECONNECT);
});

test('offline: two members talk on a network that blocks WebSockets', async ({
  server,
  openApp,
}) => {
  const { tom, amara } = await createChat(server);
  const amaraPage = await openChat(await openApp(amara), 'Tom');
  const tomPage = await openChat(await openApp(tom, { beforeLoad: blockSockets }), 'Amara');

  await sendMessage(tomPage, 'Hostel Wi-Fi here');
  await getMessages(amaraPage).waitFor();
  await sendMessage(amaraPage, 'Got it');

  await expect(getMessages(tomPage)).toHaveText(['Got it', 'Hostel Wi-Fi here'], AFTER_POLLING);
});

test('offline: a chat that was never opened is readable after a restart', async ({
  server,
  openApp,
}) => {
  const { tom, amara, match } = await createChat(server);
  await server.createMessage(match, amara, 'East exit, by the bakery');
  await server.createMessage(match, amara, 'See you there!');
  const page = await openChats(await openApp(tom));
  await waitUntilSaved(page, 'East exit', 'otherProfile');
  await goOffline(page);

  await page.reload();
  await openChat(page, 'Amara');

  await expect(getMessages(page)).toHaveText(['See you there!', 'East exit, by the bakery']);
});

test.describe('in a 320 × 568 window', () => {
  const viewport = { width: 320, height: 568 };

  test('the retry button of Chats is in view', async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), {
      viewport,
      beforeLoad: (newPage) => failRequests(newPage, /\/api\/matches\?/),
    });

    await openChats(page);

    await expect(page.getByRole('button', { name: 'Try again' })).toBeInViewport({ ratio: 1 });
  });

  test('the button below an unsent message is in view', async ({ server, openApp }) => {
    const { tom, amara, match } = await createChat(server);
    const page = await openChat(await openApp(tom, { viewport }), 'Amara');
    await goOffline(page);
    await sendMessage(page, 'Is 3 pm still good?');
    await server.callApi(amara, 'POST', `/api/matches/${match.id}/close`);

    await restoreNetwork(page);

    await page.getByRole('button', { name: 'Copy' }).waitFor();
    await expect(page.getByRole('button', { name: 'Back to Chats' })).toBeInViewport({ ratio: 1 });
  });
});
