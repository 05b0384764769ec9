import type { Subscription } from '../../api/generatedApi';
import { getProNotice } from './getProNotice';

const NOW = Date.parse('2027-03-01');

it.each<[Subscription['status'], string, boolean, string | undefined]>([
  ['renewing', '2027-03-02', true, undefined],
  ['ending', '2027-03-09', true, undefined],
  ['ending', '2027-03-08', true, 'ending'],
  ['grace', '2027-03-20', true, 'grace'],
  ['onHold', '2027-02-25', false, 'onHold'],
  ['ended', '2027-02-25', false, 'ended'],
  ['ended', '2027-01-25', false, undefined],
])('on 1 March, status %s until %s with isPro %s gives the notice %s', (status, date, isPro, expected) => {
  const subscription: Subscription = {
    store: 'apple',
    planId: null,
    period: null,
    status,
    periodEndsAt: date,
  };

  expect(getProNotice({ isPro, proUntil: date }, subscription, NOW)?.type).toBe(expected);
});

it('reports a lapse without a response from the server', () => {
  expect(getProNotice({ isPro: false, proUntil: '2027-02-14' }, undefined, NOW)?.type).toBe('ended');
});

it('has no notice for a member who never had Pro', () => {
  expect(getProNotice({ isPro: false, proUntil: null }, null, NOW)).toBeNull();
});
