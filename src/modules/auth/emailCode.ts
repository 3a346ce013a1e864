import { extractDigits } from './digits';

export const CODE_LENGTH = 6;

/** Returns the code after an edit. A whole code that is pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : digits;
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
