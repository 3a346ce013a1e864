import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildMe } from '@test/factories';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

function renderAgeGate() {
  const server = new InMemoryServer({ getMe: () => buildMe({ birthDate: null, profile: null }) });
  return renderApp({ server });
}

async function submitDate(day, month, year) {
  const app = await renderAgeGate();
  fireEvent.changeText(screen.getByLabelText('Day'), day);
  fireEvent.changeText(screen.getByLabelText('Month'), month);
  fireEvent.changeText(screen.getByLabelText('Year'), year);
  await pressControl('Continue');
  return app;
}

const confirmAge = () => pressControl('Yes, that’s right');

test('the age is confirmed before anything is sent', async () => {
  const { server } = await submitDate('15', '6', '1999');

  expect(screen.getByText('You’re 27, right?')).toBeOnTheScreen();
  expect(server.getRequests('setBirthDate')).toHaveLength(0);
});

test('a confirmed date is sent and ends the age gate', async () => {
  const { server } = await submitDate('5', '６', '1999');

  await confirmAge();

  expect(server.getRequests('setBirthDate')[0].body).toEqual({ birthDate: '1999-06-05' });
  expect(screen.queryByText('When were you born?')).not.toBeOnTheScreen();
});

test('an impossible date is explained', async () => {
  await submitDate('31', '2', '1999');

  expect(screen.getByText(/That date doesn’t exist/)).toBeOnTheScreen();
});

test('a refused age shows the adults-only screen', async () => {
  const { server } = await submitDate('1', '1', '2010');
  server.setError('setBirthDate', 403, 'account_underage');

  await confirmAge();

  expect(screen.getByText('This app is for adults 18+')).toBeOnTheScreen();
});

test('a lost connection keeps the date', async () => {
  const { setOnline } = await submitDate('15', '6', '1999');
  await setOnline(false);

  await confirmAge();

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('1999');
});

describe('focus', () => {
  const getFocusedLabel = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

  test('moves forward from a full field', async () => {
    await renderAgeGate();

    fireEvent.changeText(screen.getByLabelText('Day'), '15');
    await advanceTime();

    expect(getFocusedLabel()).toBe('Month');
  });

  test('moves back on Backspace in an empty field', async () => {
    await renderAgeGate();

    fireEvent(screen.getByLabelText('Year'), 'keyPress', { nativeEvent: { key: 'Backspace' } });

    expect(getFocusedLabel()).toBe('Month');
  });
});
