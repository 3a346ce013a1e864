import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { AppDispatch } from '../types';
import { refreshServerData, setHasNetwork } from './slice';

/** Forwards network and foreground changes to the store. Returns the function that stops it. */
export function subscribeToDeviceEvents(dispatch: AppDispatch): () => void {
  // `isConnected` is null while unknown, which must not count as offline.
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    dispatch(setHasNetwork(isConnected !== false)),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    // iOS reports no network change to an app in the background. This call notifies the listener.
    void NetInfo.refresh();
    dispatch(refreshServerData());
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
