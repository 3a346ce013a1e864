import { screen } from '@testing-library/react-native';

import { POLLING_INTERVAL_MS } from '@/store/connection/listeners';
import { renderChat } from '@test/chatScenario';
import { buildMessage, buildMessages } from '@test/factories/chat';
import { advanceTime, runExternalEvent } from '@test/renderApp';

/** Opens a chat on a network that blocks WebSockets and passes HTTP. */
async function renderWithoutSocket(scenario?) {
  const app = await renderChat(scenario);
  app.server.setHandler('sendMessage', ({ body }) => app.storeMessage(body).message);
  await runExternalEvent(() => app.server.socket.setReachable(false));
  return app;
}

test('a message is sent over HTTP', async () => {
  const { sendMessage } = await renderWithoutSocket();

  await sendMessage('Hello');

  expect(screen.getByText('12:00 · Sent')).toBeOnTheScreen();
});

test('a message to a closed chat is marked as not sent', async () => {
  const { server, sendMessage } = await renderWithoutSocket();
  server.setError('sendMessage', 404, 'not_found');

  await sendMessage('Hello');

  expect(screen.getByText(/^Not sent to Amara/)).toBeOnTheScreen();
});

test('a rate limit pauses the outbox for the stated time', async () => {
  const { server, sendMessage } = await renderWithoutSocket();
  server.setError('sendMessage', 429, 'rate_limited', { retryAfterSeconds: 20 });
  await sendMessage('Hello');

  await advanceTime(18_000);

  expect(server.getRequests('sendMessage')).toHaveLength(1);
});

test('a retry over the socket repeats the clientId of the HTTP request', async () => {
  const { server, sendMessage } = await renderWithoutSocket();
  server.setError('sendMessage', 503, 'service_unavailable');
  await sendMessage('Hello');

  await runExternalEvent(() => server.socket.setReachable(true));
  await advanceTime(2000);

  const [{ body }] = server.getRequests('sendMessage');
  expect(server.socket.getSentPayloads('message:send')).toEqual([body]);
});

test('an incoming message arrives by polling', async () => {
  const messages = buildMessages(1);
  await renderWithoutSocket({ messages });
  messages.push(buildMessage(2));

  await advanceTime(POLLING_INTERVAL_MS);

  expect(screen.getByText('Message 2')).toBeOnTheScreen();
});

test('polling stops once the socket connects', async () => {
  const { server } = await renderWithoutSocket();
  await runExternalEvent(() => server.socket.setReachable(true));
  const requestCount = server.getRequests('listMessages').length;

  await advanceTime(POLLING_INTERVAL_MS);

  expect(server.getRequests('listMessages')).toHaveLength(requestCount);
});
