import { buildMe } from '@test/factories';

import type { Handlers } from '../types';

export function createAccountsHandlers(): Handlers {
  return {
    getConfig: () => ({ operatorName: 'Ippuku Test Operator', supportEmail: 'help@ippuku.test' }),
    sendSignInCode: () => null,
    signInWithEmail: () => ({ token: 'token-tom', me: buildMe() }),
    createAppleNonce: () => ({ nonce: 'server-nonce' }),
    signInWithApple: () => ({ token: 'token-tom', me: buildMe() }),
    registerPushToken: () => null,
    signOut: () => null,
    getMe: () => buildMe(),
    setBirthDate: ({ body }) => buildMe({ ...body, profile: null }),
    updatePreferences: ({ body }) => buildMe(body),
    createDataExportLink: () => ({ url: '/data-export?token=signed' }),
    deleteAccount: () => null,
  };
}
