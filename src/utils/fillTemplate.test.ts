import { fillTemplate, joinTextParts } from './fillTemplate';

it('names the placeholder of each value', () => {
  const parts = fillTemplate('{{actor}} approved', { actor: 'Nadia' });

  expect(parts.filter(part => part.text)).toEqual([
    { text: 'Nadia', placeholder: 'actor' },
    { text: ' approved', placeholder: null },
  ]);
});

it('keeps markup and placeholders in a value as text', () => {
  const parts = fillTemplate('{{actor}}: {{place}}', { actor: '<b>{{place}}</b>', place: 'Mill' });

  expect(joinTextParts(parts)).toBe('<b>{{place}}</b>: Mill');
});
