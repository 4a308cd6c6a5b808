import { createRequiredTextValidator, validateBirthYear } from './validators';

const validateText = createRequiredTextValidator({ maxLength: 3 });

test.each(['abc', '🐶🐶🐶', '  abc  ', 'كلب'])('%j is within a limit of 3 code points', (text) => {
  expect(validateText(text)).toBe(true);
});

test('text over the limit gets a message that names the limit', () => {
  expect(validateText('abcd')).toBe('Use at most 3 characters.');
});

test('whitespace counts as missing', () => {
  expect(validateText(' \n')).toBe('Please fill this in.');
});

test.each(['', ' 2020 ', String(new Date().getFullYear())])(
  'the birth year %j is valid',
  (text) => {
    expect(validateBirthYear(text)).toBe(true);
  },
);

test.each(['3', '2020.5', 'last year', String(new Date().getFullYear() + 1)])(
  'the birth year %j gets a message that names the range',
  (text) => {
    expect(validateBirthYear(text)).toMatch(/^Enter a year from 1995 to \d{4}\.$/);
  },
);
