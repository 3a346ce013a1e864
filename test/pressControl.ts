import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses the control with this accessible `name`, and lets the app react. */
export async function pressControl(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  await user.press(screen.getByRole(role, { name }));
  await advanceTime();
}
