import NetInfo from '@react-native-community/netinfo';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { App } from '@/App';

import { type AdapterOptions, createTestAdapters } from './adapters';
import { InMemoryServer } from './server/InMemoryServer';

const SETTLE_TIME_MS = 400;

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
export async function renderApp({
  server = new InMemoryServer(),
  ...options
}: AdapterOptions = {}) {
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
