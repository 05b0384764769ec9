import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const REDACTED = '[redacted]';

const PRIVATE_KEY =
  /^(lat|lng|latitude|longitude|west|south|east|north|bbox|code)$|token|receipt|authorization|cookie|email|query/i;

const PRIVATE_TEXT_PATTERNS = [
  /\?[\w%[\]]+=\S*/g, // query string
  /\/\d+\/\d+\/\d+/g, // tile address
  /\/[ti]\/[\w-]+/g, // tour or invite link
  /[^\s@"'<>(),;:]+(@|%40)[^\s@"'<>(),;:]+/g, // e-mail address
  /Bearer\s+\S+/gi,
  /[\w-]{32,}(\.[\w-]+)*/g, // token or id
  /-?\b\d{1,3}\.\d{2,}/g, // coordinate
];

function scrubText(text: string): string {
  return PRIVATE_TEXT_PATTERNS.reduce((result, pattern) => result.replace(pattern, REDACTED), text);
}

function scrubValue(value: unknown): unknown {
  if (typeof value === 'string') {
    return scrubText(value);
  }
  if (typeof value === 'number') {
    return Number.isInteger(value) ? value : REDACTED;
  }
  if (Array.isArray(value)) {
    return value.map(scrubValue);
  }
  return typeof value === 'object' && value !== null ? scrubRecord(value) : value;
}

function scrubRecord(record: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, PRIVATE_KEY.test(key) ? REDACTED : scrubValue(value)]),
  );
}

/** Returns `null` for console output, whose arguments are arbitrary objects. */
export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  if (breadcrumb.category === 'console') {
    return null;
  }
  const { message, data } = breadcrumb;
  return { ...breadcrumb, message: message && scrubText(message), data: data && scrubRecord(data) };
}

/** Removes coordinates, tokens and e-mail addresses, and keeps the stack trace and the device model. */
export function scrubEvent({ user, request, ...event }: ErrorEvent): ErrorEvent {
  const { message, exception, extra, breadcrumbs } = event;
  return {
    ...event,
    message: message && scrubText(message),
    exception: exception && {
      values: exception.values?.map(entry => ({ ...entry, value: entry.value && scrubText(entry.value) })),
    },
    extra: extra && scrubRecord(extra),
    // The native SDKs add breadcrumbs that have not passed beforeBreadcrumb.
    breadcrumbs: breadcrumbs?.flatMap(breadcrumb => scrubBreadcrumb(breadcrumb) ?? []),
  };
}
