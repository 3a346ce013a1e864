import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createSocketClient } from './socketClient';

jest.mock('socket.io-client');

function connectClient() {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    connected: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
    timeout: jest.fn().mockReturnThis(),
    emitWithAck: jest.fn(),
    onAny: jest.fn(),
    off: jest.fn().mockReturnThis(),
    offAny: jest.fn().mockReturnThis(),
  });
  io.mockReturnValue(socket);
  const client = createSocketClient('https://ippuku.test');
  client.connect('token', { onConnect: jest.fn(), onDisconnect: jest.fn(), onEvent: jest.fn() });
  return { client, socket };
}

test.each(['disconnect', 'connect_error'])('reconnects after a server-side %s', (eventName) => {
  const { socket } = connectClient();

  socket.active = false;
  socket.emit(eventName);
  jest.runOnlyPendingTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('leaves a transport failure to Socket.IO', () => {
  const { socket } = connectClient();

  socket.emit('disconnect');
  jest.runOnlyPendingTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});

test('disconnect cancels a scheduled reconnection', () => {
  const { client, socket } = connectClient();
  socket.active = false;
  socket.emit('disconnect');

  client.disconnect();
  jest.runOnlyPendingTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});

test('sendEvent rejects while disconnected', async () => {
  const { client } = connectClient();

  await expect(client.sendEvent('message:send', {})).rejects.toThrow('while disconnected');
});

test('an acknowledgement timeout ends the connection, which may be half-open', async () => {
  const { client, socket } = connectClient();
  socket.connected = true;
  socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));

  await expect(client.sendEvent('message:send', {})).rejects.toThrow('timed out');

  expect(socket.disconnect).toHaveBeenCalledTimes(1);
});
