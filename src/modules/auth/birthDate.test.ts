import { findBirthDateError, parseBirthDate } from './birthDate';

const TODAY = '2027-01-11';

test.each([
  ['', '6', '1999', /day, month and year/],
  ['15', '6', '99', /four digits/],
  ['6', '15', '1999', /day comes first/],
  ['29', '2', '2001', /doesn’t exist/],
  ['12', '1', '2027', /future/],
])('%s/%s/%s is refused with its cause', (day, month, year, expectedText) => {
  expect(findBirthDateError({ day, month, year }, TODAY)).toMatch(expectedText);
});

test('a leap day is accepted', () => {
  expect(findBirthDateError({ day: '29', month: '02', year: '2000' }, TODAY)).toBeUndefined();
});

test.each([
  ['11', 18],
  ['12', 17],
])('a person born on %s January 2009 is %i', (day, expectedAge) => {
  expect(parseBirthDate({ day, month: '1', year: '2009' }, TODAY).age).toBe(expectedAge);
});
