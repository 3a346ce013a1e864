import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { subscribeToDeviceEvents } from './deviceEvents';
import { setHasNetwork } from './slice';

test('a return to the foreground reads the network state again', () => {
  subscribeToDeviceEvents(jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('an unknown network state does not count as offline', () => {
  const dispatch = jest.fn();
  subscribeToDeviceEvents(dispatch);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: null });

  expect(dispatch).toHaveBeenCalledWith(setHasNetwork(true));
});
