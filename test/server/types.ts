import type { ErrorBody, generatedApi } from '@/store/api/generatedApi';

type Endpoints = typeof generatedApi.endpoints;

export type OperationId = keyof Endpoints;

export interface RecordedRequest {
  /** The path and query parameters. */
  params: Record<string, unknown>;
  body: unknown;
  token: string | undefined;
}

type Result<Id extends OperationId> = Endpoints[Id]['Types']['ResultType'];

export type Handler<Id extends OperationId> = (
  request: RecordedRequest,
) => Result<Id> | Promise<Result<Id>>;

/** A scripted answer for each operation. None repeats a rule of the real server. */
export type Handlers = { [Id in OperationId]?: Handler<Id> };

/** A handler throws this to refuse its request. */
export class ScriptedError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly options: Pick<ErrorBody, 'fields'> & { retryAfterSeconds?: number } = {},
  ) {
    super(`Scripted ${status} ${code}`);
  }
}
