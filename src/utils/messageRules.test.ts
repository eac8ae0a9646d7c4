import { getBodyError, getFileSizeError, getSubjectError } from './messageRules';

test.each([
  ['only whitespace', ' \n\ufeff', 'Write a message.'],
  ['one character', 'a', undefined],
  ['4000 emoji between spaces', ` ${'🌾'.repeat(4000)} `, undefined],
  ['4001 emoji', '🌾'.repeat(4001), 'Use at most 4000 characters.'],
])('getBodyError with %s', (_description, body, expectedError) => {
  expect(getBodyError(body)).toBe(expectedError);
});

test.each([
  ['2 emoji', '🌾🌾', 'Use at least 3 characters.'],
  ['one emoji of 3 code points', '👩‍🔬', undefined],
  ['120 emoji', '🌾'.repeat(120), undefined],
  ['121 letters', 'a'.repeat(121), 'Use at most 120 characters.'],
])('getSubjectError with %s', (_description, subject, expectedError) => {
  expect(getSubjectError(subject)).toBe(expectedError);
});

test.each([
  [0, 'This file is empty.'],
  [10_485_760, undefined],
  [10_485_761, 'A file can be at most 10 MB.'],
])('getFileSizeError with %d bytes', (sizeBytes, expectedError) => {
  expect(getFileSizeError(sizeBytes)).toBe(expectedError);
});
