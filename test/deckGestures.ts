import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, runExternalEvent } from './renderApp';

export const DRAGS = {
  right: { translationX: 160, translationY: 0 },
  left: { translationX: -160, translationY: 0 },
  up: { translationX: 0, translationY: -160 },
  short: { translationX: 50, translationY: 0 },
};

/** Starts a drag that stays active, which `fireGestureHandler` cannot do, and returns its release. */
export async function startDrag(userId: string, translation: typeof DRAGS.right) {
  const { handlerTag } = getByGestureTestId(`swipe-${userId}`);
  const event = { handlerTag, velocityX: 0, velocityY: 0, ...translation };
  const changeState = (oldState: State, state: State) =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState, state });

  await act(async () => {
    changeState(State.UNDETERMINED, State.BEGAN);
    changeState(State.BEGAN, State.ACTIVE);
    DeviceEventEmitter.emit('onGestureHandlerEvent', { ...event, state: State.ACTIVE });
  });
  await advanceTime(100);
  return () => runExternalEvent(() => changeState(State.ACTIVE, State.END));
}

export function dragCard(userId: string, translation: typeof DRAGS.right) {
  return runExternalEvent(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${userId}`), [
      translation,
      translation,
      translation,
    ]),
  );
}

export function tapCard(gestureTestId: string) {
  return runExternalEvent(() => fireGestureHandler(getByGestureTestId(gestureTestId)));
}

export function getTopCard() {
  return within(screen.getByTestId('top-card'));
}
