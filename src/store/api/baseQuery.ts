import { type BaseQueryFn, QueryStatus } from '@reduxjs/toolkit/query';
import { type AxiosRequestConfig, isAxiosError } from 'axios';

import type { Adapters } from '@/services/adapters';

import { type ApiError, UNREACHABLE_CODE } from './errors';
import { setServerReachable } from '../connection/slice';
import { rejectSession, type SessionState } from '../session/slice';

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'headers' | 'onUploadProgress' | 'params' | 'timeout'
> {
  url: string;
  method?: string;
  body?: unknown;
}

const SESSION_CHANGED_ERROR: ApiError = {
  status: 0,
  code: 'session_changed',
  message: 'The session token changed during the request',
};

/** `RootState` is derived from the API, so importing it here would be circular. */
interface RequestState {
  session: SessionState;
  api: { mutations: Record<string, { endpointName: string; status: QueryStatus }> };
}

/** The one path of every HTTP request: it adds the token, and reports outages, 401 and 403. */
export const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, headers, ...request },
  { dispatch, endpoint, getState, extra, signal },
) => {
  const getToken = (): string | null => (getState() as RequestState).session.token;
  const token = getToken();

  const result = await (extra as Adapters).httpClient
    .request({
      ...request,
      data: body,
      headers: { ...headers, Authorization: token && `Bearer ${token}` },
      signal,
    })
    .then(
      (response) => ({ data: response.data as unknown, error: undefined }),
      (error: unknown) => ({ error: convertError(error) }),
    );

  // One member's response must not reach the state of the next.
  if (token !== null && token !== getToken()) return { error: SESSION_CHANGED_ERROR };
  if (!signal.aborted) dispatch(setServerReachable(result.error?.code !== UNREACHABLE_CODE));
  const isRevoked =
    result.error?.status === 401 &&
    token !== null &&
    (endpoint === 'deleteAccount' || !isDeletingAccount(getState() as RequestState));
  if (result.error && (isRevoked || result.error.status === 403)) {
    dispatch(rejectSession(result.error.code));
  }
  return result;
};

/** Another request's 401 can overtake the response to the deletion that revoked the session. */
function isDeletingAccount({ api }: RequestState): boolean {
  return Object.values(api.mutations).some(
    ({ endpointName, status }) =>
      endpointName === 'deleteAccount' && status === QueryStatus.pending,
  );
}

function convertError(error: unknown): ApiError {
  if (!isAxiosError(error)) throw error;
  const { response } = error;
  // A response without the API's error body comes from a proxy or a Wi-Fi sign-in page.
  if (typeof response?.data?.code !== 'string') {
    return { status: 0, code: UNREACHABLE_CODE, message: error.message };
  }
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  return { ...response.data, status: response.status, retryAfterSeconds };
}
