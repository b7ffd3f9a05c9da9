import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';

test('names each missing or invalid setting without its value', () => {
  const parseInvalidSettings = () =>
    parseConfig({ DATABASE_URL: ' ', STORAGE_ENCRYPTION_KEY: btoa('secret') });
  expect(parseInvalidSettings).toThrow('DATABASE_URL: not set');
  expect(parseInvalidSettings).toThrow(
    'STORAGE_ENCRYPTION_KEY: expected 32 bytes in base64',
  );
  expect(parseInvalidSettings).not.toThrow(btoa('secret'));
});
