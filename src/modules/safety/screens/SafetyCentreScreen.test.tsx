import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';

import { buildPastChat } from '@test/factories/safety';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const NOTE_LABEL = 'What happened? (optional)';

async function openSafetyCentre(pastChats = [buildPastChat()]) {
  const app = await renderApp({
    server: new InMemoryServer({ listPastChats: () => ({ items: pastChats, nextCursor: null }) }),
  });
  await app.user.press(screen.getByLabelText('You'));
  await pressControl(/Safety centre/);
  return app;
}

async function openPastChats(pastChats?) {
  const app = await openSafetyCentre(pastChats);
  await pressControl(/Report a past chat/);
  return app;
}

async function startReport(note = 'Asked me for money') {
  const app = await openPastChats();
  await pressControl('Report Noah');
  await pressControl(/Spam/);
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), note);
  await advanceTime();
  return app;
}

test.each([
  [/Police/, 'tel:110'],
  [/Ambulance and fire/, 'tel:119'],
  [/Japan Visitor Hotline/, 'tel:050-3816-2787'],
])('the row %s opens %s', async (name, expectedUrl) => {
  const { user } = await openSafetyCentre();

  await user.press(screen.getByRole('button', { name }));

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

describe('past chats', () => {
  test('a row has the date of the match in Japan', async () => {
    await openPastChats();

    expect(screen.getByText('Matched 9 Jan 2027')).toBeOnTheScreen();
  });

  test('an empty list says how to report a current chat', async () => {
    await openPastChats([]);

    expect(screen.getByText(/To report a current one/)).toBeOnTheScreen();
  });
});

describe('report sheet', () => {
  test('the step after the reason is announced', async () => {
    await startReport();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Spam selected. Add a note, or send the report.',
    );
  });

  test('a report carries the reason, the note and the choice to block', async () => {
    const { user, server } = await startReport();
    await user.press(screen.getByRole('checkbox', { name: /Also block Noah/ }));

    await pressControl('Send report');

    expect(server.getRequests('createReport').map(({ body }) => body)).toEqual([
      { targetId: 'user-noah', reason: 'spam', note: 'Asked me for money', shouldBlock: true },
    ]);
  });

  test('a sent report closes the sheet and thanks the member', async () => {
    await startReport();

    await pressControl('Send report');

    expect(screen.getByText('Thanks, a person will review this.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull();
  });

  test('a note over the limit is not sent', async () => {
    const { server } = await startReport('x'.repeat(501));

    await pressControl('Send report');

    expect(screen.getByText('Keep this to 500 characters or fewer.')).toBeOnTheScreen();
    expect(server.getRequests('createReport')).toEqual([]);
  });

  test('a refusal names its cause and keeps the note', async () => {
    const { server } = await startReport();
    server.setError('createReport', 409, 'underage_already_reported');

    await pressControl('Send report');

    expect(screen.getByText(/You’ve already told us/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Asked me for money')).toBeOnTheScreen();
  });

  test('the underage limit offers another way to report', async () => {
    const { server } = await startReport();
    server.setError('createReport', 429, 'underage_report_limit_reached');

    await pressControl('Send report');

    expect(screen.getByText(/Choose Other/)).toBeOnTheScreen();
  });

  test('offline, the sheet says that it needs a connection', async () => {
    const { setOnline } = await startReport();

    await setOnline(false);

    expect(screen.getByText(/Reporting needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('closing the sheet keeps the draft', async () => {
    await startReport();
    await pressControl('Close');

    await pressControl('Report Noah');

    expect(screen.getByDisplayValue('Asked me for money')).toBeOnTheScreen();
  });
});
