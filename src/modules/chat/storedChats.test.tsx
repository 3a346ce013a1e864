import { screen } from '@testing-library/react-native';

import { getMemberStorageKey } from '@/store/persistence/memberStorage';
import { openChatsTab, renderChat, renderChats } from '@test/chatScenario';
import { MY_USER_ID } from '@test/factories';
import { buildMatch, buildMessages, MATCH_ID } from '@test/factories/chat';
import { buildPlan } from '@test/factories/plans';
import { pressControl } from '@test/pressControl';
import { advanceTime, runExternalEvent } from '@test/renderApp';

const EMPTY_PAGE = { matches: [], nextCursor: null };

function closeMatchOnServer(server) {
  server.setHandler('listMatches', () => EMPTY_PAGE);
  server.setError('getMatch', 404, 'not_found');
}

async function closeMatchWhileOffline({ server, setOnline }) {
  await setOnline(false);
  closeMatchOnServer(server);
  await setOnline(true);
}

async function readStoredValue({ adapters }, name) {
  await advanceTime();
  return adapters.storage.getItem(getMemberStorageKey(MY_USER_ID, name));
}

test('a chat that was never opened is readable after an offline restart', async () => {
  const app = await renderChats({ messages: buildMessages(2) });
  await app.setOnline(false);

  await app.restartApp();
  await openChatsTab(app.user);
  await app.openChat();

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('match:closed removes the stored messages', async () => {
  const app = await renderChats({ messages: buildMessages(1) });
  closeMatchOnServer(app.server);

  await runExternalEvent(() => app.server.socket.emitEvent('match:closed', { matchId: MATCH_ID }));

  expect(await readStoredValue(app, 'chat')).not.toContain('Message 1');
});

test('a block on another phone removes the stored messages', async () => {
  const app = await renderChats({ messages: buildMessages(1) });
  closeMatchOnServer(app.server);

  await runExternalEvent(() => app.server.socket.emitEvent('block', { userId: 'user-amara' }));

  expect(await readStoredValue(app, 'chat')).not.toContain('Message 1');
});

test('a chat on a later page of the list keeps its messages', async () => {
  const app = await renderChats({ messages: buildMessages(1) });
  app.server.setHandler('listMatches', () => EMPTY_PAGE);

  await app.setAppState('active');

  expect(await readStoredValue(app, 'chat')).toContain('Message 1');
});

test('a listed chat costs no request of its own', async () => {
  const { server, setAppState } = await renderChats({ messages: buildMessages(1) });

  await setAppState('active');

  expect(server.getRequests('getMatch')).toEqual([]);
});

describe('a chat that closed while the phone was offline', () => {
  test('loses its messages', async () => {
    const app = await renderChats({ messages: buildMessages(1) });

    await closeMatchWhileOffline(app);

    expect(await readStoredValue(app, 'chat')).not.toContain('Message 1');
  });

  test('loses its plans', async () => {
    const plans = [buildPlan({ place: null, placeName: 'Yoyogi Park' })];
    const app = await renderChat({ handlers: { listPlans: () => ({ plans, hasMore: false }) } });
    await pressControl('Back');

    await closeMatchWhileOffline(app);

    expect(await readStoredValue(app, 'api')).not.toContain('Yoyogi Park');
  });
});

describe('a chat whose other member is suspended and reinstated', () => {
  async function suspendAndReinstate({ server }, messages) {
    closeMatchOnServer(server);
    await runExternalEvent(() => server.socket.emitEvent('match:closed', { matchId: MATCH_ID }));
    expect(screen.getByText('This chat has ended')).toBeOnTheScreen();
    server.setHandler('getMatch', () => buildMatch({ lastMessage: messages.at(-1) }));
    await runExternalEvent(() => server.socket.emitEvent('match:new', { matchId: MATCH_ID }));
  }

  test('shows its messages again', async () => {
    const messages = buildMessages(1);
    const app = await renderChat({ messages });

    await suspendAndReinstate(app, messages);

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  test('keeps its draft', async () => {
    const messages = buildMessages(1);
    const app = await renderChat({ messages });
    await app.user.paste(screen.getByLabelText('Message'), 'Half a thought');

    await suspendAndReinstate(app, messages);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });
});
