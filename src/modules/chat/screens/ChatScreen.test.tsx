import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardHandler } from 'react-native-keyboard-controller';

import * as textModule from '@/components/Text';
import { openChatsTab, renderChat } from '@test/chatScenario';
import { buildMessage, buildMessages, MATCH_ID } from '@test/factories/chat';
import { buildPlan } from '@test/factories/plans';
import { pressControl } from '@test/pressControl';
import { runExternalEvent } from '@test/renderApp';

const textSpy = jest.spyOn(textModule, 'Text');

function getRenderedBodies() {
  return textSpy.mock.calls.filter(([props]) => props.selectable).map(([props]) => props.children);
}

/** Oldest first. */
function getVisibleBodies() {
  return screen
    .getAllByText(/^Message \d+$/)
    .map((text) => text.props.children)
    .reverse();
}

function emitMessage(server, sequence) {
  return runExternalEvent(() =>
    server.socket.emitEvent('message:new', { message: buildMessage(sequence) }),
  );
}

describe('thread', () => {
  test('typing renders no message row', async () => {
    const { user } = await renderChat({ messages: buildMessages(3) });
    textSpy.mockClear();

    await user.type(screen.getByLabelText('Message'), 'Hello');

    expect(getRenderedBodies()).toEqual([]);
  });

  test('a new message renders one row', async () => {
    const { server } = await renderChat({ messages: buildMessages(3) });
    textSpy.mockClear();

    await emitMessage(server, 4);

    expect(getRenderedBodies()).toEqual(['Message 4']);
  });

  test('messages sent before and after a reconnect each appear once', async () => {
    const messages = buildMessages(1);
    const { server } = await renderChat({ messages });
    await runExternalEvent(() => server.setReachable(false));
    messages.push(buildMessage(2), buildMessage(3));

    await runExternalEvent(() => {
      server.setReachable(true);
      server.socket.emitEvent('message:new', { message: buildMessage(3) });
    });

    expect(getVisibleBodies()).toEqual(['Message 1', 'Message 2', 'Message 3']);
  });

  test('a gap in the sequence numbers is fetched', async () => {
    const messages = buildMessages(1);
    const { server } = await renderChat({ messages });
    messages.push(buildMessage(2), buildMessage(3));

    await emitMessage(server, 3);

    expect(getVisibleBodies()).toEqual(['Message 1', 'Message 2', 'Message 3']);
  });

  test('returning to the foreground catches up', async () => {
    const messages = buildMessages(1);
    const { setAppState } = await renderChat({ messages });
    await setAppState('background');
    messages.push(buildMessage(2));

    await setAppState('active');

    expect(getVisibleBodies()).toEqual(['Message 1', 'Message 2']);
  });

  test('a failed catch-up offers a retry', async () => {
    const { server, setAppState } = await renderChat({ messages: buildMessages(1) });
    server.setError('listMessages', 503, 'service_unavailable');
    await setAppState('active');
    server.setHandler('listMessages', () => ({ messages: [buildMessage(2)], hasMore: false }));

    await pressControl('Load new messages');

    expect(getVisibleBodies()).toEqual(['Message 1', 'Message 2']);
  });

  test('the top of the thread loads earlier messages', async () => {
    const listMessages = ({ params }) => ({
      messages: [buildMessage(params.beforeSequence === 2 ? 1 : 2)],
      hasMore: false,
    });
    await renderChat({ handlers: { listMessages } });

    await runExternalEvent(() => fireEvent(screen.getByLabelText('Messages'), 'endReached'));

    expect(getVisibleBodies()).toEqual(['Message 1', 'Message 2']);
  });

  test('the first message follows the date of the match', async () => {
    await renderChat({ messages: buildMessages(1) });

    expect(screen.getByText('Monday 11 January')).toBeOnTheScreen();
  });

  test('the date of the match is not shown while earlier messages exist', async () => {
    await renderChat({ messages: [buildMessage(51)] });

    expect(screen.queryByText('Monday 11 January')).toBeNull();
  });

  test('a message that arrives in the background stays unread', async () => {
    const { server, setAppState } = await renderChat({ messages: buildMessages(1) });
    await setAppState('background');

    await emitMessage(server, 2);

    expect(server.getRequests('updateReadMarker').map(({ body }) => body)).toEqual([
      { sequence: 1 },
    ]);
  });
});

