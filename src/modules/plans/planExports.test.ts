import { Platform } from 'react-native';

import { buildAgenda, buildPlan } from '@test/factories/plans';

import { buildReminder } from './planExports';

const [UPCOMING_PLAN] = buildAgenda([buildPlan({ state: 'accepted' })]).upcomingPlans;

afterEach(() => {
  jest.restoreAllMocks();
});

test('a reminder names the person, the start time and the place', () => {
  expect(buildReminder(UPCOMING_PLAN)).toMatchObject({
    title: 'Matcha with Amara at 15:00',
    body: 'Hoshino Coffee, near Shibuya Station',
  });
});

test.each([
  ['ios', '18.0', '14:00'],
  ['android', 30, '14:00'],
  ['android', 31, '13:30'],
])('on %s %s, the reminder of a plan at 15:00 is due at %s', (system, version, expectedTime) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(buildReminder(UPCOMING_PLAN).date).toEqual(new Date(`2027-01-16T${expectedTime}+09:00`));
});
