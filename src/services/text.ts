/** Trims and NFC-normalises `text`, as the server does before it checks a length. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Returns the length that the server measures, in which an emoji is one, not two. */
export function countCodePoints(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Returns "1 day" or "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
