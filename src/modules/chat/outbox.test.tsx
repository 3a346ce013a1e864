import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { renderChat } from '@test/chatScenario';
import { pressControl } from '@test/pressControl';
import { advanceTime } from '@test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function buildErrorAck(code, retryAfterSeconds?) {
  return { error: { code, message: code }, retryAfterSeconds };
}

async function renderFailedMessage() {
  const app = await renderChat();
  app.server.socket.setHandler('message:send', () => buildErrorAck('not_found'));
  await app.sendMessage('Still on?');
  return app;
}

test('an acknowledged message is marked as sent', async () => {
  const { sendMessage } = await renderChat();

  await sendMessage('Hello');

  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.getByText('12:00 · Sent')).toBeOnTheScreen();
});

test('a message written offline is marked as sending', async () => {
  const { sendMessage, setOnline } = await renderChat();
  await setOnline(false);

  await sendMessage('Hello');

  expect(screen.getByText('sending')).toBeOnTheScreen();
});

test('offline messages survive a restart and are sent once, in order', async () => {
  const { sendMessage, setOnline, restartApp, getSentBodies } = await renderChat();
  await setOnline(false);
  for (const body of ['1', '2', '3']) await sendMessage(body);

  await restartApp();
  await setOnline(true);

  expect(getSentBodies()).toEqual(['1', '2', '3']);
});

test('a message waits for the acknowledgement of the one before it', async () => {
  const { server, sendMessage, getSentBodies } = await renderChat();
  server.socket.setHandler('message:send', () => new Promise(() => undefined));

  await sendMessage('1');
  await sendMessage('2');

  expect(getSentBodies()).toEqual(['1']);
});

test('a lost acknowledgement resends the same clientId', async () => {
  const { server, sendMessage, storeMessage } = await renderChat();
  const handleSend = jest.fn(storeMessage).mockRejectedValueOnce(new Error('Timed out'));
  server.socket.setHandler('message:send', handleSend);

  await sendMessage('Hello');
  await advanceTime(1000);

  const [firstPayload, secondPayload] = server.socket.getSentPayloads('message:send');
  expect(secondPayload).toEqual(firstPayload);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('a rate limit pauses the outbox for the stated time', async () => {
  const { server, sendMessage, storeMessage, getSentBodies } = await renderChat();
  const handleSend = jest.fn(storeMessage).mockReturnValueOnce(buildErrorAck('rate_limited', 20));
  server.socket.setHandler('message:send', handleSend);
  await sendMessage('Hello');

  await advanceTime(18_000);
  const bodiesWhileWaiting = getSentBodies();
  await advanceTime(2000);

  expect(bodiesWhileWaiting).toEqual(['Hello']);
  expect(getSentBodies()).toEqual(['Hello', 'Hello']);
});

test('a failed message does not block the next', async () => {
  const { server, sendMessage, storeMessage, getSentBodies } = await renderFailedMessage();
  server.socket.setHandler('message:send', storeMessage);

  await sendMessage('Hello');

  expect(getSentBodies()).toEqual(['Still on?', 'Hello']);
});

test('a failed message can be copied', async () => {
  await renderFailedMessage();

  await pressControl('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('Still on?');
});

test('a failed message can be removed', async () => {
  await renderFailedMessage();

  await pressControl('Remove');

  expect(screen.queryByText('Still on?')).toBeNull();
});

test('Chats shows a failed message, whose own chat may be gone', async () => {
  await renderFailedMessage();

  await pressControl('Back');

  expect(screen.getByText('Not sent to Amara. This chat has ended.')).toBeOnTheScreen();
});