describe('screen reader', () => {
  /** Omits those of the deck, on which the app starts. */
  function getAnnouncements() {
    return AccessibilityInfo.announceForAccessibility.mock.calls
      .map(([text]) => text)
      .filter((text) => /Amara|Plan/.test(text));
  }

  test('opening a chat announces none of its history', async () => {
    const plan = buildPlan();
    await renderChat({
      messages: buildMessages(2),
      match: { latestPlan: plan },
      handlers: { listPlans: () => ({ plans: [plan], hasMore: false }) },
    });

    expect(getAnnouncements()).toEqual([]);
  });

  test('an incoming message is announced', async () => {
    const { server } = await renderChat({ messages: buildMessages(1) });

    await emitMessage(server, 2);

    expect(getAnnouncements()).toEqual(['Amara: Message 2']);
  });

  test.each([
    ['plan:new', 'proposed'],
    ['plan:update', 'accepted'],
  ])('%s is announced', async (eventName, state) => {
    const { server } = await renderChat();
    server.setUnresponsive('listPlans');

    await runExternalEvent(() =>
      server.socket.emitEvent(eventName, { plan: buildPlan({ state }) }),
    );

    expect(getAnnouncements()).toEqual([`Plan at Hoshino Coffee ${state}`]);
  });
});

describe('composer', () => {
  test('rises with each frame of the keyboard', async () => {
    await renderChat();
    const [keyboardHandler] = useKeyboardHandler.mock.lastCall;

    await runExternalEvent(() => keyboardHandler.onMove({ height: 120 }));

    expect(screen.getByTestId('keyboard-spacer')).toHaveAnimatedStyle({ height: 120 });
  });

  test('an opener fills the composer without sending', async () => {
    const { getSentBodies } = await renderChat();

    await pressControl('Free for a matcha or a coffee this week?');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Free for a matcha or a coffee this week?',
    );
    expect(getSentBodies()).toEqual([]);
  });

  test('a draft survives a restart', async () => {
    const app = await renderChat();
    await app.user.paste(screen.getByLabelText('Message'), 'Half a thought');

    await app.restartApp();
    await openChatsTab(app.user);
    await app.openChat();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('blank text cannot be sent', async () => {
    const { user } = await renderChat();

    await user.paste(screen.getByLabelText('Message'), ' \n');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('text past the limit is kept, counted and not sent', async () => {
    const { sendMessage, getSentBodies } = await renderChat();

    await sendMessage('🍵'.repeat(1001));

    expect(screen.getByText(/^Too long.* 1001 \/ 1000$/)).toBeOnTheScreen();
    expect(getSentBodies()).toEqual([]);
  });

  test('a deleted member’s chat is read-only', async () => {
    await renderChat({ messages: buildMessages(1), match: { otherProfile: null } });

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

test('a reminder for another chat discards the report that was begun in this one', async () => {
  const { adapters } = await renderChat();
  await pressControl('Chat menu');
  await pressControl('Report');
  const [onReminderPress] = adapters.reminders.subscribeToPresses.mock.lastCall;

  await runExternalEvent(() => onReminderPress('match-noah'));

  expect(screen.queryByRole('button', { name: /Spam/ })).toBeNull();
});

describe('closing', () => {
  async function closeMatch(server) {
    server.setError('getMatch', 404, 'not_found');
    server.setError('listMessages', 404, 'not_found');
    await runExternalEvent(() => server.socket.emitEvent('match:closed', { matchId: MATCH_ID }));
  }

  test('a block while typing ends the chat without mentioning it', async () => {
    const { server, user } = await renderChat({ messages: buildMessages(1) });
    await user.paste(screen.getByLabelText('Message'), 'See you at');

    await closeMatch(server);

    expect(screen.getByText('This chat has ended')).toBeOnTheScreen();
    expect(screen.queryByText(/block/i)).toBeNull();
  });

  test('a closed chat stays closed when the connection is lost', async () => {
    const { server, setOnline, setAppState } = await renderChat({ messages: buildMessages(1) });
    await closeMatch(server);

    await setOnline(false);
    await setAppState('active');

    expect(screen.getByText('This chat has ended')).toBeOnTheScreen();
  });

  test('a closed chat can still be reported', async () => {
    const { server } = await renderChat({ messages: buildMessages(1) });
    await closeMatch(server);

    await pressControl('Chat menu');
    await pressControl('Report');

    expect(screen.getByRole('button', { name: /Spam/ })).toBeOnTheScreen();
  });

  test('a confirmed unmatch closes the match and returns to Chats', async () => {
    const { server } = await renderChat();
    await pressControl('Chat menu');
    await pressControl('Unmatch');

    await pressControl('Unmatch');

    expect(server.getRequests('closeMatch')).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });

  test('an unmatch without a connection says so', async () => {
    const { setOnline } = await renderChat();
    await setOnline(false);
    await pressControl('Chat menu');
    await pressControl('Unmatch');

    await pressControl('Unmatch');

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });
});
