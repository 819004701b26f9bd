import { resolvePersonLabel, validatePersonName } from '@/domain/persons';

test.each([
  [' sam ', 'Sam'],
  ['Zoe\u0308', 'Zoë'],
  ['  Mary   Ann ', 'Mary Ann'],
  ['me', null],
  ['   ', null],
])('%j resolves to the label %j', (text, expected) => {
  expect(resolvePersonLabel(text, ['Sam', 'Zoë'])).toBe(expected);
});

test.each([
  [' ', 'empty'],
  ['SAM', 'duplicate'],
  ['Me', 'duplicate'],
  ['Maya', null],
])('the name %j has the error %j', (text, expected) => {
  expect(validatePersonName(text, ['Sam'])).toBe(expected);
});
