import Bugsnag from '@bugsnag/expo';

import { startBugsnag } from './bugsnag';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));

function getStartOptions() {
  startBugsnag('api-key');
  return Bugsnag.start.mock.lastCall[0];
}

test('a request breadcrumb loses its query', () => {
  const breadcrumb = { metadata: { url: 'https://ippuku.test/api/places?query=home' } };

  getStartOptions().onBreadcrumb(breadcrumb);

  expect(breadcrumb.metadata.url).toBe('https://ippuku.test/api/places');
});

test('an error message loses its email addresses', () => {
  const event = { errors: [{ errorMessage: 'No tom@example.com' }], clearMetadata: jest.fn() };

  getStartOptions().onError(event);

  expect(event.errors[0].errorMessage).toBe('No [email]');
});

test('console output is not recorded', () => {
  expect(getStartOptions().enabledBreadcrumbTypes).not.toContain('log');
});
