import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';

test('names each missing or invalid setting without its value', () => {
  const parse = () =>
    parseConfig({ DATABASE_URL: ' ', STORAGE_ENCRYPTION_KEY: btoa('secret') });
  expect(parse).toThrow('DATABASE_URL: not set');
  expect(parse).toThrow('STORAGE_ENCRYPTION_KEY: expected 32 bytes in base64');
  expect(parse).not.toThrow(btoa('secret'));
});
