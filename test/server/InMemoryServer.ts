import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { InMemorySocket } from './InMemorySocket';
import { createDefaultHandlers } from './handlers';
import { findOperation } from './operations';
import {
  type Handler,
  type Handlers,
  type OperationId,
  type RecordedRequest,
  ScriptedError,
} from './types';

/** Serves the routes of the OpenAPI file from scripted handlers, and records each request. */
export class InMemoryServer {
  readonly socket = new InMemorySocket();
  readonly httpClient = axios.create({ adapter: (config) => this.handleRequest(config) });
  private readonly handlers: Handlers;
  private readonly requests: { id: OperationId; request: RecordedRequest }[] = [];
  private isReachable = true;

  constructor(handlers: Handlers = {}) {
    this.handlers = { ...createDefaultHandlers(), ...handlers };
  }

  setHandler<Id extends OperationId>(id: Id, handler: Handler<Id>): void {
    Object.assign(this.handlers, { [id]: handler });
  }

  setError(id: OperationId, ...error: ConstructorParameters<typeof ScriptedError>): void {
    this.setHandler(id, () => Promise.reject(new ScriptedError(...error)));
  }

  /** Requests for `id` get no response from now on. */
  setUnresponsive(id: OperationId): void {
    this.setHandler(id, () => new Promise(() => undefined));
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.socket.setReachable(isReachable);
  }

  getRequests(id: OperationId): RecordedRequest[] {
    return this.requests.filter((entry) => entry.id === id).map((entry) => entry.request);
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { id, pathParams } = findOperation(config.method, config.url);
    const request = {
      params: { ...pathParams, ...config.params },
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    this.requests.push({ id, request });

    try {
      const data = (await this.handlers[id](request)) ?? null;
      return { status: 200, statusText: 'OK', headers: {}, config, data: JSON.stringify(data) };
    } catch (error) {
      if (!(error instanceof ScriptedError)) throw error;
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, {
        status: error.status,
        statusText: '',
        headers: { 'retry-after': error.options.retryAfterSeconds?.toString() },
        config,
        data: { code: error.code, message: error.message, fields: error.options.fields },
      });
    }
  }
}
