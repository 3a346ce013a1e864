import { io, type Socket } from 'socket.io-client';

import { computeBackoffMs } from './backoff';

const ACK_TIMEOUT_MS = 10_000;

export interface SocketCallbacks {
  onConnect: () => void;
  /** The connection dropped, or an attempt failed or was refused. */
  onDisconnect: () => void;
  onEvent: (eventName: string, payload: unknown) => void;
}

export interface SocketClient {
  /** Connects, and keeps reconnecting until `disconnect`. */
  connect: (token: string, callbacks: SocketCallbacks) => void;
  disconnect: () => void;
  /** Resolves with the acknowledgement. Rejects if the socket is down or none arrives in time. */
  sendEvent: <Ack>(eventName: string, payload: object) => Promise<Ack>;
}

export function createSocketClient(apiUrl: string): SocketClient {
  let currentSocket: Socket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(token: string, callbacks: SocketCallbacks): void {
    disconnect();
    const socket = io(apiUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
    currentSocket = socket;
    let retryCount = 0;

    function handleDisconnect(): void {
      // Socket.IO retries a transport failure itself, but not a refusal or a server-side disconnect.
      if (!socket.active) {
        retryTimer = setTimeout(() => socket.connect(), computeBackoffMs(retryCount));
        retryCount += 1;
      }
      callbacks.onDisconnect();
    }

    socket.on('connect', () => {
      retryCount = 0;
      callbacks.onConnect();
    });
    socket.on('disconnect', handleDisconnect);
    socket.on('connect_error', handleDisconnect);
    socket.onAny(callbacks.onEvent);
  }

  function disconnect(): void {
    clearTimeout(retryTimer);
    currentSocket?.off().offAny().disconnect();
    currentSocket = null;
  }

  async function sendEvent<Ack>(eventName: string, payload: object): Promise<Ack> {
    const socket = currentSocket;
    // Socket.IO would buffer the packet and send it later, out of the caller's order.
    if (!socket?.connected) throw new Error(`Cannot send ${eventName} while disconnected`);
    try {
      return await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(eventName, payload);
    } catch (error) {
      // A change of network leaves a half-open connection, which the heartbeat takes 45 s to detect.
      if (socket.connected) socket.disconnect();
      throw error;
    }
  }

  return { connect, disconnect, sendEvent };
}
