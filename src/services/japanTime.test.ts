import { countJapanDays, formatJapanTime, getJapanDate, parseJapanTime } from './japanTime';

test('19:00 in Japan is 10:00 UTC', () => {
  expect(parseJapanTime('2027-01-16', '19:00').toISOString()).toBe('2027-01-16T10:00:00.000Z');
});

test('10:00 UTC is formatted as 19:00', () => {
  expect(formatJapanTime('2027-01-16T10:00:00Z', 'EEE HH:mm')).toBe('Sat 19:00');
});

test.each([
  ['2027-01-16T14:59:59Z', '2027-01-16'],
  ['2027-01-16T15:00:00Z', '2027-01-17'],
])('the date at %s is %s', (instant, expectedDate) => {
  expect(getJapanDate(instant)).toBe(expectedDate);
});

test('a second across midnight in Japan counts as one day', () => {
  expect(countJapanDays('2027-01-16T14:59:59Z', '2027-01-16T15:00:00Z')).toBe(1);
});
