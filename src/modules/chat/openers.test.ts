import { buildProfile } from '@test/factories';

import { buildOpeners } from './openers';

test('openers mention the other person’s reason, station and days left', () => {
  const other = buildProfile({
    reason: 'studying',
    station: { id: 'tokyo-koenji', name: 'Koenji', city: 'tokyo' },
    daysLeft: 1,
  });

  expect(buildOpeners(buildProfile(), other)).toEqual([
    'What are you studying here?',
    'I’m based in Shibuya. What’s good around Koenji?',
    '1 day left! What’s still on your list?',
  ]);
});

test('openers mention what the two people share', () => {
  const [reasonOpener, stationOpener] = buildOpeners(buildProfile(), buildProfile());

  expect(reasonOpener).toMatch(/^I’m visiting too!/);
  expect(stationOpener).toMatch(/^We’re both in Shibuya!/);
});
