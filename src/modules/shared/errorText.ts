import { formatCount } from '@/services/text';
import { isApiError, UNREACHABLE_CODE } from '@/store/api/errors';

/** Text for members, by the server's error code or a field's reason code. */
export type ErrorTexts = Partial<Record<string, string>>;

export const NEEDS_CONNECTION_TEXT = 'This needs a connection. Try again when you’re back online.';

const UNKNOWN_ERROR_TEXT = 'Something went wrong on our side. Please try again.';

const COMMON_TEXTS: ErrorTexts = {
  [UNREACHABLE_CODE]: NEEDS_CONNECTION_TEXT,
  service_unavailable: 'Ippuku is having trouble right now. Please try again in a moment.',
  not_found: 'This is no longer available.',
  payload_too_large: 'That’s too large to send.',
  invalid_input: 'Something doesn’t look right. Please check and try again.',
  invalid_characters: 'This has a character that we can’t save. Try typing it again.',
  string_too_long: 'This is too long.',
  string_too_short: 'Please fill this in.',
  missing: 'Please fill this in.',
};

/** Explains a failed request. A feature passes `texts` for its own codes. */
export function getErrorText(error: unknown, texts: ErrorTexts = {}): string {
  if (!isApiError(error)) return UNKNOWN_ERROR_TEXT;
  if (error.retryAfterSeconds && error.status === 429) {
    return `That’s too many for now. Try again in ${formatWait(error.retryAfterSeconds)}.`;
  }
  const codes = [...Object.values(error.fields ?? {}), error.code];
  const candidates = codes.map((code) => texts[code] ?? COMMON_TEXTS[code]);
  return candidates.find(Boolean) ?? UNKNOWN_ERROR_TEXT;
}

/** Returns the text for each field that the server refused, in the shape of Formik's errors. */
export function getFieldErrors(error: unknown, texts: ErrorTexts = {}): Record<string, string> {
  const fields = (isApiError(error) && error.fields) || {};
  return Object.fromEntries(
    Object.entries(fields).map(([field, reason]) => [
      field,
      texts[reason] ?? COMMON_TEXTS[reason] ?? 'Please check this.',
    ]),
  );
}

function formatWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}
