import { extractDigits } from './digits';

export const CODE_LENGTH = 6;

/** Returns the code after an edit. Digits that do not fit after `previousCode` replace it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isOverflow ? previousCode.length : 0).slice(0, CODE_LENGTH);
}
