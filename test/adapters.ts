import type { Adapters } from '@/services/adapters';
import { STORAGE_KEYS } from '@/services/storage';

import { MY_USER_ID } from './factories';
import { createFakeBilling } from './fakes/billing';
import { createFakePhotoLibrary } from './fakes/photoLibrary';
import { createFakeCalendar, createFakeReminders } from './fakes/planAdapters';
import { InMemoryStorage } from './fakes/storage';
import { InMemoryServer } from './server/InMemoryServer';

export interface AdapterOptions {
  server?: InMemoryServer;
  session?: keyof typeof STORED_SESSIONS;
  adapters?: Partial<Adapters>;
}

const STORED_SESSIONS = {
  firstOpen: { values: {}, secureValues: {} },
  signedOut: { values: { [STORAGE_KEYS.tutorialSeen]: 'true' }, secureValues: {} },
  signedIn: {
    values: { [STORAGE_KEYS.tutorialSeen]: 'true', [STORAGE_KEYS.userId]: MY_USER_ID },
    secureValues: { [STORAGE_KEYS.sessionToken]: 'token-tom' },
  },
};

export function createTestAdapters({
  server = new InMemoryServer(),
  session = 'signedIn',
  adapters,
}: AdapterOptions = {}) {
  return {
    apiUrl: 'https://ippuku.test',
    httpClient: server.httpClient,
    socketClient: server.socket,
    storage: new InMemoryStorage(STORED_SESSIONS[session].values),
    secureStorage: new InMemoryStorage(STORED_SESSIONS[session].secureValues),
    photoLibrary: createFakePhotoLibrary(),
    calendar: createFakeCalendar(),
    reminders: createFakeReminders(),
    shareText: jest.fn(async () => undefined),
    appleSignIn: null,
    billing: createFakeBilling(),
    crashReporter: null,
    ...adapters,
  };
}
