const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 10_000;

/** Doubles with `retryCount`. The jitter keeps phones from returning to a server all at once. */
export function computeBackoffMs(retryCount: number): number {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** retryCount) * (0.5 + Math.random() / 2);
}
