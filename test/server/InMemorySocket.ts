import type { SocketCallbacks, SocketClient } from '@/services/socketClient';

type SocketHandler = (payload: unknown) => unknown;

/** A socket whose server side the test scripts. */
export class InMemorySocket implements SocketClient {
  private callbacks: SocketCallbacks | null = null;
  private isReachable = true;
  private readonly handlers = new Map<string, SocketHandler>([['match:join', (match) => match]]);
  private readonly sentEvents: { eventName: string; payload: object }[] = [];

  get isConnected(): boolean {
    return this.isReachable && this.callbacks !== null;
  }

  connect(_token: string, callbacks: SocketCallbacks): void {
    this.callbacks = callbacks;
    this.setReachable(this.isReachable);
  }

  disconnect(): void {
    this.callbacks = null;
  }

  async sendEvent<Ack>(eventName: string, payload: object): Promise<Ack> {
    if (!this.isConnected) throw new Error(`Cannot send ${eventName} while disconnected`);
    this.sentEvents.push({ eventName, payload });
    const handler = this.handlers.get(eventName);
    if (!handler) throw new Error(`No acknowledgement is scripted for ${eventName}`);
    return (await handler(payload)) as Ack;
  }

  /** `handler` returns the acknowledgement, or throws to lose it. */
  setHandler(eventName: string, handler: SocketHandler): void {
    this.handlers.set(eventName, handler);
  }

  getSentPayloads(eventName: string): object[] {
    return this.sentEvents.filter((sent) => sent.eventName === eventName).map((sent) => sent.payload);
  }

  emitEvent(eventName: string, payload: object = {}): void {
    if (this.isConnected) this.callbacks?.onEvent(eventName, payload);
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (isReachable) this.callbacks?.onConnect();
    else this.callbacks?.onDisconnect();
  }
}
