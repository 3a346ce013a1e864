/** Resolves after `durationMs` of fake time. A handler awaits it to respond slowly. */
export function delay(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
