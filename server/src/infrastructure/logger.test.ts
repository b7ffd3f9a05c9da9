import { expect, test } from 'vitest';
import { serializeError } from './logger.ts';

test('drops the message and detail of an error and its cause', () => {
  const cause = Object.assign(new Error('Key (name)=(Lindqvist)'), {
    code: '23505',
    detail: 'Lindqvist',
  });
  const serialized = serializeError(
    new Error('line one\n    at Lindqvist', { cause }),
  );
  expect(JSON.stringify(serialized)).not.toContain('Lindqvist');
  expect(serialized.cause.code).toBe('23505');
  expect(serialized.frames[0]).toContain('logger.test.ts');
});
