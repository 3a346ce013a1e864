import { string, type StringSchema } from 'yup';

import { countCodePoints } from '@/services/text';

interface TextRules {
  /** From `MAX_LENGTHS`, so that the form and the server share one limit. */
  maxLength: number;
  /** The error for blank text. Without it, the field is optional. */
  requiredText?: string;
}

/** Validates text as the server does: trimmed, normalised and counted in code points. */
export function createTextSchema({ maxLength, requiredText }: TextRules): StringSchema {
  return string()
    .test('required', requiredText ?? '', (text = '') => !requiredText || countCodePoints(text) > 0)
    .test(
      'maxLength',
      `Keep this to ${maxLength} characters or fewer.`,
      (text = '') => countCodePoints(text) <= maxLength,
    );
}
