import { parseCodeInput } from './emailCode';

test.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '1', '12', '1'],
  ['a digit typed after a refused code', '1234567', '123456', '7'],
  ['a paste with separators', ' 123-456\n', '', '123456'],
  ['full-width digits', '１２３４５６', '', '123456'],
  ['a pasted sentence', 'Your code is 123456. It works for 10 minutes.', '', '123456'],
  ['a paste after two digits', '98123456', '98', '123456'],
  ['an autofill over a wrong code', '123456', '999999', '123456'],
  ['an autofill that starts with the typed digits', '123456', '12', '123456'],
])('parseCodeInput handles %s', (_, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
