import { Image } from 'expo-image';

import { STORAGE_KEYS } from '@/services/storage';

import type { StartListening } from '../types';
import { clearCredentials, markTutorialSeen, rejectSession } from './slice';
import { endSession } from './thunks';

export function registerSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: rejectSession,
    effect: (_, { dispatch }) => dispatch(endSession({ isForced: true })),
  });
  startListening({
    actionCreator: markTutorialSeen,
    effect: (_, { extra }) => extra.storage.setItem(STORAGE_KEYS.tutorialSeen, 'true'),
  });
  startListening({
    actionCreator: clearCredentials,
    effect: async () => {
      await Image.clearDiskCache();
    },
  });
}
