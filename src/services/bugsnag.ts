/** Only the production entry point imports this module, because Bugsnag needs a native runtime. */
import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './crashReporter';

const URL_QUERY = /\?\S*/g;
const EMAIL_ADDRESS = /\S+@\S+/g;
const NON_ERROR_SECTIONS = [
  'promise rejection tracking',
  'ErrorUtils globalHandler',
  'notify()',
  'error cause',
];

export function startBugsnag(apiKey: string): CrashReporter {
  Bugsnag.start({
    apiKey,
    logger: null,
    // Console breadcrumbs are left out because they can contain anything.
    enabledBreadcrumbTypes: ['error', 'navigation', 'request', 'state'],
    onBreadcrumb: (breadcrumb) => {
      for (const [key, value] of Object.entries(breadcrumb.metadata ?? {})) {
        if (typeof value === 'string') breadcrumb.metadata[key] = redactText(value);
      }
    },
    onError: redactEvent,
  });
  return { reportError: (error) => Bugsnag.notify(error as Error) };
}

function redactEvent(event: Event): void {
  for (const error of event.errors) error.errorMessage = redactText(error.errorMessage);
  // Bugsnag attaches a rejected value that is not an Error, such as a response, under these names.
  for (const section of NON_ERROR_SECTIONS) event.clearMetadata(section);
}

function redactText(text: string): string {
  return text.replace(URL_QUERY, '').replace(EMAIL_ADDRESS, '[email]');
}
