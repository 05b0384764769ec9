import { parseLink } from './parseLink';

it.each([
  ['https://vestige.test/p/3f2a-77', { type: 'place', placeId: '3f2a-77' }],
  ['https://vestige.test/p/3f2a-77/?source=mail', { type: 'place', placeId: '3f2a-77' }],
  ['https://vestige.test/t/ab12cd', { type: 'tour', code: 'AB12CD' }],
  ['https://vestige.test/i/K7MQ2XPA#top', { type: 'invite', inviteCode: 'K7MQ2XPA' }],
])('parses %s', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});

it.each(['https://vestige.test/', 'https://vestige.test/p/', 'https://vestige.test/p/../me', 'not a URL'])(
  'returns null for %s',
  url => {
    expect(parseLink(url)).toBeNull();
  },
);
