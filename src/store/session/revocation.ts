/** Keeps the token of an ended session in secure storage until the server has revoked it. */
import { type AxiosInstance, isAxiosError } from 'axios';

import { type KeyValueStorage, STORAGE_KEYS } from '@/services/storage';

export async function loadTokensToRevoke(secureStorage: KeyValueStorage): Promise<string[]> {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEYS.tokensToRevoke)) ?? '[]');
}

export function saveTokensToRevoke(
  secureStorage: KeyValueStorage,
  tokens: string[],
): Promise<void> {
  return tokens.length > 0
    ? secureStorage.setItem(STORAGE_KEYS.tokensToRevoke, JSON.stringify(tokens))
    : secureStorage.removeItem(STORAGE_KEYS.tokensToRevoke);
}

/**
 * Resolves to whether `token` is now invalid on the server. It bypasses RTK Query, which sends the
 * current session's token and ends that session on a 401.
 */
export async function revokeToken(httpClient: AxiosInstance, token: string): Promise<boolean> {
  try {
    await httpClient.delete('/api/auth/session', { headers: { Authorization: `Bearer ${token}` } });
    return true;
  } catch (error) {
    return isAxiosError(error) && error.response?.data?.code === 'unauthenticated';
  }
}
