import type { ErrorEvent } from '@sentry/react-native';
import { scrubBreadcrumb, scrubEvent } from './scrubEvent';

const TOKEN = 'q3Zr8vKp_Lm2-Xw9TbYc4NhGd7FsJa1EoUi6Rn0VlWk';

function createEvent(text: string): ErrorEvent {
  return {
    type: undefined,
    message: text,
    exception: { values: [{ type: 'Error', value: text }] },
    extra: { nested: [{ text }] },
    breadcrumbs: [{ category: 'xhr', message: text, data: { url: text } }],
  };
}

it.each([
  ['a query string', 'GET https://vestige.test/discover?lat=52&lng=13', 'lat='],
  ['a coordinate', 'no place at 52.39871, -13.06', '52.39'],
  ['a negative coordinate', 'no place at 52.39871, -13.06', '13.06'],
  ['a tile address', 'https://vestige.test/tiles/light/14/8786/5386', '8786'],
  ['an e-mail address', 'no account for mara.lind@example.org', 'mara'],
  ['an encoded e-mail address', 'mailto:mara%40example.org', 'mara'],
  ['a bearer token', 'Authorization: Bearer short', 'short'],
  ['a session token', `token ${TOKEN} expired`, TOKEN],
  ['a tour code', 'cannot open https://vestige.test/t/K7M2QX', 'K7M2QX'],
])('removes %s from every text of an event', (_name, text, privateText) => {
  expect(JSON.stringify(scrubEvent(createEvent(text)))).not.toContain(privateText);
});

it('removes private values by their key', () => {
  const event = scrubEvent({ type: undefined, extra: { lat: 52, sessionToken: 'abc', status: 503 } });

  expect(event.extra).toEqual({ lat: '[redacted]', sessionToken: '[redacted]', status: 503 });
});

it('removes fractional numbers under any key', () => {
  const event = scrubEvent({ type: undefined, extra: { center: [13.06, 52.39] } });

  expect(event.extra).toEqual({ center: ['[redacted]', '[redacted]'] });
});

it('removes the user and the request', () => {
  const event = scrubEvent({ type: undefined, user: { id: 'a' }, request: { url: '/me' } });

  expect(JSON.stringify(event)).toBe('{}');
});

it('keeps the event id and the stack trace', () => {
  const exception = { values: [{ value: 'x is undefined', stacktrace: { frames: [{ lineno: 1 }] } }] };
  const event: ErrorEvent = { type: undefined, event_id: 'f'.repeat(32), exception };

  expect(scrubEvent(event)).toEqual(event);
});

it('drops console breadcrumbs', () => {
  expect(scrubBreadcrumb({ category: 'console', message: 'anything' })).toBeNull();
});
