import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Adapters } from '@/services/adapters';

import { registerAccountListeners } from './account/listeners';
import { baseApi } from './api/baseApi';
import { registerBillingListeners } from './billing/listeners';
import { registerChatListeners } from './chat/listeners';
import { registerCodesListeners } from './codes/listeners';
import { registerConnectionListeners } from './connection/listeners';
import { registerDeckListeners } from './deck/listeners';
import { registerOutboxListeners } from './outbox/listeners';
import { registerPersistenceListeners } from './persistence/listeners';
import { registerPlansListeners } from './plans/listeners';
import { registerProfileListeners } from './profile/listeners';
import { rootReducer } from './rootReducer';
import { registerSafetyListeners } from './safety/listeners';
import { registerSessionListeners } from './session/listeners';
import { registerSetupListeners } from './setup/listeners';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const LISTENER_REGISTRATIONS = [
  registerPersistenceListeners,
  registerSessionListeners,
  registerConnectionListeners,
  registerAccountListeners,
  registerBillingListeners,
  registerChatListeners,
  registerCodesListeners,
  registerDeckListeners,
  registerOutboxListeners,
  registerPlansListeners,
  registerProfileListeners,
  registerSafetyListeners,
  registerSetupListeners,
];

export function createStore(adapters: Adapters): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Adapters>({
    extra: adapters,
    onError: adapters.crashReporter?.reportError,
  });
  for (const registerListeners of LISTENER_REGISTRATIONS) {
    registerListeners(listeners.startListening);
  }

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        // Both checks walk the whole cache on every action, which stalls a development build.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
}
