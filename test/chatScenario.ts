import { screen, type userEvent } from '@testing-library/react-native';

import type { ChatMessage, MatchDetails, MessageSendRequest } from '@/store/api/generatedApi';

import { MY_USER_ID } from './factories';
import { buildMatch, buildMessage } from './factories/chat';
import { pressControl } from './pressControl';
import { advanceTime, renderApp } from './renderApp';
import { InMemoryServer } from './server/InMemoryServer';
import type { Handlers } from './server/types';

interface ChatScenario {
  /** The server's messages. A test appends to it to store one without an event. */
  messages?: ChatMessage[];
  match?: Partial<MatchDetails>;
  handlers?: Handlers;
}

export async function openChatsTab(user: ReturnType<typeof userEvent.setup>) {
  await user.press(screen.getByLabelText(/^Chats/));
  await advanceTime();
}

/** Starts the app on the Chats tab, with one conversation whose history is `messages`. */
export async function renderChats({ messages = [], match, handlers }: ChatScenario = {}) {
  const getMatch = () => buildMatch({ lastMessage: messages.at(-1) ?? null, ...match });
  const server = new InMemoryServer({
    getMatch,
    listMatches: ({ params }) => ({
      matches: params.stage === 'conversation' ? [getMatch()] : [],
      nextCursor: null,
    }),
    listMessages: ({ params: { afterSequence = 0, beforeSequence = Infinity } }) => ({
      messages: messages.filter(
        ({ sequence }) => sequence > afterSequence && sequence < beforeSequence,
      ),
      hasMore: false,
    }),
    ...handlers,
  });

  function storeMessage({ body, clientId }: MessageSendRequest) {
    const message = buildMessage(messages.length + 1, { body, clientId, senderId: MY_USER_ID });
    messages.push(message);
    return { message };
  }
  server.socket.setHandler('message:send', storeMessage);

  const app = await renderApp({ server });
  await openChatsTab(app.user);
  return {
    ...app,
    storeMessage,
    openChat: () => pressControl(/Amara|Deleted member/),
    async sendMessage(text: string) {
      await app.user.paste(screen.getByLabelText('Message'), text);
      await pressControl('Send');
    },
    getSentBodies: () => server.socket.getSentPayloads('message:send').map(({ body }) => body),
  };
}

export async function renderChat(scenario?: ChatScenario) {
  const app = await renderChats(scenario);
  await app.openChat();
  return app;
}
