import type { ErrorBody } from './generatedApi';

/** A failed request. `status` is 0 if the server did not answer. */
export interface ApiError extends ErrorBody {
  status: number;
  retryAfterSeconds?: number;
}

export const UNREACHABLE_CODE = 'server_unreachable';

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return isApiError(error) && error.code === code;
}
