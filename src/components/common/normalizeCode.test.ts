import { normalizeCode } from './normalizeCode';

it.each([
  ['123 456', 'digits', '123456'],
  ['Your code is 123456.', 'digits', '123456'],
  ['１２３４５６', 'digits', '123456'],
  ['1234567', 'digits', '123456'],
  ['ab-12 cd', 'alphanumeric', 'AB12CD'],
] as const)('normalizes "%s" as %s to %s', (text, alphabet, expectedCode) => {
  expect(normalizeCode(text, alphabet, 6)).toBe(expectedCode);
});
