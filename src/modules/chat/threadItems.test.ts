import { START_TIME } from '@test/factories';
import { buildMessage, buildMessages } from '@test/factories/chat';
import { buildPlan } from '@test/factories/plans';

import { buildThreadItems } from './threadItems';

/** Oldest first: the text of each separator, and the id of each message and plan. */
function describeItems(messages, plans = []) {
  const now = START_TIME.getTime();
  return buildThreadItems({ messages, plans, unsentMessages: [], otherUserId: 'user-amara', now })
    .map((item) => item.text ?? item.key)
    .reverse();
}

test('plans follow the message of their afterSequence, in the order that they were made', () => {
  const plans = [
    buildPlan({ id: 'third', afterSequence: 1 }),
    buildPlan({ id: 'second', afterSequence: 1 }),
    buildPlan({ id: 'first', afterSequence: 0 }),
  ];

  const items = describeItems(buildMessages(2), plans);

  expect(items).toEqual(['Today · 12:00', 'first', 'message-1', 'second', 'third', 'message-2']);
});

test('a plan in history that is not loaded is left out', () => {
  const items = describeItems([buildMessage(9)], [buildPlan({ afterSequence: 3 })]);

  expect(items).toEqual(['Today · 12:00', 'message-9']);
});

test('midnight in Japan starts a new day', () => {
  const items = describeItems([
    buildMessage(1, { sentAt: '2027-01-10T14:59:00Z' }),
    buildMessage(2, { sentAt: '2027-01-10T15:00:00Z' }),
  ]);

  expect(items).toEqual(['Yesterday · 23:59', 'message-1', 'Today · 00:00', 'message-2']);
});

test('an hour without a message shows the time again', () => {
  const items = describeItems([
    buildMessage(1, { sentAt: '2027-01-11T02:00:00Z' }),
    buildMessage(2),
  ]);

  expect(items).toEqual(['Today · 11:00', 'message-1', '12:00', 'message-2']);
});
