import { profileApi } from './api';
import { socketEvents } from '../connection/socketEvents';
import type { StartListening } from '../types';

export function registerProfileListeners(startListening: StartListening): void {
  startListening({
    actionCreator: socketEvents['match:closed'],
    effect: (_, { dispatch }) => {
      dispatch(profileApi.util.invalidateTags(['Profile']));
    },
  });
}
