/** Returns the ASCII digits of `text`, including those typed as full-width digits. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
