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

test.for([
  ['RATE_LIMIT_PER_MINUTE', '12.000', 'expected an integer'],
  ['STORAGE_DIRECTORY', '/srv/zdj\ufffdcia', 'not in UTF-8'],
])('refuses %s=%s instead of misreading it', ([name, value, problem]) => {
  expect(() => parseConfig({ [name]: value })).toThrow(`${name}: ${problem}`);
});
