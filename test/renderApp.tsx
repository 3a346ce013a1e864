import NetInfo from '@react-native-community/netinfo';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { App } from '@/App';
import type { Adapters } from '@/services/adapters';
import { STORAGE_KEYS } from '@/services/storage';

import { MY_USER_ID } from './factories';
import { createFakeBilling } from './fakes/billing';
import { createFakePhotoLibrary } from './fakes/photoLibrary';
import { createFakeCalendar, createFakeReminders } from './fakes/planAdapters';
import { InMemoryStorage } from './fakes/storage';
import { InMemoryServer } from './server/InMemoryServer';

const SETTLE_TIME_MS = 400;

interface AppOptions {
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
}: AppOptions = {}) {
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

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs an event from outside the app, such as a socket event, and lets the app react to it. */
export async function runExternalEvent(event: () => unknown) {
  await act(async () => {
    event();
  });
  await advanceTime();
}

/** Starts the whole app against an in-memory server, signed in as Tom unless `session` differs. */
export async function renderApp({ server = new InMemoryServer(), ...options }: AppOptions = {}) {
  const adapters = createTestAdapters({ server, ...options });
  const backHandlers = new Set<() => boolean | null | undefined>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });

  async function startApp() {
    render(<App adapters={adapters} />);
    // The first pass restores the session, and the second loads the screen that it leads to.
    await advanceTime();
    await advanceTime();
  }

  await startApp();
  return {
    server,
    adapters,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),

    /** A cold start that keeps the phone's storage. */
    async restartApp() {
      await advanceTime();
      screen.unmount();
      server.socket.disconnect();
      jest.clearAllTimers();
      await startApp();
    },

    setOnline: (isConnected: boolean) =>
      runExternalEvent(() => {
        server.setReachable(isConnected);
        NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
      }),

    setAppState: (status: 'active' | 'background') =>
      runExternalEvent(() => {
        for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
          if (eventName === 'change') listener(status);
        }
      }),

    pressAndroidBack: () =>
      runExternalEvent(() => [...backHandlers].reverse().some((handler) => handler())),
  };
}
