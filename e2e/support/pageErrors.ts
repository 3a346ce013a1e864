import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/**
 * Chromium logs every refused or failed request as an error, although the app handles those.
 * A 500, or a missing script, font or image, still counts.
 */
function isHandledRequestFailure(message: ConsoleMessage): boolean {
  const text = message.text();
  if (!text.startsWith('Failed to load resource') || text.includes('status of 500')) {
    return false;
  }
  const { url } = message.location();
  return url.includes('/api/') || url === message.page()?.url() || text.includes('net::ERR_');
}

/** Appends each console error and uncaught exception of `context` to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isHandledRequestFailure(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
