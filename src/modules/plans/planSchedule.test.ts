import {
  buildDayChoices,
  buildTimeChoices,
  findLastDayWarning,
  findStartError,
  parseTimeText,
} from './planSchedule';

const NOON = Date.parse('2027-01-11T12:00:00+09:00');

test.each([
  ['19:15', '19:15'],
  [' 1915 ', '19:15'],
  ['9.05', '09:05'],
  ['905', '09:05'],
  ['19', '19:00'],
  ['7:15 PM', '19:15'],
  ['12am', '00:00'],
  ['12pm', '12:00'],
  ['１９：１５', '19:15'],
  ['24:00', null],
  ['19:60', null],
  ['19:5', null],
  ['13pm', null],
  ['', null],
])('the time text "%s" is read as %s', (text, expectedTime) => {
  expect(parseTimeText(text)).toBe(expectedTime);
});

test.each([
  ['2027-01-11T12:29:00+09:00', 'Choose a time at least 30 minutes from now.'],
  ['2027-01-11T12:30:00+09:00', undefined],
  ['2027-03-12T12:00:00+09:00', undefined],
  ['2027-03-12T12:01:00+09:00', 'Choose a time within the next 60 days.'],
])('a start at %s has the error %s', (startsAt, expectedError) => {
  expect(findStartError(new Date(startsAt), NOON)).toBe(expectedError);
});

test('the times of today start 30 minutes ahead', () => {
  expect(buildTimeChoices('2027-01-11', null, NOON + 1)[0].value).toBe('13:00');
});

test('a typed time joins the choices in order', () => {
  const times = buildTimeChoices('2027-01-12', '08:15', NOON).map(({ value }) => value);

  expect(times.slice(0, 3)).toEqual(['08:00', '08:15', '08:30']);
});

test('today is not offered in its last half hour', () => {
  const now = Date.parse('2027-01-11T23:45:00+09:00');

  expect(buildDayChoices('2027-01-12', now)[0].label).toBe('Tomorrow');
});

test('a date from the calendar joins the choices with its month', () => {
  expect(buildDayChoices('2027-02-20', NOON).at(-1).label).toBe('Sat 20 Feb');
});

test.each([
  ['2027-01-13', 2, null],
  ['2027-01-14', 2, 'That’s after your last day, Wed 13 Jan.'],
  ['2027-03-01', null, null],
])('%s with %s days left has the warning %s', (date, daysLeft, expectedWarning) => {
  expect(findLastDayWarning(date, { daysLeft, owner: 'your', now: NOON })).toBe(expectedWarning);
});
