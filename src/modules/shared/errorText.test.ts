import { getErrorText, getFieldErrors } from './errorText';

const INVALID_BIO = { status: 422, code: 'invalid_input', fields: { bio: 'string_too_long' } };

test('a feature’s text replaces the common text', () => {
  const error = { status: 404, code: 'not_found' };

  expect(getErrorText(error, { not_found: 'This chat has ended.' })).toBe('This chat has ended.');
});

test('an unknown code never shows the technical message', () => {
  const error = { status: 409, code: 'new_code', message: 'user_id=1 is invalid' };

  expect(getErrorText(error)).toBe('Something went wrong on our side. Please try again.');
});

test('a rate limit says how long to wait', () => {
  const error = { status: 429, code: 'rate_limited', retryAfterSeconds: 130 };

  expect(getErrorText(error)).toBe('That’s too many for now. Try again in 3 minutes.');
});

test('a refused field gets the text of its reason', () => {
  expect(getFieldErrors(INVALID_BIO)).toEqual({ bio: 'This is too long.' });
});
