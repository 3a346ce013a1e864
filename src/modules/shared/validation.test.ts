import { createTextSchema } from './validation';

const schema = createTextSchema({ maxLength: 3, requiredText: 'Required' });

test.each([
  ['emoji count as one each', '🍵🍵🍵', true],
  ['surrounding spaces do not count', '  abc  ', true],
  ['a decomposed accent counts as one', 'abe\u0301', true],
  ['text past the limit is refused', 'abcd', false],
  ['blank text is refused', '   ', false],
])('%s', (_, text, expected) => {
  expect(schema.isValidSync(text)).toBe(expected);
});
