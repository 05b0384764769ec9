import { createFormatters } from './createFormatters';

const NOW = Date.parse('2027-01-10T12:00:00Z');

it.each([
  ['en', 'en-IE', 846, '850 m'],
  ['en', 'en-IE', 998, '1 km'],
  ['en', 'en-IE', 3240, '3.2 km'],
  ['de', 'de-DE', 3240, '3,2 km'],
  ['de', 'de-DE', 1_234_500, '1.235 km'],
  ['en', 'en-US', 100, '330 ft'],
  ['en', 'en-US', 3240, '2 mi'],
  ['ru', 'ru-RU', 3240, '3,2 км'],
  ['ja', 'en-US', 3240, '2 マイル'],
  ['de', 'en-GB', 4000, '2,5 mi'],
] as const)('formats in %s on a %s device %d m as %s', (language, deviceLocale, meters, expected) => {
  expect(createFormatters(language, deviceLocale).formatDistance(meters)).toBe(expected);
});

it('pads a number to fractionDigits', () => {
  expect(createFormatters('de', 'de-DE').formatNumber(4, 1)).toBe('4,0');
});

it('orders a date by the region of the device', () => {
  expect(createFormatters('en', 'en-GB').formatDate('2027-01-10T12:00:00')).toBe('10 Jan 2027');
});

it('writes a relative time in the language', () => {
  expect(createFormatters('de', 'en-US').formatRelativeTime('2027-01-10T11:55:00Z', NOW)).toBe(
    'vor 5 Minuten',
  );
});

it('shows a time ahead of the device clock as just now', () => {
  expect(createFormatters('en', 'en-US').formatRelativeTime(NOW + 5000, NOW)).toBe('just now');
});
