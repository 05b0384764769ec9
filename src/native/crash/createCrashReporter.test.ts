import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './createCrashReporter';
import { scrubBreadcrumb, scrubEvent } from './scrubEvent';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

it('scrubs events and turns off the native recording of requests', () => {
  createCrashReporter('https://key@sentry.test/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({
      beforeSend: scrubEvent,
      beforeBreadcrumb: scrubBreadcrumb,
      enableNetworkBreadcrumbs: false,
    }),
  );
});

it('passes a reported error to Sentry', () => {
  const error = new Error('render failed');

  createCrashReporter('https://key@sentry.test/1').reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
