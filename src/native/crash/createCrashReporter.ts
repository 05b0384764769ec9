import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../../services/device';
import { scrubBreadcrumb, scrubEvent } from './scrubEvent';

/** Sends nothing if `dsn` is undefined. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // A native crash report bypasses beforeSend, so the native SDKs must not record request URLs.
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
  return { reportError: error => Sentry.captureException(error) };
}
