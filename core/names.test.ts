import { expect, test } from 'vitest';

import { validateName } from './names';

test.each([
  ['Commute', null],
  ['Cafe', null],
  ['🎸'.repeat(60), null],
  [` ${'a'.repeat(60)} `, null],
  ['a'.repeat(61), 'tooLong'],
  [' \n', 'empty'],
  [' DRIVE ', 'duplicate'],
  ['ДОРОГА', 'duplicate'],
  ['Cafe\u0301', 'duplicate'],
])('validateName(%j) returns %j', (name, expectedError) => {
  expect(validateName(name, ['Drive', 'дорога', 'Café'])).toBe(expectedError);
});
