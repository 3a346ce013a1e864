import * as SecureStore from 'expo-secure-store';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export const STORAGE_KEYS = {
  tutorialSeen: 'ippuku.tutorialSeen',
  userId: 'ippuku.userId',
  inviteCode: 'ippuku.inviteCode',
  // These two are in secure storage.
  sessionToken: 'ippuku.sessionToken',
  tokensToRevoke: 'ippuku.tokensToRevoke',
} as const;

const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
