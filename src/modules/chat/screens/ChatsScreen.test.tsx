import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { POLLING_INTERVAL_MS } from '@/store/connection/listeners';
import { openChatsTab, renderChats } from '@test/chatScenario';
import { buildProfile, MY_USER_ID } from '@test/factories';
import { buildMatch, buildMessage, buildMessages, MATCH_ID } from '@test/factories/chat';
import { pressControl } from '@test/pressControl';
import { advanceTime, runExternalEvent } from '@test/renderApp';
import { ScriptedError } from '@test/server/types';

const EMPTY_PAGE = { matches: [], nextCursor: null };
const DIEGO_MATCH = buildMatch({
  id: 'match-diego',
  otherProfile: buildProfile({ firstName: 'Diego' }),
});

test('a conversation shows its last message and unread count', async () => {
  await renderChats({ messages: buildMessages(2), match: { unreadCount: 2 } });

  expect(screen.getByText('Message 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 unread')).toBeOnTheScreen();
});

test('the tab badge shows the unread total', async () => {
  await renderChats({ handlers: { getUnreadTotal: () => ({ unreadCount: 3 }) } });

  expect(screen.getByLabelText('Chats, 3 new')).toBeOnTheScreen();
});

test('an incoming message updates its row without a refetch of the list', async () => {
  const { server } = await renderChats({ messages: [buildMessage(1, { senderId: MY_USER_ID })] });
  const requestCount = server.getRequests('listMatches').length;

  await runExternalEvent(() =>
    server.socket.emitEvent('message:new', { message: buildMessage(2) }),
  );

  expect(screen.getByText('Message 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
  expect(server.getRequests('listMatches')).toHaveLength(requestCount);
});

test('a repeated event counts as one unread message', async () => {
  const { server } = await renderChats({ messages: buildMessages(1) });
  const emitMessage = () => server.socket.emitEvent('message:new', { message: buildMessage(2) });

  await runExternalEvent(emitMessage);
  await runExternalEvent(emitMessage);

  expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
});

test('reading a chat clears its unread count', async () => {
  const { openChat } = await renderChats({
    messages: buildMessages(2),
    match: { unreadCount: 2 },
  });

  await openChat();
  await pressControl('Back');

  expect(screen.queryByLabelText('2 unread')).toBeNull();
});

test('a new match joins its room and is listed as new', async () => {
  const { server } = await renderChats();
  server.setHandler('listMatches', ({ params }) =>
    params.stage === 'new' ? { matches: [DIEGO_MATCH], nextCursor: null } : EMPTY_PAGE,
  );

  await runExternalEvent(() => server.socket.emitEvent('match:new', { matchId: DIEGO_MATCH.id }));

  expect(server.socket.getSentPayloads('match:join')).toEqual([{ matchId: DIEGO_MATCH.id }]);
  expect(screen.getByRole('button', { name: 'Diego, new match' })).toBeOnTheScreen();
});

test('a closed match leaves the list', async () => {
  const { server } = await renderChats({ messages: buildMessages(1) });
  server.setHandler('listMatches', () => EMPTY_PAGE);

  await runExternalEvent(() => server.socket.emitEvent('match:closed', { matchId: MATCH_ID }));

  expect(screen.getByText('No chats yet')).toBeOnTheScreen();
});

describe('a list of two pages', () => {
  function listMatches({ params }) {
    if (params.stage === 'new') return EMPTY_PAGE;
    return params.after === 'page-2'
      ? { matches: [DIEGO_MATCH], nextCursor: null }
      : { matches: [buildMatch()], nextCursor: 'page-2' };
  }

  async function renderScrolledList() {
    const app = await renderChats({ handlers: { listMatches } });
    await runExternalEvent(() => fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'));
    return app;
  }

  test('loads the second page at the end of the first', async () => {
    await renderScrolledList();

    expect(screen.getByText('Diego')).toBeOnTheScreen();
  });

  test('keeps the second page while polling', async () => {
    const { server } = await renderScrolledList();
    await runExternalEvent(() => server.socket.setReachable(false));

    await advanceTime(POLLING_INTERVAL_MS);

    expect(screen.getByText('Diego')).toBeOnTheScreen();
  });

  test('returns to the first page on a cold start', async () => {
    const { restartApp, user } = await renderScrolledList();

    await restartApp();
    await openChatsTab(user);

    expect(screen.queryByText('Diego')).toBeNull();
  });
});

test('a failed load offers a retry', async () => {
  const listMatches = () => Promise.reject(new ScriptedError(503, 'service_unavailable'));
  const { server } = await renderChats({ handlers: { listMatches } });
  server.setHandler('listMatches', () => EMPTY_PAGE);

  await pressControl('Try again');

  expect(screen.getByText('No chats yet')).toBeOnTheScreen();
});
