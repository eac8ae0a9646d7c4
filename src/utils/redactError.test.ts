import { redactError } from './redactError';

const FRAME = '    at saveDraft (address at index.android.bundle:1:4821)';

function createError(message: string) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${FRAME}` });
}

test('replaces the message with the type', () => {
  expect(redactError(createError('Cannot open contract.pdf')).message).toBe('TypeError');
});

test.each(['Cannot open contract.pdf', 'Meet Ana\n    at the plant 10:30:00'])(
  'keeps only the frames of a stack with the message %j',
  (message) => {
    expect(redactError(createError(message)).stack).toBe(`TypeError\n${FRAME}`);
  },
);

test('drops attached properties', () => {
  const error = Object.assign(createError('Failed'), { response: { email: 'ana@example.com' } });

  expect(redactError(error)).not.toHaveProperty('response');
});

test('reports only the type of a thrown string', () => {
  expect(redactError('ana@example.com').message).toBe('Thrown value of type string');
});
